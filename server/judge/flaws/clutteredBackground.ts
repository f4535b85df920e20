import { ramp } from '../../numbers';
import { computeClutter } from '../bodies/clutter';
import { isConfirmed, type Range } from '../bodies/detection';
import { listRetakes } from '../bodies/retakes';
import type { Check, Shot } from '../shot';

/** A furnished room is below this range; a shop, a workbench or a laden table is above it. */
const CLUTTERED: Range = [0.24, 0.36];
/** In addition to the points of `busy_background`. */
const POINTS = 12;

export const checkClutteredBackground: Check = (shot, set) => {
  const computeEvidence = (frame: Shot) => ramp(computeClutter(frame, set), ...CLUTTERED);
  return isConfirmed(computeEvidence(shot), listRetakes(shot, set).map(computeEvidence))
    ? [{ cause: 'cluttered', points: POINTS, box: shot.bodies.backdrop?.box }]
    : [];
};
