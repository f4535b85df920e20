import { FACE_FLAWS, type FlawCode } from '@winnow/contract';

import type { Judgement } from '../judge';
import { CAUSES, type Topic } from '../judge/causes';
import type { WeighedFinding } from '../judge/score';

/** A face flaw is never said of a photo in which the phone counted no faces, though it still costs points. */
export const maySay = ({ shot }: Judgement, flaw?: FlawCode): boolean =>
  shot.hint.faceCount !== 0 || flaw === undefined || !FACE_FLAWS.includes(flaw);

export const sayableFindings = (photo: Judgement): WeighedFinding[] =>
  photo.findings.filter(({ cause }) => maySay(photo, CAUSES[cause].flaw));

/** A photo is praised only for what was seen of it, and found free of flaws. */
export function mayPraise({ findings, shot }: Judgement, topic: Topic): boolean {
  const unseen =
    (topic === 'eyes' || topic === 'gaze') && shot.cast.subjects.some(({ eyes }) => eyes !== 'open');
  return !unseen && !findings.some(({ cause }) => CAUSES[cause].flaw && CAUSES[cause].topic === topic);
}
