import { centre } from '../../geometry';
import type { Pixels } from '../image';
import { cutWindow } from '../window';
import type { Backdrop } from './body';
import { frameOf } from './front';
import type { Silhouette } from './silhouette';

const SIDE = 128;

export function measureBackdrop(photo: Pixels, silhouette: Silhouette): Backdrop {
  const frame = frameOf(photo);
  const step = Math.max(photo.width, photo.height) / SIDE;
  const size = { width: Math.ceil(photo.width / step), height: Math.ceil(photo.height / step) };
  const { width, height, rgb } = cutWindow(photo, { ...frame, centre: centre(frame) }, size);
  let open = 0;
  let edges = 0;
  for (let y = 0; y < height - 1; y++) {
    for (let x = 0; x < width - 1; x++) {
      if (silhouette(x * step, y * step) > 0.1) continue;
      const at = 3 * (y * width + x) + 1;
      open++;
      edges += Math.min(1, Math.hypot(rgb[at + 3] - rgb[at], rgb[at + 3 * width] - rgb[at]) / 40);
    }
  }
  return { share: open / (width * height), busyness: open && edges / open, box: frame, palette: [] };
}
