import { applyCurves } from '@winnow/contract';
import sharp from 'sharp';

import { ramp } from '../numbers';
import { computeLuma } from '../vision/colourSpace';
import type { Pixels } from '../vision/image';
import type { Edit } from './edit';

/** Reds and oranges get this fraction of the vibrance, which keeps skin from turning orange. */
const WARM_VIBRANCE_FRACTION = 0.2;
/** A smaller sigma has no visible effect. */
const MIN_BLUR_SIGMA = 1;

/** From 0 to 1. Vivid colours need no vibrance, and in near-greys it would amplify a residual cast. */
function computeVibranceWeight(red: number, green: number, blue: number): number {
  const maxChannel = Math.max(red, green, blue, 1);
  const minChannel = Math.max(0, Math.min(red, green, blue));
  const hueWeight = Math.max(WARM_VIBRANCE_FRACTION, ramp(red - green, 15, 0));
  return (minChannel / maxChannel) * ramp(maxChannel - minChannel, 6, 36) * hueWeight;
}

function applyPixelEdits({ width, height, rgb }: Pixels, edit: Edit): Uint8ClampedArray {
  const output = new Uint8ClampedArray(rgb.length);
  let offset = 0;
  for (let y = 0; y < height; y++) {
    const row = applyCurves(edit.curves, rgb.subarray(offset, offset + width * 3));
    const mapRowStart = Math.floor((y * edit.height) / height) * edit.width;
    for (let x = 0; x < width; x++) {
      const mapIndex = mapRowStart + Math.floor((x * edit.width) / width);
      const red = row[3 * x];
      const green = row[3 * x + 1];
      const blue = row[3 * x + 2];
      const luma = computeLuma(red, green, blue);
      // The gain rolls off towards white, so that no channel clips and shifts the hue.
      const gain = 1 + (edit.gainMap[mapIndex] - 1) * ramp(Math.max(red, green, blue), 255, 90);
      const chromaGain =
        gain * edit.saturation * (1 + edit.vibrance * computeVibranceWeight(red, green, blue));
      const outputLuma = luma * gain + edit.detailMap[mapIndex];
      output[offset++] = outputLuma + (red - luma) * chromaGain;
      output[offset++] = outputLuma + (green - luma) * chromaGain;
      output[offset++] = outputLuma + (blue - luma) * chromaGain;
    }
  }
  return output;
}

/** Gives each pixel of `target` the chroma of the same pixel of `source`, and keeps its luma. */
function copyChroma(source: Uint8Array, target: Uint8ClampedArray): void {
  for (let offset = 0; offset < target.length; offset += 3) {
    const sourceLuma = computeLuma(source[offset], source[offset + 1], source[offset + 2]);
    const targetLuma = computeLuma(target[offset], target[offset + 1], target[offset + 2]);
    for (let channel = 0; channel < 3; channel++) {
      target[offset + channel] = source[offset + channel] - sourceLuma + targetLuma;
    }
  }
}

/** Applies `edit` to a photo of any size, and encodes the result. */
export async function renderJpeg(photo: Pixels, edit: Edit): Promise<Uint8Array> {
  const raw = { width: photo.width, height: photo.height, channels: 3 } as const;
  const rgb = applyPixelEdits(photo, edit);
  if (edit.chromaBlurSigma >= MIN_BLUR_SIGMA) {
    const sigma = (edit.chromaBlurSigma * photo.width) / edit.width;
    copyChroma(await sharp(rgb, { raw }).blur(sigma).raw().toBuffer(), rgb);
  }
  // The app fits its own edit to these pixels, so chroma is not subsampled.
  return sharp(rgb, { raw }).jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer();
}
