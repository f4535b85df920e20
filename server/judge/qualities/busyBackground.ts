import { ramp } from '../../numbers';
import { clutterOf } from '../bodies/clutter';
import { showsPeople, type Check } from '../shot';

/** A plain or soft background costs nothing, an ordinary room about 12, and the busiest of shops this. */
const MAX_POINTS = 45;
const PLAIN = 0.01;
const BUSIEST = 0.55;

export const busyBackground: Check = (shot, set) =>
  showsPeople(shot)
    ? [
        {
          cause: 'busy_background',
          points: MAX_POINTS * ramp(clutterOf(shot, set), PLAIN, BUSIEST),
          box: shot.bodies.backdrop?.box,
        },
      ]
    : [];
