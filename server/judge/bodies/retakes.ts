import { dot, ramp, sum } from '../../numbers';
import type { Shot } from '../shot';

/** The photos of `set` that have a subject in common with `shot`, including `shot`. */
export const listRetakes = (shot: Shot, set: Shot[]): Shot[] =>
  set.filter(
    (frame) =>
      frame === shot ||
      frame.people.subjects.some(({ person }) =>
        shot.people.subjects.some((subject) => subject.person === person),
      ),
  );

/**
 * Averages `value` with the similar ones among `retakeValues`, which includes it, so that measurement noise
 * does not rank a burst. The weight is 1 up to a difference of `noise` and falls to 0 at twice that.
 */
export function smoothAcrossRetakes(value: number, retakeValues: number[], noise: number): number {
  const weights = retakeValues.map((other) => ramp(Math.abs(other - value), 2 * noise, noise));
  return dot(weights, retakeValues) / sum(weights);
}
