import { centre } from '../geometry';
import type { Judgement } from '../judge';
import type { Cause } from '../judge/causes';
import { ramp } from '../numbers';
import type { Variant } from './sentences';

/** The `middle` variant applies within this fraction of the group's width from its centre. */
const MAX_MIDDLE_OFFSET = 0.25;

export const getGroupVariants = ({ shot }: Judgement): Variant[] =>
  shot.contentType === 'group' ? ['group'] : [];

/** Sentence variants that identify the subjects affected by `cause`, most specific first. Left is the photo's left. */
export function getSubjectVariants(photo: Judgement, cause: Cause): Variant[] {
  const { subjects, missing } = photo.shot.people;
  const affectedSubjects = subjects.filter(({ person }) =>
    photo.findings.some((finding) => finding.cause === cause && finding.person === person),
  );
  if (subjects.length < 2 || affectedSubjects.length === 0) return getGroupVariants(photo);
  if (affectedSubjects.length > 1) return ['several', 'group'];
  // A subject whose face is occluded may still be in the frame, further left or right than the visible faces.
  if (missing.length > 0) return ['group'];

  const centreXs = subjects.map(({ face }) => centre(face.box).x);
  const relativeX = ramp(
    centre(affectedSubjects[0].face.box).x,
    Math.min(...centreXs),
    Math.max(...centreXs),
  );
  if (relativeX === 0) return ['left', 'group'];
  if (relativeX === 1) return ['right', 'group'];
  return Math.abs(relativeX - 0.5) <= MAX_MIDDLE_OFFSET ? ['middle', 'group'] : ['group'];
}
