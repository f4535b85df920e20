import { centre, type Box } from '../../geometry';
import { ramp } from '../../numbers';
import type { Protrusion, Skeleton } from '../../vision/bodies';
import type { DetectedObject, ObjectKind } from '../../vision/scene';
import { areVisible } from '../bodies/anatomy';
import { createBodyCheck, selectStrongest, type Detection, type Range } from '../bodies/detection';
import { isSameHead, listBodySubjects } from '../bodies/subjects';

const POINTS = 32;

/** `Protrusion.strength`. Window bars and picture frames in ordinary rooms stay below the midpoints. */
const STRENGTH: Record<Protrusion['kind'], Range> = {
  shortPole: [18, 38],
  tallPole: [36, 60],
  plant: [0.15, 0.45],
};
/** Something always lines up with a row of heads, so the strength is divided by the heads in excess of one. */
const computeGroupDivisor = (subjectCount: number) => Math.max(1, subjectCount - 1);

const UPRIGHT_OBJECTS: ObjectKind[] = ['potted plant', 'vase', 'traffic light', 'stop sign', 'parking meter'];
/** About two in three detections are correct at 0.3, and nearly all at 0.5. */
const OBJECT_CONFIDENCE: Range = [0.3, 0.5];
// In face widths. The object must be centred on the head, start behind the hair and end well above it.
const OBJECT_OFFSET: Range = [0.5, 0.25];
const OBJECT_WIDTH: Range = [3, 2];
const OBJECT_TOP_ABOVE_BROWS: Range = [0.9, 1.3];
const OBJECT_BASE_ABOVE_BROWS: Range = [0.7, 0.4];

function rateObject({ box, confidence }: DetectedObject, head: Box): Detection {
  const evidence = Math.min(
    ramp(confidence, ...OBJECT_CONFIDENCE),
    ramp(Math.abs(centre(box).x - centre(head).x) / head.width, ...OBJECT_OFFSET),
    ramp(box.width / head.width, ...OBJECT_WIDTH),
    ramp((head.y - box.y) / head.height, ...OBJECT_TOP_ABOVE_BROWS),
    ramp((head.y - box.y - box.height) / head.height, ...OBJECT_BASE_ABOVE_BROWS),
  );
  return { evidence, box };
}

/** A raised arm has the shape of a pole. */
const hasWristAbove = ({ sides }: Skeleton, head: Box) =>
  sides.some(
    ({ wrist }) =>
      areVisible(wrist) && wrist.y < head.y && Math.abs(wrist.x - centre(head).x) < 1.5 * head.width,
  );

export const checkObjectFromHead = createBodyCheck('object_from_head', POINTS, ({ head }, shot) => {
  if (shot.bodies.skeletons.some((skeleton) => hasWristAbove(skeleton, head))) return undefined;
  const divisor = computeGroupDivisor(listBodySubjects(shot).length);
  return selectStrongest([
    ...shot.bodies.protrusions
      .filter((protrusion) => isSameHead(protrusion.head, head))
      .map(({ kind, box, strength }) => ({ box, evidence: ramp(strength / divisor, ...STRENGTH[kind]) })),
    ...shot.scene.objects
      .filter(({ kind }) => UPRIGHT_OBJECTS.includes(kind))
      .map((object) => rateObject(object, head)),
  ]);
});
