import { View } from 'react-native';

import { radius, themedStyles } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  side?: number;
  /** Full coral, for the one that is chosen. */
  strong?: boolean;
}

const SMALLEST_ICON = 16;

export function IconDisc({ icon, side = 40, strong }: IconDiscProps) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, strong && styles.strong, { width: side, height: side }]}>
      <Icon name={icon} size={Math.max(SMALLEST_ICON, side / 2)} tone={strong ? 'onAccent' : 'accentText'} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
  strong: { backgroundColor: colors.accent },
}));
