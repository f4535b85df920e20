import { computeClosedEyePoints } from '../flaws/eyesClosed';
import type { Subject } from '../people';
import { aggregateSubjectPenalties } from '../people/aggregate';
import { MIN_EYE_VISIBILITY } from '../people/eyeState';
import { computeDetailVisibility } from '../people/eyeVisibility';
import { showsPeople, type Check } from '../shot';

/** Small enough that a good photo in sunglasses is still Great. */
const UNSEEN_POINTS = 4;
/** Added where another frame shows this person's eyes: more than ordinarily narrowed eyes cost there. */
const SEEN_ELSEWHERE_POINTS = 14;
/** A person seen from behind has no face for the other checks to judge. This is about what a profile costs in them. */
const NO_FACE_POINTS = 45;

/** A blurred or dark frame of someone whose eyes are closed in every readable frame must not gain by hiding them. */
function computeHiddenBlinkPoints({ eyes, face, frames }: Subject, appearances: Subject[]): number {
  const readable = appearances.filter((appearance) => appearance.eyes !== 'unknown');
  const isDegraded = eyes === 'unknown' && computeDetailVisibility(face, frames) < MIN_EYE_VISIBILITY;
  return isDegraded && readable.length > 0 ? Math.min(...readable.map(computeClosedEyePoints)) : 0;
}

/** Eyes that cannot be read get no flag, and no advantage over eyes that can. */
export const checkEyesUnseen: Check = (shot, set) => {
  const { subjects, missing } = shot.people;
  if (showsPeople(shot) && subjects.length + missing.length === 0) {
    return [{ cause: 'eyes_unseen', points: NO_FACE_POINTS }];
  }
  const allSubjects = set.flatMap(({ people }) => people.subjects);
  return aggregateSubjectPenalties(subjects, (subject) => {
    if (subject.eyes === 'closed') return undefined;
    const appearances = allSubjects.filter(({ person }) => person === subject.person);
    const maxVisibility = Math.max(...appearances.map(({ eyeVisibility }) => eyeVisibility));
    return {
      cause: 'eyes_unseen',
      points:
        UNSEEN_POINTS * (1 - subject.eyeVisibility) +
        SEEN_ELSEWHERE_POINTS * (maxVisibility - subject.eyeVisibility) +
        computeHiddenBlinkPoints(subject, appearances),
    };
  });
};
