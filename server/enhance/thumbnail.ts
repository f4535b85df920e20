import type { Pixels } from '../vision/image';
import { resampleWindow } from '../vision/window';

/** Side of the thumbnail that the cast and exposure features read. JPEG noise averages out at this size. */
export const FEATURE_THUMBNAIL_SIDE = 96;

/** Resamples the whole photo to a square, without preserving its aspect ratio. */
export function createThumbnail(photo: Pixels, side: number): Pixels {
  const { width, height } = photo;
  const frame = { centre: { x: width / 2, y: height / 2 }, width, height };
  return resampleWindow(photo, frame, { width: side, height: side });
}
