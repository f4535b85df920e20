import { radius, size, themedStyles, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: 'filled' | 'plain';
}

export function IconButton({ icon, label, variant = 'filled', style, ...props }: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const iconColors = { filled: colors.text, plain: colors.textSecondary };
  return (
    <Tappable
      {...props}
      aria-label={label}
      style={[styles.disc, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} color={iconColors[variant]} />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  disc: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.fill },
}));
