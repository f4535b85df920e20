import { area } from '../../geometry';
import { ramp, sum } from '../../numbers';
import type { ObjectKind } from '../../vision/scene';
import type { Check } from '../shot';

const DISTRACTING_KINDS: ObjectKind[] = ['person', 'car', 'truck', 'bus', 'motorcycle', 'traffic light'];
const MAX_POINTS = 20;
/** Two in three detections are real at the first confidence, and nearly all at the second. */
const CONFIDENCE_RANGE = [0.3, 0.6] as const;
/** The sum of the square roots of the boxes' fractions of the photo, for a crowded square or a car park. */
const CROWDED_SIZE = 0.6;

/** Passers-by and traffic in a landscape. */
export const checkDistractions: Check = (shot) => {
  if (shot.contentType !== 'landscape') return [];
  const sizes = shot.scene.objects
    .filter(({ kind }) => DISTRACTING_KINDS.includes(kind))
    .map(({ box, confidence }) => ramp(confidence, ...CONFIDENCE_RANGE) * Math.sqrt(area(box) / area(shot)));
  return [{ cause: 'busy_background', points: MAX_POINTS * ramp(sum(sizes), 0, CROWDED_SIZE) }];
};
