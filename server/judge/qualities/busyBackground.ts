import { ramp } from '../../numbers';
import { computeClutter } from '../bodies/clutter';
import type { Check } from '../shot';

/** A plain or defocused background costs nothing, an ordinary room about 12, and a crowded shop this. */
const MAX_POINTS = 40;

export const checkBusyBackground: Check = (shot, set) => [
  {
    cause: 'busy_background',
    points: MAX_POINTS * ramp(computeClutter(shot, set), 0.01, 0.55),
    box: shot.bodies.backdrop?.box,
  },
];
