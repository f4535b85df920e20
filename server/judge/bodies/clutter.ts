import { overlap } from '../../geometry';
import { mean } from '../../numbers';
import type { Shot } from '../shot';
import { steadied, takesOf } from './steady';

/** Each thing that the detector names adds this much, up to a shelf's worth. */
const BUSYNESS_A_THING = 0.01;
const MAX_THINGS = 10;
/** Handheld takes of one scene differ by up to this much. */
const RETAKE_NOISE = 0.04;
/** Faces differ by this much in sharpness or light only when one take is blurred or dark. */
const CLEARER = 0.2;

function ownClutter({ bodies: { backdrop } }: Shot): number {
  return backdrop ? backdrop.busyness + BUSYNESS_A_THING * Math.min(MAX_THINGS, backdrop.things) : 0;
}

const clarity = ({ cast }: Shot) =>
  mean(cast.subjects.map(({ face }) => face.sharpness + 1 - face.light.underlit));

/** Whether `other` shows the same framing plainly, where `shot` is blurred or dark. */
export const isClearerTwin = (other: Shot, shot: Shot): boolean =>
  clarity(other) - clarity(shot) > CLEARER &&
  shot.cast.subjects.every(({ face }) => other.faces.some(({ box }) => overlap(box, face.box) > 0.5));

/** How much goes on behind the people. Shake and darkness hide a mess but do not tidy it, so a clearer take speaks for them. */
export function clutterOf(shot: Shot, set: Shot[]): number {
  const takes = takesOf(shot, set);
  const seenClearly = (take: Shot) => {
    const twins = takes.filter((other) => isClearerTwin(other, take));
    return twins.length > 0 ? Math.max(...twins.map(ownClutter)) : ownClutter(take);
  };
  return steadied(seenClearly(shot), takes.map(seenClearly), RETAKE_NOISE);
}
