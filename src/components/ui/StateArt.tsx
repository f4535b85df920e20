import { View } from 'react-native';
import Svg from 'react-native-svg';

import { radius, size, themedStyles, useTheme } from '@/theme';
import { FADED } from '@/theme/art';

import { Print } from '../art/Print';
import { Icon, type IconName } from './Icon';

/** Two faded prints under a badge that says what is the matter: the picture of every empty or failed screen. */
export function StateArt({ icon, height = 132 }: { icon: IconName; height?: number }) {
  const styles = useStyles();
  const inks = FADED[useTheme().scheme];
  return (
    <View aria-hidden testID="illustration" style={[styles.art, { height }]}>
      <Svg width="100%" height="100%" viewBox="-90 -72 180 144">
        <Print inks={inks} transform="translate(-30 2) rotate(-11) scale(0.9)" sunShift={-14} />
        <Print inks={inks} transform="translate(20 -2) rotate(7)" />
      </Svg>
      <View style={styles.badge}>
        <Icon name={icon} size={20} tone="onAccent" />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  art: { aspectRatio: 180 / 144 },
  badge: {
    position: 'absolute',
    end: 0,
    bottom: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.pill,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
}));
