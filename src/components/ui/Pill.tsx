import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space, useTheme, type Tint } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Variant = 'neutral' | 'accent' | 'soft' | 'onPhoto' | 'badge';

interface PillProps extends ViewProps {
  label: string;
  icon?: IconName;
  /** `onPhoto` is translucent white and `badge` translucent dark; both are for the corners of photos. */
  variant?: Variant;
  tint?: Tint;
  small?: boolean;
}

export function Pill({ label, icon, variant = 'neutral', tint, small, style, ...props }: PillProps) {
  const { colors } = useTheme();
  const tints: Record<Variant, Tint> = {
    neutral: { background: colors.fill, text: colors.text },
    accent: { background: colors.accent, text: colors.onAccent },
    soft: { background: colors.accentSoft, text: colors.accentText },
    onPhoto: { background: colors.photoPill, text: colors.onPhotoPill },
    badge: { background: colors.photoBadge, text: colors.onPhotoBadge },
  };
  const { background, text } = tint ?? tints[variant];

  return (
    <View {...props} style={[styles.pill, small && styles.small, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={small ? 13 : 15} color={text} />}
      <Text variant={small ? 'caption' : 'small'} weight="semibold" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 32,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.sheet,
  },
  small: { minHeight: 24, minWidth: 24, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
});
