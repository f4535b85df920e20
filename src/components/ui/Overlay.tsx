import { createContext, use, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/i18n';
import { space, themedStyles } from '@/theme';

import { DirectedView } from './DirectedView';

/** A modal covers the window, which can be wider than the app. */
export const AppWidthContext = createContext<number | undefined>(undefined);

interface OverlayProps {
  visible: boolean;
  label: string;
  placement: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** Dims the app and holds focus. A tap outside, Android's Back, Escape and VoiceOver's scrub close it. */
export function Overlay({ visible, label, placement, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const { direction, language } = useLocale();
  const insets = useSafeAreaInsets();
  const maxWidth = use(AppWidthContext);
  const isStill = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={label}
      animationType={isStill ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <DirectedView
          direction={direction}
          lang={language}
          onAccessibilityEscape={onClose}
          style={[styles.stage, { maxWidth, justifyContent: placement, paddingTop: insets.top + space.xxl }]}
        >
          <View
            testID="scrim"
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          {children}
        </DirectedView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, width: '100%', alignSelf: 'center', overflow: 'hidden', backgroundColor: colors.scrim },
}));
