import { mean, ramp } from '../../numbers';
import { areSeen } from '../bodies/anatomy';
import { posersOf, type Poser } from '../bodies/posers';
import type { Check, Shot } from '../shot';

const FACE_ALONE_POINTS = 10;
/** From the chin to the soles of a standing adult, in faces. */
const BODY_FACES = 8;
/** The share of that length that lies above each joint. */
const ABOVE_JOINT = [
  ['hip', 0.4],
  ['knee', 0.68],
  ['ankle', 0.95],
] as const;

/** From the lowest joint that shows, and the room below it. So someone seated can show in whole too. */
function shareShown({ head, skeleton }: Poser, { height }: Shot): number {
  const below = (y: number) => (height - y) / head.height / BODY_FACES;
  const byJoints = (skeleton?.sides ?? []).flatMap((side) =>
    ABOVE_JOINT.filter((_, i) => ABOVE_JOINT.slice(0, i + 1).every(([joint]) => areSeen(side[joint])))
      // At the very edge, a joint is the model's guess at one outside.
      .filter(([joint]) => height - side[joint].y > head.height / 3)
      .map(([joint, above]) => above + below(side[joint].y)),
  );
  return Math.max(below(head.y + head.height), ...byJoints);
}

export const bodyPartial: Check = (shot) => {
  const hidden = posersOf(shot).map((poser) => ramp(shareShown(poser, shot), 1, 0));
  return [{ cause: 'body_partial', points: FACE_ALONE_POINTS * (hidden.length > 0 ? mean(hidden) : 1) }];
};
