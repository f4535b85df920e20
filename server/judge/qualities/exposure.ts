import { ramp } from '../../numbers';
import type { Check } from '../shot';

export const exposure: Check = ({ scene }) => [
  { cause: 'underexposed', points: 70 * ramp(scene.exposure.white, 220, 40) },
  { cause: 'overexposed', points: 50 * ramp(scene.exposure.mean, 170, 240) },
];
