import { mean } from '../../numbers';
import type { Cause } from '../causes';
import { isSameScene } from '../scene/sameScene';
import type { Check, Shot } from '../shot';

/** One hidden person in a group costs almost as much as a blink, and a frame without any face all its points. */
const MIN_POINTS = 25;
const MAX_POINTS = 100;
/** Below these ratios to a frame that shows the person, the detector starts to lose small faces that are there. */
const BLURRED_RATIO = 0.6;
const DARK_RATIO = 0.5;

/** A face that was lost to darkness or blur is reported as that, not as an absence. */
function selectCause({ scene }: Shot, reference: Shot): Cause {
  if (scene.exposure.mean < DARK_RATIO * reference.scene.exposure.mean) return 'face_light';
  if (mean(scene.focus.sharpness) < BLURRED_RATIO * mean(reference.scene.focus.sharpness)) return 'face_soft';
  return 'subject_missing';
}

export const checkSubjectMissing: Check = (shot, set) => {
  const { subjects, missing } = shot.people;
  const missingFraction = missing.length / (missing.length + subjects.length);
  const totalPoints = MIN_POINTS + (MAX_POINTS - MIN_POINTS) * missingFraction;
  return missing.map((person) => {
    const reference = set.find(
      (other) =>
        isSameScene(shot, other) && other.people.subjects.some((subject) => subject.person === person),
    );
    return { cause: selectCause(shot, reference ?? shot), points: totalPoints / missing.length, person };
  });
};
