import { centre, contains } from '../../geometry';
import type { Image } from '../image';
import type { DetectedObject, ObjectKind } from '../scene';
import { eyeOpening } from './eyes';
import type { Sighting } from './finder';
import { faceCentre, locateHead, type Head } from './head';
import { averageLandmarks } from './landmarks';
import { fitMesh, type Mesh } from './mesh';
import { searchForFaces } from './search';

/** Each face costs about 12 ms. This serves a school class, and bounds the time that a stadium takes. */
const MAX_FACES = 40;
/** The mesh's window, in the finder's boxes and in eye spans. Small lids read best a little inside MediaPipe's 1.5. */
const FIRST_WINDOW = 1.4;
const SECOND_WINDOW = 3.3;
/** With this few faces, each gets a second look. With more, only those whose eyes measure in the doubtful band. */
const FEW_FACES = 2;
const DOUBTFUL_OPENING = { from: 0.07, to: 0.16 };

/**
 * Evidence for a face is the mesh's log odds plus these terms, and must be positive. They part the faces of
 * 400 everyday photos from the fists, dogs and dinner plates that the finder also reports.
 */
const EVEN_CONFIDENCE = 0.7;
const ODDS_PER_CONFIDENCE = 40;
const ODDS_ON_PERSON = 4;
const ODDS_ON_NOTHING = -14;
const ODDS_ON_ANIMAL = -26;
/** Sightings that start below this are hardly ever faces, and are not worth the mesh's time. */
const HOPELESS_ODDS = -21;
/** A profile often fails from one side and fits from the other. */
const WORTH_A_RETRY = -8;

const ANIMALS: ObjectKind[] = ['cat', 'dog', 'bear', 'teddy bear'];

export interface LocatedFace {
  head: Head;
  confidence: number;
  presence: number;
}

function priorOdds({ box, confidence }: Sighting, objects: DetectedObject[]): number {
  const bearer = objects.find(
    (one) => (one.kind === 'person' || ANIMALS.includes(one.kind)) && contains(one.box, centre(box)),
  );
  const odds = ODDS_PER_CONFIDENCE * (confidence - EVEN_CONFIDENCE);
  if (!bearer) return odds + ODDS_ON_NOTHING;
  return odds + (bearer.kind === 'person' ? ODDS_ON_PERSON : ODDS_ON_ANIMAL);
}

/** The second look is mirrored, so that its errors differ from the first's and average out. */
async function lookAt(image: Image, { box, angle }: Sighting, prior: number, always: boolean): Promise<Mesh> {
  const side = box.width * FIRST_WINDOW;
  const window = { centre: centre(box), width: side, height: side };
  const first = await fitMesh(image, { ...window, angle });
  if (first.presence + prior < WORTH_A_RETRY) return first;
  if (first.presence < 0) {
    const retry = await fitMesh(image, { ...window, mirrored: true });
    return retry.presence > first.presence ? retry : first;
  }

  const head = locateHead(first.landmarks);
  const opening = eyeOpening(head);
  if (!always && (opening < DOUBTFUL_OPENING.from || opening > DOUBTFUL_OPENING.to)) return first;
  const width = head.span * SECOND_WINDOW;
  const second = await fitMesh(image, {
    centre: faceCentre(head),
    width,
    height: width,
    angle: head.angle,
    mirrored: true,
  });
  if (second.presence < 0) return first;
  return {
    presence: (first.presence + second.presence) / 2,
    landmarks: averageLandmarks(first.landmarks, second.landmarks),
  };
}

export async function locateFaces(image: Image, objects: DetectedObject[]): Promise<LocatedFace[]> {
  const people = objects.filter(({ kind }) => kind === 'person').map(({ box }) => box);
  const sightings = (await searchForFaces(image, people))
    .filter((one) => priorOdds(one, objects) > HOPELESS_ODDS)
    .sort((a, b) => b.box.width - a.box.width)
    .slice(0, MAX_FACES);
  const few = sightings.filter(({ confidence }) => confidence >= EVEN_CONFIDENCE).length <= FEW_FACES;

  const located: LocatedFace[] = [];
  for (const sighting of sightings) {
    const prior = priorOdds(sighting, objects);
    const { presence, landmarks } = await lookAt(image, sighting, prior, few);
    if (presence + prior > 0)
      located.push({ head: locateHead(landmarks), confidence: sighting.confidence, presence });
  }
  return located;
}
