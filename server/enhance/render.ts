import { applyCurves, type Curves } from '@winnow/contract';

import type { Size } from '../geometry';
import { ramp } from '../numbers';
import type { Pixels } from '../vision/image';
import { LUMA } from './colour';

/** All that is done to a photo. The two maps have this size, whatever the photo's. */
export interface Edit extends Size {
  curves: Curves;
  gains: Float32Array;
  detail: Float32Array;
}

/** Pale blues and greens gain this share of their colour. Reds gain none, so skin never turns orange. */
const VIBRANCE = 0.14;

export function render({ width, height, rgb }: Pixels, edit: Edit): Uint8ClampedArray {
  const result = new Uint8ClampedArray(rgb.length);
  for (let y = 0, out = 0; y < height; y++) {
    const row = applyCurves(edit.curves, rgb.subarray(out, out + width * 3));
    const mapRow = Math.floor((y * edit.height) / height) * edit.width;
    for (let x = 0; x < width; x++) {
      const place = mapRow + Math.floor((x * edit.width) / width);
      const red = row[3 * x];
      const green = row[3 * x + 1];
      const blue = row[3 * x + 2];
      const luma = LUMA[0] * red + LUMA[1] * green + LUMA[2] * blue;
      const highest = Math.max(red, green, blue, 1);
      const pallor = Math.max(0, Math.min(red, green, blue)) / highest;
      const colour = 1 + VIBRANCE * pallor * ramp(red - green, 15, 0);
      // A lift eases off towards white, so that it neither clips nor shifts a hue.
      const gain = 1 + (edit.gains[place] - 1) * ramp(highest, 255, 90);
      const grey = luma * gain + edit.detail[place];
      result[out++] = grey + (red - luma) * colour * gain;
      result[out++] = grey + (green - luma) * colour * gain;
      result[out++] = grey + (blue - luma) * colour * gain;
    }
  }
  return result;
}
