import { overlap, type Box } from '../../geometry';
import { mean } from '../../numbers';
import type { Cause } from '../causes';
import { showsPeople, type Check, type Shot } from '../shot';
import { posersOf, type Poser } from './posers';

/** What one photo shows of a flaw: 0 is surely not, 1 is surely so, and the models' noise lies between. */
export interface Sign {
  evidence: number;
  box: Box;
}

export const FLAGGED = 0.5;
/** Two takes whose evidence differs by more than this really differ. */
const REAL_GAP = 0.75;

/** The photos of the same people in the same place, this one too. */
export const takesOf = (shot: Shot, set: Shot[]): Shot[] =>
  set.filter(
    (other) =>
      other === shot ||
      other.cast.subjects.some((a) => shot.cast.subjects.some((b) => a.person === b.person)),
  );

/** Takes that look alike share one verdict, so that noise on either side of a threshold never picks the winner. */
export const steadied = (own: number, ofAllTakes: number[], realGap = REAL_GAP): number =>
  mean(ofAllTakes.filter((other) => Math.abs(other - own) <= realGap));

const isSamePerson = (a: Poser, b: Poser) =>
  a.person !== undefined && b.person !== undefined ? a.person === b.person : overlap(a.head, b.head) > 0.2;

/** A reading of one person in each take that has one. */
export function acrossTakes<T>(
  poser: Poser,
  takes: Shot[],
  read: (poser: Poser, shot: Shot) => T | undefined,
): T[] {
  return takes.flatMap((take) => {
    const same = posersOf(take).find((other) => isSamePerson(poser, other));
    return (same && read(same, take)) ?? [];
  });
}

/** A check that looks at each person, and flags those with steady evidence. They share the points. */
export function personFlaw(
  cause: Cause,
  points: number,
  read: (poser: Poser, shot: Shot) => Sign | undefined,
): Check {
  return (shot, set) => {
    const flagged = (showsPeople(shot) ? posersOf(shot) : []).flatMap((poser) => {
      const sign = read(poser, shot);
      if (!sign?.evidence) return [];
      const all = acrossTakes(poser, takesOf(shot, set), (same, take) => read(same, take)?.evidence ?? 0);
      return steadied(sign.evidence, all) >= FLAGGED ? { box: sign.box, person: poser.person } : [];
    });
    return flagged.map((place) => ({ cause, points: points / flagged.length, ...place }));
  };
}
