import { useId } from 'react';
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';
import type { Inks } from '@/theme/art';

interface PrintProps {
  inks: Inks;
  /** An SVG transform. The print is 96 by 120, centred on the origin. */
  transform: string;
  /** Moves the sun, so that no two frames are quite alike. */
  sunShift?: number;
}

/** One photo print of a sunset, for use inside an Svg. */
export function Print({ inks, transform, sunShift = 0 }: PrintProps) {
  const { colors } = useTheme();
  const id = useId();
  return (
    <G transform={transform}>
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="0.7">
          <Stop offset="0" stopColor={inks.skyTop} />
          <Stop offset="1" stopColor={inks.skyBottom} />
        </LinearGradient>
        <ClipPath id={`${id}picture`}>
          <Rect x={-44} y={-56} width={88} height={112} rx={12} />
        </ClipPath>
      </Defs>
      <Rect x={-49} y={-59} width={98} height={122} rx={17} fill={colors.shadow} opacity={0.6} />
      <Rect x={-48} y={-60} width={96} height={120} rx={16} fill={inks.paper} />
      <G clipPath={`url(#${id}picture)`}>
        <Rect x={-44} y={-56} width={88} height={112} fill={`url(#${id}sky)`} />
        <Circle cx={6 + sunShift} cy={-6} r={23} fill={inks.sun} opacity={0.25} />
        <Circle cx={6 + sunShift} cy={-6} r={15} fill={inks.sun} />
        <Path d="M-44 14 -26 -5Q-23 -8 -20 -5L4 19 24 3Q27 1 30 3L44 15V56H-44Z" fill={inks.farHills} />
        <Path d="M-44 30Q-24 14 -2 27T44 24V56H-44Z" fill={inks.nearHills} />
        <Path d="M-44 44Q-16 46 4 39T44 41V56H-44Z" fill={inks.ground} />
        <Path
          d="M-30 -34q4 -3 7 1q3 -4 7 -1M-15 -42q3 -2 5 1q2 -3 5 -1"
          fill="none"
          stroke={inks.sun}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </G>
    </G>
  );
}
