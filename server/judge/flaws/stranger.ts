import { area, centre, contains, shareInside, type Box } from '../../geometry';
import { ramp } from '../../numbers';
import type { Figure } from '../../vision/bodies';
import type { Face } from '../../vision/faces';
import { isCompanion, isInsideGroup } from '../bodies/companions';
import {
  EVIDENCE_THRESHOLD,
  isConfirmed,
  selectStrongest,
  type Detection,
  type Range,
} from '../bodies/detection';
import { listRetakes } from '../bodies/retakes';
import { DISPLAY_KINDS } from '../people/depictions';
import { listNonSubjectFaces } from '../bodies/subjects';
import type { Check, Shot } from '../shot';

/** A stranger costs the base points, plus up to `SIZE_POINTS` across `PROMINENT_SIZE`. */
const BASE_POINTS = 26;
const SIZE_POINTS = 16;

// Sizes are the square root of the fraction of the photo that a box covers.
const PROMINENT_SIZE: Range = [0.1, 0.5];
/** Below these, a person is part of the scenery: about 70 px tall, or a 15 px face, in a 768 px photo. */
const BODY_SIZE: Range = [0.08, 0.13];
const FACE_SIZE: Range = [0.015, 0.03];
/** The face detector's false positives on machinery and foliage score below this range. */
const FACE_CONFIDENCE: Range = [0.55, 0.75];
/** The sum of the object detector's and the pose model's confidence. Coats and shadows convince only the first. */
const BODY_CONFIDENCE: Range = [0.52, 0.72];
/** `Figure.crispness`. A person who is defocused beyond this does not draw attention. */
const BODY_SHARPNESS: Range = [0.38, 0.55];

const MIN_FRACTION_IN_DISPLAY = 0.8;

const computeRelativeSize = (box: Box, shot: Shot) => Math.sqrt(area(box) / area(shot));

/** Whether the figure is on a display, hangs above the subjects' heads, or has a poster's or a statue's face. */
function isDepiction({ box }: Figure, shot: Shot): boolean {
  const { people, scene } = shot;
  return (
    people.subjects.every(({ face }) => box.y + box.height < face.box.y - face.box.height) ||
    listNonSubjectFaces(shot).some(
      (face) => !people.bystanders.includes(face) && contains(box, centre(face.box)),
    ) ||
    scene.objects.some(
      (object) =>
        DISPLAY_KINDS.includes(object.kind) && shareInside(box, object.box) > MIN_FRACTION_IN_DISPLAY,
    )
  );
}

const detectByFace = ({ box, confidence }: Face, shot: Shot): Detection => ({
  box,
  evidence: Math.min(
    ramp(computeRelativeSize(box, shot), ...FACE_SIZE),
    ramp(confidence, ...FACE_CONFIDENCE),
  ),
});

const detectByBody = ({ box, confidence, skeleton, crispness }: Figure, shot: Shot): Detection => ({
  box,
  evidence: Math.min(
    ramp(confidence + (skeleton?.confidence ?? 0), ...BODY_CONFIDENCE),
    ramp(computeRelativeSize(box, shot), ...BODY_SIZE),
    ramp(crispness, ...BODY_SHARPNESS),
  ),
});

/** One detection per person: the body where one was detected, otherwise the face. */
function detectStrangers(shot: Shot, retakes: Shot[]): Detection[] {
  if (shot.people.subjects.length === 0) return [];
  const faces = shot.people.bystanders
    .filter(({ box }) => !isInsideGroup(box, shot))
    .map((face) => detectByFace(face, shot));
  const bodies = shot.bodies.figures.flatMap((figure) => {
    const face = faces.find(({ box }) => contains(figure.box, centre(box)));
    if (!face && (isDepiction(figure, shot) || isCompanion(figure, shot, retakes))) return [];
    return { box: figure.box, evidence: Math.max(detectByBody(figure, shot).evidence, face?.evidence ?? 0) };
  });
  return [...bodies, ...faces.filter((face) => !bodies.some(({ box }) => contains(box, centre(face.box))))];
}

export const checkStrangers: Check = (shot, set) => {
  const retakes = listRetakes(shot, set);
  const detections = detectStrangers(shot, retakes);
  const evidence = selectStrongest(detections)?.evidence;
  if (!evidence) return [];
  const retakeEvidence = retakes.map(
    (frame) => selectStrongest(detectStrangers(frame, retakes))?.evidence ?? 0,
  );
  if (!isConfirmed(evidence, retakeEvidence)) return [];

  const strangers = detections.filter(
    (detection) => detection.evidence >= Math.min(evidence, EVIDENCE_THRESHOLD),
  );
  const maxSize = Math.max(...strangers.map(({ box }) => computeRelativeSize(box, shot)));
  const points = BASE_POINTS + SIZE_POINTS * ramp(maxSize, ...PROMINENT_SIZE);
  return strangers.map(({ box }) => ({ cause: 'stranger', points: points / strangers.length, box }));
};
