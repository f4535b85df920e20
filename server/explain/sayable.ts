import { FACE_FLAWS, type FlawCode } from '@winnow/contract';

import type { Judgement } from '../judge';
import { CAUSES } from '../judge/causes';
import type { WeighedFinding } from '../judge/score';

/** A face flaw is never said of a photo in which the phone counted no faces, though it still costs points. */
export const maySay = ({ shot }: Judgement, flaw?: FlawCode): boolean =>
  shot.hint.faceCount !== 0 || flaw === undefined || !FACE_FLAWS.includes(flaw);

export const sayableFindings = (photo: Judgement): WeighedFinding[] =>
  photo.findings.filter(({ cause }) => maySay(photo, CAUSES[cause].flaw));
