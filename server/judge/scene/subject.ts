import { area, boundsOf, corners, frameOf, intersection, padded, type Box } from '../../geometry';
import { maxBy } from '../../numbers';
import type { DetectedObject, ObjectKind } from '../../vision/scene';
import { showsPeople, type Shot } from '../shot';
import { alignPhotos } from './alignment';
import { findClearestCopy } from './sameScene';
import { mapBox } from './transform';

/** The detector often mistakes a fluffy pet for a teddy bear. */
// prettier-ignore
export const ANIMAL_KINDS: ObjectKind[] = [
  'cat', 'dog', 'bird', 'horse', 'sheep', 'cow', 'elephant', 'bear', 'zebra', 'giraffe', 'teddy bear',
];
/** Detections that surround or carry an object and are not its subject. */
const SURROUNDING_KINDS: ObjectKind[] = ['person', 'dining table', 'bed', 'couch'];
/** The detector knows few kinds of object, so a smaller detection is often not the real subject. */
const MIN_OBJECT_AREA_FRACTION = 0.15;
/** Below this, a detection is as often wrong as right. */
const MIN_CONFIDENCE = 0.3;
/** The padding that extends a face box over the hair and neck, in face widths. */
const HEAD_PADDING = 0.35;

function isPossibleSubject({ kind, box, confidence }: DetectedObject, shot: Shot): boolean {
  if (confidence < MIN_CONFIDENCE) return false;
  if (showsPeople(shot)) return kind === 'person';
  if (shot.contentType === 'pet') return ANIMAL_KINDS.includes(kind);
  return (
    shot.contentType === 'object' &&
    !SURROUNDING_KINDS.includes(kind) &&
    area(box) >= MIN_OBJECT_AREA_FRACTION * area(shot)
  );
}

/** The detector's box for the main subject. Copies share one box, so that detection noise cannot rank them. */
export function findDetectedSubject(shot: Shot, set: Shot[]): Box | undefined {
  const clearestCopy = findClearestCopy(shot, set);
  const subject = maxBy(
    clearestCopy.scene.objects.filter((detection) => isPossibleSubject(detection, shot)),
    ({ box, confidence }) => confidence * Math.sqrt(area(box)),
  );
  return subject && intersection(mapBox(subject.box, alignPhotos(clearestCopy, shot)), frameOf(shot));
}

/** The subjects' heads, or else the detected subject. Empty for a landscape. */
export function findSubjectBoxes(shot: Shot, set: Shot[]): Box[] {
  if (showsPeople(shot) && shot.people.subjects.length > 0) {
    return shot.people.subjects.map(({ face }) => padded(face.box, HEAD_PADDING * face.box.width));
  }
  const box = findDetectedSubject(shot, set);
  return box ? [box] : [];
}

export function findSubjectBounds(shot: Shot, set: Shot[]): Box | undefined {
  const boxes = findSubjectBoxes(shot, set);
  return boxes.length > 0 ? boundsOf(boxes.flatMap(corners)) : undefined;
}
