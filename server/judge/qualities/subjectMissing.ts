import type { Cause } from '../causes';
import { isSameRegion } from '../scene/sameRegion';
import { listSceneFrames } from '../scene/sameScene';
import { computeBlurDifference } from '../scene/subjectFocus';
import type { Check, Shot } from '../shot';

/** One hidden person in a group costs almost as much as a blink, and a frame without any face all its points. */
const MIN_POINTS = 25;
const MAX_POINTS = 100;
/** Against a frame that shows the person: this log ratio of blur radii, or ratio of luma, can hide a small face. */
const MIN_BLUR_DIFFERENCE = 0.35;
const MAX_LUMA_RATIO = 0.5;

/** A face that is present but undetected is reported as dark, blurred or unreadable, and not as an absence. */
function selectCause(person: number, shot: Shot, set: Shot[]): Cause {
  const appearances = listSceneFrames(shot, set).flatMap((frame) =>
    frame.people.subjects.filter((subject) => subject.person === person).map(({ face }) => ({ frame, face })),
  );
  const reference = appearances.at(0)?.frame ?? shot;
  const { exposure, focus } = shot.scene;
  if (exposure.meanLuma < MAX_LUMA_RATIO * reference.scene.exposure.meanLuma) return 'face_light';
  if (computeBlurDifference(shot, reference, focus.confidences) > MIN_BLUR_DIFFERENCE) return 'face_soft';
  if (appearances.some(({ frame, face }) => isSameRegion(frame, shot, face.box))) return 'eyes_unseen';
  return 'subject_missing';
}

export const checkSubjectMissing: Check = (shot, set) => {
  const { subjects, missing } = shot.people;
  const missingFraction = missing.length / (missing.length + subjects.length);
  const totalPoints = MIN_POINTS + (MAX_POINTS - MIN_POINTS) * missingFraction;
  return missing.map((person) => ({
    cause: selectCause(person, shot, set),
    points: totalPoints / missing.length,
    person,
  }));
};
