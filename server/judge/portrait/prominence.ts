import { ramp } from '../../numbers';
import type { Subject } from '../people';

/** In pixels: a face in a full-length photo, and in a half-length portrait. */
const FACE_WIDTH_RANGE = [50, 150] as const;
const MIN_PROMINENCE = 0.3;

/**
 * How much slight softness, uneven light or a head angle shows, from `MIN_PROMINENCE` to 1. It reads the
 * subject's largest frame, so that no frame gains from a smaller face.
 */
export function computeProminence({ frames }: Subject): number {
  const maxFaceWidth = Math.max(...frames.map(({ box }) => box.width));
  return MIN_PROMINENCE + (1 - MIN_PROMINENCE) * ramp(maxFaceWidth, ...FACE_WIDTH_RANGE);
}
