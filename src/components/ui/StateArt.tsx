import { View } from 'react-native';
import Svg from 'react-native-svg';

import { radius, themedStyles, useTheme } from '@/theme';
import { FADED } from '@/theme/art';

import { Print } from '../art/Print';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

/** The illustration of every empty or error state: two faded photos with `icon` as a badge. */
export function StateArt({ icon, small }: { icon: IconName; small?: boolean }) {
  const styles = useStyles();
  const inks = FADED[useTheme().scheme];
  return (
    <View aria-hidden style={small ? styles.small : styles.art}>
      <Svg width="100%" height="100%" viewBox="-90 -72 180 144">
        <Print inks={inks} transform="translate(-30 2) rotate(-11) scale(0.9)" sunShift={-14} />
        <Print inks={inks} transform="translate(20 -2) rotate(7)" />
      </Svg>
      <View style={styles.badge}>
        <IconDisc icon={icon} side={small ? 26 : 44} strong />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  art: { width: 170, height: 136 },
  small: { width: 90, height: 72 },
  badge: {
    position: 'absolute',
    end: 0,
    bottom: 0,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
}));
