import { boundsOf, boxAround, centre, intersection } from '../geometry';
import { median, quantile, ramp } from '../numbers';
import type { Face } from '../vision/faces';
import type { Image, Pixels } from '../vision/image';
import { cutWindow } from '../vision/window';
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
 * Dark skin in good light is as dark as pale skin in shade, but its sheen, eyes and teeth stand far above it.
 * Counted this many times, that gap gives every skin colour about one reading under one studio's lights.
 */
const GLINT_WEIGHT = 2.5;
/** That reading, over the level of the scene's own light surfaces. */
const WELL_LIT = 1.15;
/** A dark scene counts as having surfaces of this level, since a face in it still needs light. */
const LEAST_SCENE_LIGHT = 180;

/** The colour of the band across the nose and cheeks, which hair and beards leave bare. */
export function skinColour(photo: Pixels, { box, head }: Face): Uint8Array {
  const band = { centre: centre(box), width: box.width * 0.55, height: box.height * 0.2 };
  const { rgb } = cutWindow(photo, { ...band, angle: (head.roll * Math.PI) / 180 }, { width: 16, height: 6 });
  return Uint8Array.from([0, 1, 2], (channel) => median(rgb.filter((_, at) => at % 3 === channel)));
}

/** The middle and the brightest luma from the eyes to the mouth. */
function featureLevels({ luma, width, height }: Image, { box, points }: Face): [number, number] {
  const bounds = boundsOf([...points.eyes, points.nose, points.mouth]);
  const zone = boxAround(centre(bounds), bounds.width, bounds.height + 0.12 * box.height);
  const { x, y, ...size } = intersection(zone, { x: 0, y: 0, width, height });
  const levels: number[] = [];
  for (let row = Math.floor(y); row < y + size.height; row++) {
    levels.push(...luma.subarray(row * width + x, row * width + x + size.width));
  }
  return [median(levels), quantile(levels, 0.997)];
}

export function describeSitter(photo: Image, face: Face, { lumas }: Survey): Sitter {
  const { whites, highlight } = face.light;
  const [middle, brightest] = featureLevels(photo, face);
  // A small or turned face shows fewer glints than it has. In doubt, it is left as it is.
  const unseen = 0.2 * ramp(face.box.width, 160, 40) + 0.12 * ramp(Math.abs(face.head.yaw), 15, 35);
  const glint = Math.max(brightest, whites, highlight, 1) * (1 + unseen);
  const due = WELL_LIT * Math.max(LEAST_SCENE_LIGHT, levelAt(lumas, 0.95));
  const shortfall = due / (glint + GLINT_WEIGHT * (glint - middle));
  return {
    face,
    skin: skinColour(photo, face),
    shortfall,
    shade: ramp(shortfall, 1.18, 1.34) * ramp(glint, 180, 150),
    bright: Math.max(ramp(whites, 105, 135), ramp(highlight, 165, 200)),
  };
}
