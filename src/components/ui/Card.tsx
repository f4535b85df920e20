import { View, type ViewProps } from 'react-native';

import { radius, space, themedStyles } from '@/theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.list,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
