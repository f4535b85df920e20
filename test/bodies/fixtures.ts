import { boundsOf, boxAround, type Box } from '../../server/geometry';
import type { Check, Shot } from '../../server/judge/shot';
import type { BodyMeasurements, Figure, Skeleton } from '../../server/vision/bodies';
import type { Face } from '../../server/vision/faces';
import type { DetectedObject } from '../../server/vision/scene';
import { createFace, createPhoto } from '../people/fixtures';
import { orientPose, POSES, type Offset, type Pose } from './poses';

export const FACE_WIDTH = 40;
const SUBJECT_SPACING = 3;

/** The pixel position of `offset` from the face of the subject at `subjectIndex`. */
export const toPoint = ([x, y]: Offset, subjectIndex = 0) => ({
  x: 200 + (x + SUBJECT_SPACING * subjectIndex) * FACE_WIDTH,
  y: 150 + y * FACE_WIDTH,
});

function createSkeleton(pose: Pose, subjectIndex: number, frameHeight: number): Skeleton {
  const createJoint = (offset: Offset) => {
    const point = toPoint(offset, subjectIndex);
    return { ...point, confidence: point.y <= frameHeight ? 0.7 : 0.05 };
  };
  const sides = orientPose(pose).map((side, index) => {
    const direction = index === 0 ? 1 : -1;
    const offsets = { ...side, eye: [0.2 * direction, -0.2], ear: [0.5 * direction, 0] };
    return Object.fromEntries(
      Object.entries(offsets).map(([name, offset]) => [name, createJoint(offset as Offset)]),
    );
  });
  const nose = createJoint([0, 0]);
  return {
    confidence: 0.7,
    head: boxAround(nose, FACE_WIDTH),
    box: boundsOf(sides.flatMap(Object.values)),
    nose,
    sides,
  } as Skeleton;
}

interface ShotOptions {
  /** One for each subject, from left to right. */
  poses?: Pose[];
  /** Where the frame cuts the subjects, in face widths below their faces. By default they are fully visible. */
  cropOffset?: number;
  bodies?: Partial<BodyMeasurements>;
  objects?: DetectedObject[];
  bystanders?: Face[];
  posterFaces?: Face[];
  sharpness?: number;
  sceneIndex?: number;
}

/** A judged photo with the fields that the pose and background checks read. */
export function createShot({
  poses = [POSES.relaxed],
  cropOffset,
  bodies,
  objects,
  bystanders = [],
  posterFaces = [],
  sharpness,
  sceneIndex,
}: ShotOptions = {}): Shot {
  const height = cropOffset === undefined ? 576 : toPoint([0, cropOffset]).y;
  const subjects = poses.map((_, index) => {
    const face = createFace({ identity: index, ...toPoint([0, 0], index), width: FACE_WIDTH, sharpness });
    const points = { ...face.points, nose: toPoint([0, 0], index), mouth: toPoint([0, 0.25], index) };
    return { person: index + 1, face: { ...face, points } };
  });
  return {
    ...createPhoto([...subjects.map(({ face }) => face), ...bystanders, ...posterFaces], {
      objects,
      sceneIndex,
    }),
    height,
    contentType: poses.length > 1 ? 'group' : 'single',
    people: { subjects, bystanders, missing: [] },
    bodies: {
      skeletons: poses.map((pose, index) => createSkeleton(pose, index, height)),
      exits:
        cropOffset === undefined
          ? []
          : poses.flatMap((_, index) => [-0.55, 0.55, 1.25].map((x) => toPoint([x, cropOffset], index))),
      hands: [],
      protrusions: [],
      figures: [],
      backdrop: null,
      ...bodies,
    },
  } as unknown as Shot;
}

/** A sharp person without a detected face, on whom the object detector and the pose model agree. */
export const createFigure = (box: Box, headWidth: number): Figure => ({
  box,
  confidence: 0.6,
  crispness: 0.8,
  skeleton: { confidence: 0.5, head: boxAround(box, headWidth) } as Skeleton,
});

/** The causes that `check` finds in `shot`, which is judged together with `otherShots`. */
export const listCauses = (check: Check, shot: Shot, otherShots: Shot[] = []) =>
  check(shot, [shot, ...otherShots]).map(({ cause }) => cause);
