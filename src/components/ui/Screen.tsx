import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, themedStyles } from '@/theme';

import { BottomFade } from './BottomFade';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the thumb while the content scrolls. */
  footer?: ReactNode;
  /** `form` keeps the focused field above the keyboard. `fixed` neither scrolls nor pads. */
  layout?: 'scroll' | 'form' | 'fixed';
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Room under a focused field for its error and its button. */
const KEYBOARD_CLEARANCE = size.button + space.huge + space.lg;

export function Screen({ header, footer, layout = 'scroll', contentStyle, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padded = [styles.content, { paddingBottom: space.xxl + (footer ? 0 : insets.bottom) }, contentStyle];

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {header}
      {layout === 'fixed' && <View style={[styles.fill, contentStyle]}>{children}</View>}
      {layout === 'scroll' && <ScrollView contentContainerStyle={padded}>{children}</ScrollView>}
      {layout === 'form' && (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={padded}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + space.lg }]}>
          <BottomFade style={styles.fade} />
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: size.pageMargin, paddingTop: space.sm },
  fade: { top: -space.sm, height: space.md },
  footer: { gap: space.sm, paddingHorizontal: size.pageMargin, paddingTop: space.md },
}));
