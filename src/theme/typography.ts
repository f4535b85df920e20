import type { TextStyle } from 'react-native';

import type { Script } from '@/i18n/script';

export type FontWeight = 'regular' | 'medium' | 'semibold';

const VARIANTS = {
  hero: { fontSize: 36, leading: 1.15, weight: 'semibold' },
  display: { fontSize: 30, leading: 1.2, weight: 'semibold' },
  title: { fontSize: 24, leading: 1.25, weight: 'semibold' },
  heading: { fontSize: 20, leading: 1.3, weight: 'semibold' },
  subheading: { fontSize: 18, leading: 1.35, weight: 'semibold' },
  body: { fontSize: 16, leading: 1.45, weight: 'regular' },
  small: { fontSize: 14, leading: 1.45, weight: 'regular' },
  caption: { fontSize: 12, leading: 1.35, weight: 'medium' },
} as const;
export type TextVariant = keyof typeof VARIANTS;

const SYSTEM_FACES: Record<FontWeight, TextStyle> = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
};

const FACES: Record<Script, Record<FontWeight, TextStyle>> = {
  alphabetic: {
    regular: { fontFamily: 'Inter_400Regular' },
    medium: { fontFamily: 'Inter_500Medium' },
    semibold: { fontFamily: 'Inter_600SemiBold' },
  },
  arabic: {
    regular: { fontFamily: 'IBMPlexSansArabic_400Regular' },
    medium: { fontFamily: 'IBMPlexSansArabic_500Medium' },
    semibold: { fontFamily: 'IBMPlexSansArabic_600SemiBold' },
  },
  stacked: SYSTEM_FACES,
  eastAsian: SYSTEM_FACES,
};

/** Line height over font size under which a script's marks above and below the line are cut off. */
const LEAST_LEADING: Record<Script, number> = {
  alphabetic: 1.2,
  arabic: 1.55,
  stacked: 1.6,
  eastAsian: 1.45,
};

/** In em. Only alphabetic titles are tightened: tracking breaks joined and stacked letters. */
const TITLE_TRACKING = -0.02;
const SMALLEST_TITLE = 18;

export function getLineHeight(variant: TextVariant, script: Script): number {
  const { fontSize, leading } = VARIANTS[variant];
  return Math.round(fontSize * Math.max(leading, LEAST_LEADING[script]));
}

export function textStyle(variant: TextVariant, script: Script, weight?: FontWeight): TextStyle {
  const { fontSize, weight: usualWeight } = VARIANTS[variant];
  const isTight = script === 'alphabetic' && fontSize >= SMALLEST_TITLE;
  return {
    ...FACES[script][weight ?? usualWeight],
    fontSize,
    lineHeight: getLineHeight(variant, script),
    letterSpacing: isTight ? fontSize * TITLE_TRACKING : undefined,
  };
}
