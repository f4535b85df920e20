import { centre } from '../geometry';
import { dot, median, ramp } from '../numbers';
import type { Face } from '../vision/faces';
import type { Pixels } from '../vision/image';
import { cutWindow } from '../vision/window';
import { LUMA } from './colour';
import { levelAt } from './histogram';
import type { Survey } from './survey';

/** A face, and how it is lit. */
export interface Sitter {
  face: Face;
  skin: Uint8Array;
  /** The scene's light over the light on the face. */
  shortfall: number;
  /** How surely it is backlit or in shade, 0–1. */
  shade: number;
  /** How surely it has light enough, however dark the rest of the photo is. 0–1. */
  bright: number;
}

/**
 * Dark skin in good light is as dark as pale skin in shade, but its sheen and the whites of its eyes stand
 * far above it. Counted this many times, that gap gives all skin colours one reading in one studio's light.
 */
const SHEEN_WEIGHT = 2.5;
/** In a dark scene a face is still due this much light. */
const LEAST_LIGHT = 170;

/** The colour of the band across the nose and cheeks, which hair and beards leave bare. */
export function skinColour(photo: Pixels, { box, head }: Face): Uint8Array {
  const band = { centre: centre(box), width: box.width * 0.55, height: box.height * 0.2 };
  const { rgb } = cutWindow(photo, { ...band, angle: (head.roll * Math.PI) / 180 }, { width: 16, height: 6 });
  return Uint8Array.from([0, 1, 2], (channel) => median(rgb.filter((_, at) => at % 3 === channel)));
}

export function describeSitter(photo: Pixels, face: Face, { lumas }: Survey): Sitter {
  const { whites, highlight } = face.light;
  const skin = skinColour(photo, face);
  const brightest = Math.max(whites, highlight, dot(LUMA, skin), 1);
  const light = brightest + SHEEN_WEIGHT * (brightest - dot(LUMA, skin));
  const shortfall = Math.max(LEAST_LIGHT, levelAt(lumas, 0.95)) / light;
  const bright = Math.max(ramp(whites, 105, 135), ramp(highlight, 165, 200));
  return { face, skin, shortfall, bright, shade: ramp(shortfall, 1.25, 1.45) * ramp(brightest, 165, 140) };
}
