import { maxBy, mean } from '../../numbers';
import { alignPhotos } from '../scene/alignment';
import { isSameRegion } from '../scene/sameRegion';
import { isSameFrame } from '../scene/sameScene';
import { sumPoints, type Check, type Finding, type Shot } from '../shot';

/** Face clarity differs by more than this only when one frame is blurred or dark. */
const MIN_CLARITY_GAIN = 0.1;

/** From 0 for blurred, dark faces to 2 for sharp, well-lit ones. */
const computeClarity = ({ people }: Shot) =>
  mean(people.subjects.map(({ face }) => face.sharpness + 1 - face.light.underlit));

/** Compares faces where both frames have them, so that a defocused background does not count as blur. */
const isClearer = (frame: Shot, other: Shot) =>
  frame.people.subjects.length > 0 && other.people.subjects.length > 0
    ? computeClarity(frame) - computeClarity(other) > MIN_CLARITY_GAIN
    : frame.scene.opinionScore > other.scene.opinionScore;

/** For a blurred or dark `shot`, the most similar frame that shows the same view more clearly. */
export const findClearerFrame = (shot: Shot, set: Shot[]): Shot | undefined =>
  maxBy(
    set.filter((frame) => isClearer(frame, shot) && isSameFrame(frame, shot)),
    (frame) => alignPhotos(frame, shot).fineCorrelation,
  );

/**
 * Blur and darkness hide a flaw from the models without removing it. Returns the findings of `clearerFrame`
 * whose regions are unchanged in `shot`, or those of `shot` itself where they have more points.
 */
export function inheritFindings(check: Check, shot: Shot, clearerFrame: Shot, set: Shot[]): Finding[] {
  const findings = check(shot, set);
  const inherited = check(clearerFrame, set).filter(
    ({ box }) => !box || isSameRegion(clearerFrame, shot, box),
  );
  return sumPoints(inherited) > sumPoints(findings) ? inherited : findings;
}
