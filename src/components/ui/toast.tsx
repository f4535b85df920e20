import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { radius, size, space, themedStyles, useTheme } from '@/theme';

import { announce } from './announce';
import { Appear } from './Appear';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { info: 'information-circle', success: 'checkmark-circle', error: 'alert-circle' } as const;
type Kind = keyof typeof ICONS;

/** Material's shortest time for a snackbar. */
const SHOWN_MS = 4000;

const useToast = create<{ shown?: { message: string; kind: Kind } }>(() => ({}));

/** Shows and announces one short line, over whichever screen comes next. */
export function toast(message: string, kind: Kind = 'info'): void {
  useToast.setState({ shown: { message, kind } });
  announce(message);
}

/** A `catch` handler for an action that the user asked for. */
export const toastFailure =
  (message: string) =>
  (error: unknown): undefined => {
    console.warn(message, error);
    toast(message, 'error');
  };

export function ToastHost() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { shown } = useToast();
  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(() => useToast.setState({ shown: undefined }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;

  return (
    <Appear key={shown.message} style={[styles.place, { top: insets.top + size.header }]}>
      <View testID="toast" style={styles.toast}>
        <Icon name={ICONS[shown.kind]} size={20} color={colors.page} />
        <Text variant="small" weight="medium" color={colors.page} style={styles.message}>
          {shown.message}
        </Text>
      </View>
    </Appear>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  place: {
    position: 'absolute',
    start: size.pageMargin,
    end: size.pageMargin,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.dialog,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
