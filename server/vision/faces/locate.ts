import { centre, contains } from '../../geometry';
import type { Image } from '../image';
import type { DetectedObject, ObjectKind } from '../scene';
import { computeEyeOpening } from './eyes';
import type { Sighting } from './finder';
import { faceCentre, locateHead, type Head } from './head';
import { averageLandmarks } from './landmarks';
import { fitMesh, type Mesh } from './mesh';
import { HIGH_CONFIDENCE, searchForFaces } from './search';

/** Each face costs about 10 ms. This covers a school class, and bounds the cost of a stadium. */
export const MAX_FACE_COUNT = 40;
/** Leaves room for the false detections of a crowd, which the mesh rejects. */
const MAX_DETECTION_COUNT = 55;
/** The mesh's crop, in detector boxes. Small eyelids measure best a little inside MediaPipe's 1.5. */
const FIRST_CROP_SCALE = 1.4;
/** The same crop for the second pass, in eye spans. */
const SECOND_CROP_SCALE = 3.3;
/** Up to this many faces, each gets a second pass. With more, only those with an ambiguous eye opening. */
const MAX_FULLY_REFINED_COUNT = 2;
const AMBIGUOUS_OPENING = { min: 0.07, max: 0.16 };

/**
 * A detection is a face if the mesh's presence logit plus a prior from these terms is positive. They separate the
 * faces of 400 everyday photos from the fists, dogs and plates that the detector also reports.
 */
const PRIOR_LOGITS = { perConfidence: 40, onPerson: 4, elsewhere: -15 };
/** Detections with a lower prior are almost never faces, so the mesh does not run on them. */
const MIN_PRIOR_LOGIT = -21;
/** From this total, a rejected crop is retried mirrored: a profile often fits from one side only. */
const MIN_RETRY_LOGIT = -8;

const ANIMAL_KINDS: ObjectKind[] = ['cat', 'dog', 'bear', 'teddy bear'];
/** The object detector gives close-ups of people an animal class with up to this confidence. */
const MIN_ANIMAL_CONFIDENCE = 0.45;

export interface LocatedFace {
  head: Head;
  confidence: number;
  presenceLogit: number;
}

function computePriorLogit({ box, confidence }: Sighting, objects: DetectedObject[]): number {
  const containingObjects = objects.filter((object) => contains(object.box, centre(box)));
  const person = containingObjects.find(({ kind }) => kind === 'person');
  const animal = containingObjects.find(({ kind }) => ANIMAL_KINDS.includes(kind));
  const logit = PRIOR_LOGITS.perConfidence * (confidence - HIGH_CONFIDENCE);
  const isOnPerson =
    person && (animal?.confidence ?? 0) <= Math.max(person.confidence, MIN_ANIMAL_CONFIDENCE);
  return logit + (isOnPerson ? PRIOR_LOGITS.onPerson : PRIOR_LOGITS.elsewhere);
}

/** Averages `mesh` with a second pass, which is mirrored so that the errors of the two differ. */
async function refineMesh(image: Image, mesh: Mesh): Promise<Mesh> {
  const head = locateHead(mesh.landmarks);
  const side = head.span * SECOND_CROP_SCALE;
  const window = { centre: faceCentre(head), width: side, height: side, angle: head.angle, mirrored: true };
  const mirroredMesh = await fitMesh(image, window);
  if (mirroredMesh.presence < 0) return mesh;
  return {
    presence: (mesh.presence + mirroredMesh.presence) / 2,
    landmarks: averageLandmarks(mesh.landmarks, mirroredMesh.landmarks),
  };
}

async function fitDetection(
  image: Image,
  { box, angle }: Sighting,
  priorLogit: number,
  alwaysRefine: boolean,
): Promise<Mesh> {
  const side = box.width * FIRST_CROP_SCALE;
  const window = { centre: centre(box), width: side, height: side };
  const mesh = await fitMesh(image, { ...window, angle });
  if (mesh.presence + priorLogit < MIN_RETRY_LOGIT) return mesh;
  if (mesh.presence < 0) {
    const mirroredMesh = await fitMesh(image, { ...window, mirrored: true });
    return mirroredMesh.presence > mesh.presence ? mirroredMesh : mesh;
  }
  const opening = computeEyeOpening(locateHead(mesh.landmarks));
  const isAmbiguous = opening >= AMBIGUOUS_OPENING.min && opening <= AMBIGUOUS_OPENING.max;
  return alwaysRefine || isAmbiguous ? refineMesh(image, mesh) : mesh;
}

/** Detects faces and confirms each with the mesh. Beyond `MAX_FACE_COUNT`, the smallest are dropped. */
export async function locateFaces(image: Image, objects: DetectedObject[]): Promise<LocatedFace[]> {
  const personBoxes = objects.filter(({ kind }) => kind === 'person').map(({ box }) => box);
  const detections = (await searchForFaces(image, personBoxes))
    .filter((detection) => computePriorLogit(detection, objects) > MIN_PRIOR_LOGIT)
    .sort((a, b) => b.box.width - a.box.width)
    .slice(0, MAX_DETECTION_COUNT);
  const confidentCount = detections.filter(({ confidence }) => confidence >= HIGH_CONFIDENCE).length;

  const faces: LocatedFace[] = [];
  for (const detection of detections) {
    if (faces.length === MAX_FACE_COUNT) break;
    const priorLogit = computePriorLogit(detection, objects);
    const mesh = await fitDetection(image, detection, priorLogit, confidentCount <= MAX_FULLY_REFINED_COUNT);
    if (mesh.presence + priorLogit > 0) {
      faces.push({
        head: locateHead(mesh.landmarks),
        confidence: detection.confidence,
        presenceLogit: mesh.presence,
      });
    }
  }
  return faces;
}
