import type { FlawPlace, Subject, UnitBox } from '@winnow/contract';

import { frameOf, intersection, type Box, type Size } from '../geometry';
import type { Judgement } from '../judge';
import { CAUSES } from '../judge/causes';
import { showsPeople } from '../judge/shot';
import { maySay, sayableFindings } from './sayable';

function toUnitBox(box: Box, { width, height }: Size): UnitBox {
  const inside = intersection(box, frameOf({ width, height }));
  const share = (part: number, whole: number) => Math.floor((10_000 * part) / whole) / 10_000;
  return {
    x: share(inside.x, width),
    y: share(inside.y, height),
    width: share(inside.width, width),
    height: share(inside.height, height),
  };
}

/** Returns the bounding boxes of the subjects and flaws in `photo`, as fractions of its size. */
export function buildEvidence(photo: Judgement): { subjects: Subject[]; flawPlaces: FlawPlace[] } {
  const { shot } = photo;
  return {
    subjects: (showsPeople(shot) ? shot.people.subjects : []).map(({ person, face, eyes }) => ({
      person,
      box: toUnitBox(face.box, shot),
      eyes: eyes === 'closed' && !maySay(photo, 'eyes_closed') ? 'unknown' : eyes,
    })),
    flawPlaces: sayableFindings(photo).flatMap(({ cause, box, person }) => {
      const { flaw } = CAUSES[cause];
      return flaw && box ? [{ flaw, box: toUnitBox(box, shot), ...(person && { person }) }] : [];
    }),
  };
}
