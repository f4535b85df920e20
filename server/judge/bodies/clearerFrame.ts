import type { Box } from '../../geometry';
import { clamp, dot, maxBy, mean } from '../../numbers';
import { getGridSide } from '../../vision/scene/squareGrid';
import { alignPhotos } from '../scene/alignment';
import { isSameFrame } from '../scene/sameScene';
import { warpGrid } from '../scene/transform';
import { sumPoints, type Check, type Finding, type Shot } from '../shot';

/** Face clarity differs by more than this only when one frame is blurred or dark. */
const MIN_CLARITY_GAIN = 0.1;
/** A blurred or darkened copy correlates with its source above this, and a region whose content changed below it. */
const MIN_CORRELATION = 0.75;

/** From 0 for blurred, dark faces to 2 for sharp, well-lit ones. */
const computeClarity = ({ people }: Shot) =>
  mean(people.subjects.map(({ face }) => face.sharpness + 1 - face.light.underlit));

/** The correlation of the aligned fingerprints inside `box` of `frame`. Blur and exposure barely affect it. */
function correlateBox(frame: Shot, other: Shot, box: Box): number {
  const grid = frame.scene.fingerprint.fine;
  const otherGrid = warpGrid(other.scene.fingerprint.fine, alignPhotos(frame, other));
  const side = getGridSide(grid);
  const toCell = (fraction: number) => clamp(Math.floor(fraction * side), 0, side - 1);
  const values: number[] = [];
  const otherValues: number[] = [];
  for (let row = toCell(box.y / frame.height); row <= toCell((box.y + box.height) / frame.height); row++) {
    for (
      let column = toCell(box.x / frame.width);
      column <= toCell((box.x + box.width) / frame.width);
      column++
    ) {
      values.push(grid[row * side + column]);
      // Cells outside `other` are NaN.
      otherValues.push(otherGrid[row * side + column] || 0);
    }
  }
  const norm = Math.sqrt(dot(values, values) * dot(otherValues, otherValues));
  return norm && dot(values, otherValues) / norm;
}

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
    ({ box }) => !box || correlateBox(clearerFrame, shot, box) >= MIN_CORRELATION,
  );
  return sumPoints(inherited) > sumPoints(findings) ? inherited : findings;
}
