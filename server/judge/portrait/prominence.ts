import { ramp } from '../../numbers';
import type { Subject } from '../people';
import { getMaxFaceWidth } from './frames';

/** In pixels: a face in a full-length photo, and in a half-length portrait. */
const FACE_WIDTH_RANGE = [50, 150] as const;
const MIN_PROMINENCE = 0.3;

/**
 * How much slight softness, uneven light or a head angle shows, from `MIN_PROMINENCE` to 1. It reads the
 * subject's largest frame, so that no frame gains from a smaller face.
 */
export function computeProminence(subject: Subject): number {
  return MIN_PROMINENCE + (1 - MIN_PROMINENCE) * ramp(getMaxFaceWidth(subject), ...FACE_WIDTH_RANGE);
}
