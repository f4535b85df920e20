import { area, centre, type Box } from '../../geometry';
import { POSES } from '../../models/specs/bodies';
import { clamp } from '../../numbers';
import type { Pixels } from '../image';
import { loadModel } from '../model';
import { resampleWindow, toPhoto } from '../window';
import type { Heatmaps } from './heatmaps';

const model = await loadModel(POSES);

/** The model halves its input five times, and answers in cells of four pixels. */
const SIDE_STEP = 32;
const CELL = 4;
/** Twice the model's own input, which holds a row of six people at a size that it reads well. */
const MAX_AREA = 2 * 192 * 192;
const MAX_SIDE = 384;

/** Looks for joints in one region of the photo, enlarged or shrunk by about `scale`. */
export async function readPoses(photo: Pixels, region: Box, scale: number): Promise<Heatmaps> {
  const affordable = Math.min(scale, Math.sqrt(MAX_AREA / area(region)));
  const fit = (length: number) =>
    clamp(Math.round((length * affordable) / SIDE_STEP) * SIDE_STEP, 2 * SIDE_STEP, MAX_SIDE);
  const size = { width: fit(region.width), height: fit(region.height) };
  const step = Math.max(region.width / size.width, region.height / size.height);
  const window = { centre: centre(region), width: size.width * step, height: size.height * step };
  const grid = { width: size.width / CELL, height: size.height / CELL };
  const maps = await model.run(resampleWindow(photo, window, size));
  return { ...maps, columns: grid.width, toPhoto: toPhoto(window, grid) };
}
