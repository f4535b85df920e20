import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { radius, size, space, themedStyles, useTheme } from '@/theme';

import { useAnnounce } from './announce';
import { Appear } from './Appear';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { info: 'information-circle', success: 'checkmark-circle', error: 'alert-circle' } as const;
type Kind = keyof typeof ICONS;

/** Material's shortest time for a snackbar. */
const TOAST_DURATION_MS = 4000;

const useToast = create<{ activeToast?: { message: string; kind: Kind } }>(() => ({}));

/** Shows and announces `message`. The toast stays visible across navigation. */
export function showToast(message: string, kind: Kind = 'info'): void {
  useToast.setState({ activeToast: { message, kind } });
}

/** A `catch` handler for an action that the user asked for. */
export const toastFailure =
  (message: string) =>
  (error: unknown): undefined => {
    console.warn(message, error);
    showToast(message, 'error');
  };

export function ToastHost() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const announce = useAnnounce();
  const { activeToast } = useToast();
  useEffect(() => {
    if (!activeToast) return undefined;
    announce(activeToast.message);
    const timer = setTimeout(() => useToast.setState({ activeToast: undefined }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [announce, activeToast]);
  if (!activeToast) return null;

  return (
    <Appear key={activeToast.message} style={[styles.container, { top: insets.top + size.header }]}>
      <View testID="toast" style={styles.toast}>
        <Icon name={ICONS[activeToast.kind]} size={20} color={colors.page} />
        <Text variant="small" weight="medium" color={colors.page} style={styles.message}>
          {activeToast.message}
        </Text>
      </View>
    </Appear>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  container: {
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
