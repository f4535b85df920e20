import { distance } from '../../geometry';
import { mean, median, computeQuantile, ramp } from '../../numbers';
import type { Image } from '../image';
import type { Head } from './head';
import { lumaOf, patchAt, visibleSides } from './patches';
import { middle } from './vector';

/** Luma values are 0–255. */
export interface FaceLight {
  /** The estimated luma of a white surface in the face's light, whatever the skin colour. It can exceed 255. */
  illumination: number;
  /** `illumination` as a degree: 0 is well lit, 0.5 is in shadow and 1 is very dark. */
  underlit: number;
  /** Too low where the eyes are narrow, closed or tiny. */
  scleraLuma: number;
  /** The skin's median. It depends on skin colour, so compare it only between frames of one person. */
  skinLuma: number;
  /** The skin's 90th percentile. */
  highlightLuma: number;
  /** The fraction of the skin that is overexposed. */
  clippedFraction: number;
  /** How much darker one cheek is than the other, 0–1. */
  unevenness: number;
}

/** The luma of white over that of a sclera, which the brow and the eyelids shade under overhead light. */
const SCLERA_GAIN = 1.75;
/** The assumed luma of white over dark skin's highlights. With it, no downscaled London portrait is flagged. */
const DARK_SKIN_GAIN = 1.5;
/** Every studio portrait of the London set is above the first. Below the second, facial features are hard to see. */
const WELL_LIT_ILLUMINATION = 150;
const DARK_ILLUMINATION = 80;
/** Skin clips in the red channel first, and has lost all texture at the upper luma. */
const CLIPPING_RANGE = [225, 250] as const;

function measureScleraLuma(image: Image, head: Head): number {
  const lumaPerEye = visibleSides(head).map((side) => {
    const { upperLid, lowerLid, innerCorner, outerCorner } = head.seen.sides[side];
    const pixels = patchAt(image, head, middle([upperLid, lowerLid, innerCorner, outerCorner]), 0.36, 0.05);
    return computeQuantile(lumaOf(image, pixels), 0.9);
  });
  return Math.max(...lumaPerEye);
}

/** 0 where the lid gap is under 2 px, or the eye is far darker than the skin, as behind sunglasses. */
function computeScleraVisibility(head: Head, scleraToSkinRatio: number): number {
  const lidGap = Math.max(...head.seen.sides.map(({ upperLid, lowerLid }) => distance(upperLid, lowerLid)));
  return Math.min(
    ramp(lidGap, 2, 5),
    ramp(lidGap / head.span, 0.07, 0.12),
    ramp(scleraToSkinRatio, 0.35, 0.65),
  );
}

/** The 97th percentile of the luma from the eyes to the mouth: skin highlights and teeth. */
function measurePeakLuma(image: Image, head: Head): number {
  const centres = [-0.3, 0.3].flatMap((x) => [0, 0.5, 1].map((y) => head.place(x, y, -0.25)));
  const pixels = centres.flatMap((centre) => patchAt(image, head, centre, 0.5, 0.43));
  return computeQuantile(lumaOf(image, pixels), 0.97);
}

function measureUnevenness(image: Image, head: Head): number {
  const cheekLumas = head.seen.sides
    .map(({ cheekbone }) => patchAt(image, head, cheekbone, 0.25))
    .filter((pixels) => pixels.length > 0)
    .map((pixels) => median(lumaOf(image, pixels)));
  return 1 - (1 + computeQuantile(cheekLumas, 0)) / (1 + computeQuantile(cheekLumas, 1));
}

/**
 * The sclera and the face's highlights each give a lower bound on the light, and the higher bound counts.
 * Where the sclera is not visible the skin is assumed to be dark, so that dark skin never reads as poor light.
 */
export function measureLight(image: Image, head: Head, skinPixels: number[]): FaceLight {
  const skinLumas = lumaOf(image, skinPixels);
  const skinLuma = median(skinLumas);
  const scleraLuma = measureScleraLuma(image, head);
  const scleraVisibility = computeScleraVisibility(head, scleraLuma / (1 + skinLuma));
  const peakGain = DARK_SKIN_GAIN - (DARK_SKIN_GAIN - 1) * scleraVisibility;
  const illumination = Math.max(SCLERA_GAIN * scleraLuma, peakGain * measurePeakLuma(image, head));
  return {
    illumination,
    underlit: ramp(illumination, WELL_LIT_ILLUMINATION, DARK_ILLUMINATION),
    scleraLuma,
    skinLuma,
    highlightLuma: computeQuantile(skinLumas, 0.9),
    clippedFraction: mean(skinLumas.map((luma) => ramp(luma, ...CLIPPING_RANGE))),
    unevenness: measureUnevenness(image, head),
  };
}
