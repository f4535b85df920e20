export type { Tint } from './colors';
export { duration, radius, size, space } from './measure';
export { getLineHeight, textStyle, type FontWeight, type TextVariant } from './typography';
export { ThemeContext, themedStyles, THEMES, useTheme } from './useTheme';
