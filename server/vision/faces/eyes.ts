import { distance } from '../../geometry';
import { clamp, mean, median, computeQuantile } from '../../numbers';
import type { Image } from '../image';
import { resampleWindow } from '../window';
import type { Head } from './head';
import { eyeCentre, type Side } from './landmarks';
import { lumaOf, patchAt, toneOf, visibleSides } from './patches';

/** Averaged over the eyes that face the camera. */
export interface Eyes {
  /** The eye aspect ratio, lid gap over eye width: about 0.3 open and 0.07 closed. */
  opening: number;
  /** The log ratio of the sclera's brightness to the iris's: 0.2 to 1 open, and about 0.1 closed. */
  irisContrast: number;
  /** How much darker and greyer the area below the eye is than the skin: about 0.2, and 0.8 in sunglasses. */
  lensOpacity: number;
}

/** The eye's crop, at 40 pixels per eye span. The line between the eye's corners is its horizontal axis. */
const CROP_SIZE = { width: 20, height: 14 };
const PIXELS_PER_EYE_SPAN = 40;
/** In crop pixels: the iris window, its candidate top left corners, and a sclera window on each side of it. */
const IRIS_WINDOW = { width: 4, height: 3, columns: [6, 7, 8, 9, 10], rows: [4, 5, 6] };
const SCLERA_WINDOW = { width: 3, columnOffsets: [-4, 5] };
/** A fraction of the crop's mean, added before a division so that the noise in a black iris cannot dominate. */
const NOISE_FLOOR = 0.04;
/** The weight of lost redness against lost luminance that best separates FairFace's sunglasses from open eyes. */
const REDNESS_WEIGHT = 0.6;

const computeAspectRatio = (eye: Side): number =>
  (distance(eye.upperLidOuter, eye.lowerLidOuter) + distance(eye.upperLidInner, eye.lowerLidInner)) /
  (2 * distance(eye.outerCorner, eye.innerCorner));

export const computeEyeOpening = (head: Head): number =>
  mean(visibleSides(head).map((side) => computeAspectRatio(head.frontal.sides[side])));

/** Returns the red channel, in which skin of any colour contrasts most with an iris of any colour. */
function cropEye(image: Image, { span, angle }: Head, eye: Side): Uint8Array {
  const scale = span / PIXELS_PER_EYE_SPAN;
  const size = { width: CROP_SIZE.width * scale, height: CROP_SIZE.height * scale };
  const { rgb } = resampleWindow(image, { ...size, centre: eyeCentre(eye), angle }, CROP_SIZE);
  return rgb.filter((_, index) => index % 3 === 0);
}

function computeIrisContrast(crop: Uint8Array): number {
  const noiseFloor = NOISE_FLOOR * (1 + mean(crop));
  const computeBrightness = (left: number, top: number, width: number) => {
    let total = 0;
    for (let row = top; row < top + IRIS_WINDOW.height; row++) {
      for (let column = left; column < left + width; column++) total += crop[row * CROP_SIZE.width + column];
    }
    return noiseFloor + total / (width * IRIS_WINDOW.height);
  };
  const ratios = IRIS_WINDOW.rows.flatMap((row) =>
    IRIS_WINDOW.columns.map((column) => {
      const sclera = SCLERA_WINDOW.columnOffsets.map((offset) =>
        computeBrightness(column + offset, row, SCLERA_WINDOW.width),
      );
      return mean(sclera) / computeBrightness(column, row, IRIS_WINDOW.width);
    }),
  );
  return Math.log(Math.max(...ratios));
}

/** Reads a strip just below the eye, which a lens covers and the brow's shadow rarely reaches. */
function computeLensOpacity(image: Image, head: Head, side: number, skinPixels: number[]): number {
  const { lowerLid } = head.frontal.sides[side];
  const lensPixels = patchAt(image, head, head.place(lowerLid.x, 0.17, lowerLid.z), 0.35, 0.1);
  const luminanceRatio =
    median(lumaOf(image, lensPixels)) / (1 + computeQuantile(lumaOf(image, skinPixels), 0.6));
  const rednessLoss = toneOf(image, skinPixels).red - toneOf(image, lensPixels).red;
  return clamp(1 - luminanceRatio) + REDNESS_WEIGHT * clamp(rednessLoss);
}

export function measureEyes(image: Image, head: Head, skinPixels: number[]): Eyes {
  const sides = visibleSides(head);
  const crops = sides.map((side) => cropEye(image, head, head.seen.sides[side]));
  return {
    opening: computeEyeOpening(head),
    irisContrast: mean(crops.map(computeIrisContrast)),
    lensOpacity: mean(sides.map((side) => computeLensOpacity(image, head, side, skinPixels))),
  };
}
