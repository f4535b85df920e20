import { View } from 'react-native';

import { Text } from '@/components/ui';
import { radius, themedStyles } from '@/theme';

/** The height of a standard phone banner. */
const BANNER_HEIGHT = 50;

export function LocalAdSlot() {
  const styles = useStyles();
  return (
    <View testID="ad-slot" style={styles.banner}>
      <Text variant="caption" tone="textSecondary">
        Advertisement
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    minHeight: BANNER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.fill,
  },
}));
