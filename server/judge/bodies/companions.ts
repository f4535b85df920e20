import { boundsOf, centre, contains, corners, overlap, padded, type Box } from '../../geometry';
import { median } from '../../numbers';
import type { Figure } from '../../vision/bodies';
import type { Face } from '../../vision/faces';
import type { Shot } from '../shot';

/** Someone at the subjects' distance has at least this fraction of their head width or body height. */
const MIN_SIZE_RATIO = 0.78;
/** In face widths: the largest gap between people who pose together. */
const MAX_GAP = 2.5;
/** From this many subjects, a group stands in rows, and its members' sizes differ. */
const MIN_MULTI_ROW_COUNT = 5;
/** A person box overlaps its position in a handheld retake by more than this. */
const RETAKE_OVERLAP = 0.3;

const listPersonBoxes = ({ scene }: Shot) =>
  scene.objects.filter(({ kind }) => kind === 'person').map(({ box }) => box);

const findBodyBox = (face: Face, shot: Shot): Box =>
  listPersonBoxes(shot).find((box) => contains(box, centre(face.box))) ?? {
    ...face.box,
    height: shot.height - face.box.y,
  };

const computeFaceWidth = ({ people }: Shot) => median(people.subjects.map(({ face }) => face.box.width));

/** Whether the top of `box`, a face or a body, is among the faces of a group that stands in rows. */
export function isInsideGroup(box: Box, shot: Shot): boolean {
  const { subjects } = shot.people;
  const faceRegion = padded(
    boundsOf(subjects.flatMap(({ face }) => corners(face.box))),
    computeFaceWidth(shot),
  );
  return subjects.length >= MIN_MULTI_ROW_COUNT && contains(faceRegion, { x: centre(box).x, y: box.y });
}

function isBesideSubjects({ box, skeleton }: Figure, shot: Shot): boolean {
  const faceWidth = computeFaceWidth(shot);
  const bodyBoxes = shot.people.subjects.map(({ face }) => findBodyBox(face, shot));
  const group = boundsOf(bodyBoxes.flatMap(corners));
  const gap = Math.max(group.x - box.x - box.width, box.x - group.x - group.width);
  // The frame often truncates the subjects' bodies, so the head is the better measure of distance.
  const sizeRatio = skeleton
    ? skeleton.head.width / faceWidth
    : box.height / median(bodyBoxes.map(({ height }) => height));
  return sizeRatio >= MIN_SIZE_RATIO && gap <= MAX_GAP * faceWidth;
}

/** Whether a figure without a detected face is a member of the group. `retakes` includes `shot`. */
export function isCompanion(figure: Figure, shot: Shot, retakes: Shot[]): boolean {
  const otherFrames = retakes.filter((frame) => frame !== shot);
  const isAtFigure = (box: Box) => overlap(box, figure.box) > RETAKE_OVERLAP;
  const isMissingSubject = otherFrames.some((frame) =>
    frame.people.subjects.some(
      ({ person, face }) => shot.people.missing.includes(person) && isAtFigure(findBodyBox(face, frame)),
    ),
  );
  const framesWithoutFigure = otherFrames.filter(
    (frame) =>
      frame.people.subjects.length <= shot.people.subjects.length && !listPersonBoxes(frame).some(isAtFigure),
  );
  const isTransient = framesWithoutFigure.length > otherFrames.length / 2;
  return (
    isMissingSubject || isInsideGroup(figure.box, shot) || (isBesideSubjects(figure, shot) && !isTransient)
  );
}
