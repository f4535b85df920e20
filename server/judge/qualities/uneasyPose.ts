import { mean, ramp } from '../../numbers';
import { areSeen } from '../bodies/anatomy';
import { posersOf, type Poser } from '../bodies/posers';
import { acrossTakes, steadied, takesOf } from '../bodies/steady';
import { carriageAtRest, stiffness } from '../flaws/posture';
import type { Check, Shot } from '../shot';

/** What an everyday pose costs. One that cannot be seen costs the same, so hiding it earns nothing. */
const ORDINARY_POINTS = 6;
const ORDINARY_CARRIAGE = 0.8;
/** The same pose measures this many points apart in two takes. */
const NOISE_POINTS = 5;

function unease(poser: Poser, shot: Shot): number | undefined {
  if (!poser.skeleton) return undefined;
  const [left, right] = poser.skeleton.sides;
  if (!areSeen(left.shoulder, right.shoulder)) return undefined;
  const sunk = ramp(carriageAtRest(poser, shot) ?? ORDINARY_CARRIAGE, 1, 0.3);
  const lopsided = ramp(Math.abs(left.shoulder.y - right.shoulder.y) / poser.head.width, 0.15, 0.8);
  return 16 * sunk + 8 * lopsided + 8 * stiffness(poser);
}

/** Sunken heads, lopsided shoulders and pinned arms, short of a flaw. */
export const uneasyPose: Check = (shot, set) => {
  const takes = takesOf(shot, set);
  const each = posersOf(shot).map((poser) => {
    const own = unease(poser, shot);
    const all = acrossTakes(poser, takes, unease);
    if (all.length === 0) return ORDINARY_POINTS;
    return own === undefined ? mean(all) : steadied(own, all, NOISE_POINTS);
  });
  return [{ cause: 'uneasy_pose', points: each.length > 0 ? mean(each) : ORDINARY_POINTS }];
};
