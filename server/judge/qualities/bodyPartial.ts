import { clamp, mean } from '../../numbers';
import { areVisible } from '../bodies/anatomy';
import { listRetakes, smoothAcrossRetakes } from '../bodies/retakes';
import { listBodySubjects, type BodySubject } from '../bodies/subjects';
import type { Check, Shot } from '../shot';

/** The points of a photo that shows only faces. */
const MAX_POINTS = 10;
/** From the chin to the soles of a standing adult, in face heights. */
const BODY_LENGTH = 8;
/** The fraction of that length above each joint. */
const LEG_JOINTS = [
  { name: 'hip', fractionAbove: 0.4 },
  { name: 'knee', fractionAbove: 0.68 },
  { name: 'ankle', fractionAbove: 0.95 },
] as const;
/** In face heights. The pose model places a joint that is just outside the frame up to this far inside it. */
const EDGE_MARGIN = 1 / 3;
/** The visible fraction differs by up to this much between retakes with the same framing. */
const FRACTION_NOISE = 0.06;

/** Uses the lowest visible joint and the space below it, so that a seated subject can be fully visible too. */
function computeVisibleFraction({ head, skeleton }: BodySubject, { height }: Shot): number {
  const computeFractionBelow = (y: number) => (height - y) / head.height / BODY_LENGTH;
  const estimates = [computeFractionBelow(head.y + head.height)];
  for (const side of skeleton?.sides ?? []) {
    for (const { name, fractionAbove } of LEG_JOINTS) {
      const joint = side[name];
      if (!areVisible(joint) || height - joint.y <= EDGE_MARGIN * head.height) break;
      estimates.push(fractionAbove + computeFractionBelow(joint.y));
    }
  }
  return clamp(Math.max(...estimates));
}

const computeMeanVisibleFraction = (shot: Shot) =>
  mean(listBodySubjects(shot).map((subject) => computeVisibleFraction(subject, shot)));

export const checkBodyPartial: Check = (shot, set) => {
  const retakeFractions = listRetakes(shot, set).map(computeMeanVisibleFraction);
  const visibleFraction = smoothAcrossRetakes(
    computeMeanVisibleFraction(shot),
    retakeFractions,
    FRACTION_NOISE,
  );
  return [{ cause: 'body_partial', points: MAX_POINTS * (1 - visibleFraction) }];
};
