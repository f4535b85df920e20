import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, size, space, useTheme, type Tint } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

type Variant = 'primary' | 'secondary' | 'plain' | 'danger';

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: Variant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** 44 high, for headers and cards. */
  compact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  compact,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const tints: Record<Variant, Tint> = {
    primary: { background: colors.accent, text: colors.onAccent },
    secondary: { background: colors.fill, text: colors.text },
    plain: { background: 'transparent', text: colors.accentText },
    danger: { background: colors.danger, text: colors.onDanger },
  };
  const tint = tints[disabled && variant === 'primary' ? 'secondary' : variant];

  return (
    <Tappable
      aria-label={label}
      {...props}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        busy && styles.busy,
        { backgroundColor: tint.background },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={tint.text} />}
      {icon && !busy && <Icon name={icon} size={compact ? 18 : 20} color={tint.text} />}
      <Text
        variant={compact ? 'small' : 'body'}
        weight="semibold"
        color={tint.text}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md, paddingVertical: space.xs },
  busy: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
