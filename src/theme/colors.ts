import type { Verdict } from '@winnow/contract';

export const palette = {
  white: '#FFFFFF',
  stone50: '#FAFAF9',
  stone100: '#EBEBE8',
  stone200: '#DEDEDA',
  stone300: '#C4C4C0',
  stone500: '#8A8A86',
  stone600: '#525250',
  stone700: '#3D3D3B',
  stone800: '#292928',
  stone900: '#1A1A19',
  coral50: '#FFEDEA',
  coral300: '#FF8A82',
  coral400: '#FF6A5F',
  coral700: '#B5322A',
  coral900: '#432A27',
} as const;

/** A ground and the text that meets WCAG AA on it. */
export interface Tint {
  background: string;
  text: string;
}

const verdict: Record<Verdict, Tint> = {
  Great: { background: '#D3F2DD', text: '#14532D' },
  Shareable: { background: '#DAE9FD', text: '#173F7A' },
  Weak: { background: '#FDEBC3', text: '#6B3F05' },
  Skip: { background: '#FDDCD9', text: '#8A1C16' },
};

/** A photo looks the same in both themes, so what lies on it does too. */
const constant = {
  verdict,
  onAccent: palette.stone900,
  photoPill: 'rgba(255, 255, 255, 0.9)',
  onPhotoPill: palette.stone900,
  photoBadge: 'rgba(26, 26, 25, 0.76)',
  onPhotoBadge: palette.white,
  photoStage: palette.stone900,
};

const lightRoles = {
  page: palette.stone50,
  card: palette.white,
  fill: palette.stone100,
  divider: palette.stone200,
  /** The edge of a field or an empty choice: 3:1 against a card. */
  outline: palette.stone500,
  text: palette.stone800,
  textSecondary: palette.stone600,
  accent: palette.coral400,
  accentSoft: palette.coral50,
  /** Coral is too light to read on a light page, so accented text is darker. */
  accentText: palette.coral700,
  danger: '#B3261E',
  onDanger: palette.white,
  success: '#1B6E3C',
  successSoft: '#E3F5E9',
  scrim: 'rgba(26, 26, 25, 0.48)',
  shadow: 'rgba(41, 41, 40, 0.12)',
};

export type Colors = Record<keyof typeof lightRoles, string> & typeof constant;

export const lightColors: Colors = { ...constant, ...lightRoles };

export const darkColors: Colors = {
  ...constant,
  page: palette.stone900,
  card: palette.stone800,
  fill: palette.stone700,
  divider: palette.stone700,
  outline: palette.stone500,
  text: palette.stone50,
  textSecondary: palette.stone300,
  accent: palette.coral300,
  accentSoft: palette.coral900,
  accentText: palette.coral300,
  danger: '#FFA39C',
  onDanger: palette.stone900,
  success: '#7FD8A0',
  successSoft: '#20362A',
  scrim: 'rgba(0, 0, 0, 0.64)',
  shadow: 'rgba(0, 0, 0, 0.44)',
};
