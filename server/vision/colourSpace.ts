/** A colour's offset from neutral grey on two orthonormal axes of log RGB: blue to red, and magenta to green. */
export type Tint = [warm: number, green: number];

export const CHANNELS = [0, 1, 2];

/** Rec. 601. */
export const computeLuma = (red: number, green: number, blue: number): number =>
  0.299 * red + 0.587 * green + 0.114 * blue;

/** `computeLuma` in fixed point, rounded to a level, for the pixel that starts at `offset` of `rgb`. */
export const readLumaLevel = (rgb: Uint8Array, offset: number): number =>
  (77 * rgb[offset] + 150 * rgb[offset + 1] + 29 * rgb[offset + 2] + 128) >> 8;

/** Projects the logarithms of a colour's channels onto the axes of `Tint`. */
export const projectTint = (logRed: number, logGreen: number, logBlue: number): Tint => [
  (logRed - logBlue) / Math.SQRT2,
  (2 * logGreen - logRed - logBlue) / Math.sqrt(6),
];

/** Returns the RGB gains that give neutral grey this tint and preserve its luma. */
export function convertTintToGains([warm, green]: Tint): number[] {
  const redGain = Math.exp(warm / Math.SQRT2 - green / Math.sqrt(6));
  const greenGain = Math.exp((2 * green) / Math.sqrt(6));
  const blueGain = Math.exp(-warm / Math.SQRT2 - green / Math.sqrt(6));
  const lumaGain = computeLuma(redGain, greenGain, blueGain);
  return [redGain, greenGain, blueGain].map((gain) => gain / lumaGain);
}

/** Skin of every tone has more red than green, and about as much green as blue or more. */
export const hasSkinHue = (red: number, green: number, blue: number): boolean =>
  red > 1.12 * green + 2 && green > 0.9 * blue;
