import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme';
import { FADED, SUNSET } from '@/theme/art';

import { Print } from './Print';

const SPARKLE = 'M0 -8Q1 -1 8 0Q1 1 0 8Q-1 1 -8 0Q-1 -1 0 -8Z';

interface WinnerArtProps {
  /** A wider fan under a sparkle, for Premium. */
  abundant?: boolean;
  /** The drawing fits itself into this box. */
  style: StyleProp<ViewStyle>;
}

/** A fan of like prints, with the best one lifted out. */
export function WinnerArt({ abundant, style }: WinnerArtProps) {
  const { colors, scheme } = useTheme();
  const faded = FADED[scheme];
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox={abundant ? '-152 -78 304 154' : '-120 -78 240 150'}
        style={StyleSheet.absoluteFill}
      >
        {abundant && (
          <Print inks={faded} transform="translate(-103 22) rotate(-22) scale(0.66)" sunShift={-20} />
        )}
        {abundant && (
          <Print inks={faded} transform="translate(103 22) rotate(22) scale(0.66)" sunShift={12} />
        )}
        <Print inks={faded} transform="translate(-62 10) rotate(-12) scale(0.84)" sunShift={-12} />
        <Print inks={faded} transform="translate(62 10) rotate(12) scale(0.84)" sunShift={6} />
        <Print inks={SUNSET} transform="translate(0 0) scale(1.06)" />
        <G transform="translate(46 -58)">
          <Circle r={17} fill={colors.accent} stroke={SUNSET.paper} strokeWidth={3.5} />
          {abundant ? (
            <Path d={SPARKLE} transform="scale(1.2)" fill={SUNSET.paper} />
          ) : (
            <Path
              d="M-7 0.5 -2 5.5 7 -5"
              fill="none"
              stroke={SUNSET.paper}
              strokeWidth={3.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </G>
        <G fill={colors.accent}>
          <Path d={SPARKLE} transform="translate(-84 -58)" />
          <Path d={SPARKLE} transform="translate(-102 -46) scale(0.55)" />
          <Path d={SPARKLE} transform="translate(98 -54) scale(0.7)" />
        </G>
      </Svg>
    </View>
  );
}
