import { FACE_FLAWS, type FlawCode } from '@winnow/contract';

import type { Judgement } from '../judge';
import { CAUSES, type Topic } from '../judge/causes';
import type { WeighedFinding } from '../judge/score';

/** A face flaw is never said of a photo in which the phone counted no faces, though it still costs points. */
export const maySay = ({ shot }: Judgement, flaw?: FlawCode): boolean =>
  shot.hint.faceCount !== 0 || flaw === undefined || !FACE_FLAWS.includes(flaw);

export const sayableFindings = (photo: Judgement): WeighedFinding[] =>
  photo.findings.filter(({ cause }) => maySay(photo, CAUSES[cause].flaw));

/** True when `topic` could be measured in the photo and has no flaw. */
export function canPraiseTopic({ findings, shot }: Judgement, topic: Topic): boolean {
  const needsOpenEyes = topic === 'eyes' || topic === 'gaze';
  const { subjects, missing } = shot.people;
  const areAllEyesOpen =
    subjects.length > 0 && missing.length === 0 && subjects.every(({ eyes }) => eyes === 'open');
  if (needsOpenEyes && !areAllEyesOpen) return false;
  return !findings.some(({ cause }) => CAUSES[cause].flaw && CAUSES[cause].topic === topic);
}
