import { ramp } from '../../numbers';
import type { Check } from '../shot';

export const busyBackground: Check = ({ bodies: { backdrop } }) =>
  backdrop
    ? [{ cause: 'busy_background', points: 30 * ramp(backdrop.busyness, 0, 0.7), box: backdrop.box }]
    : [];
