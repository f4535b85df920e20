import { area, boundsOf, centre, contains, corners, overlap, shareInside, type Box } from '../../geometry';
import { median, ramp } from '../../numbers';
import type { Figure } from '../../vision/bodies';
import type { Face } from '../../vision/faces';
import type { ObjectKind } from '../../vision/scene';
import { FLAGGED, steadied, takesOf, type Sign } from '../bodies/steady';
import { showsPeople, type Check, type Shot } from '../shot';

const SHOW_PICTURES: ObjectKind[] = ['tv', 'laptop', 'book', 'cell phone'];
/** A companion's head or height is at least this share of the subjects', and they stand within this many faces. */
const PEER_SHARE = 0.65;
const PEER_GAP = 2.5;

const peopleIn = ({ scene }: Shot) =>
  scene.objects.filter(({ kind }) => kind === 'person').map(({ box }) => box);

const bodyOf = (face: Face, shot: Shot): Box =>
  peopleIn(shot).find((box) => contains(box, centre(face.box))) ?? face.box;

/** On a screen, or with a face that is known to be a poster's or a statue's. */
function isPicture({ box }: Figure, { faces, cast, scene }: Shot): boolean {
  const living = [...cast.bystanders, ...cast.subjects.map(({ face }) => face)];
  return (
    faces.some((face) => !living.includes(face) && contains(box, centre(face.box))) ||
    scene.objects.some((thing) => SHOW_PICTURES.includes(thing.kind) && shareInside(box, thing.box) > 0.8)
  );
}

/** One of the group with their face hidden: as large as the others, and beside them. */
function standsWithSubjects({ box, skeleton }: Figure, shot: Shot): boolean {
  const faceWidth = median(shot.cast.subjects.map(({ face }) => face.box.width));
  const bodies = shot.cast.subjects.map(({ face }) => bodyOf(face, shot));
  const group = boundsOf(bodies.flatMap(corners));
  const gap = Math.max(group.x - box.x - box.width, box.x - group.x - group.width);
  const size = Math.max(
    box.height / median(bodies.map(({ height }) => height)),
    (skeleton?.head.width ?? 0) / faceWidth,
  );
  return size >= PEER_SHARE && gap <= PEER_GAP * faceWidth;
}

/** Whoever is a subject in another take belongs, and whoever is gone from all the others was passing. */
function belongs(figure: Figure, shot: Shot, others: Shot[]): boolean {
  const isThere = (box: Box) => overlap(box, figure.box) > 0.3;
  const isMissingSubject = others.some((take) =>
    take.cast.subjects.some(
      ({ person, face }) => shot.cast.missing.includes(person) && isThere(bodyOf(face, take)),
    ),
  );
  const isPassing =
    others.length > 0 &&
    shot.cast.missing.length === 0 &&
    !others.some((take) => peopleIn(take).some(isThere));
  return isMissingSubject || (standsWithSubjects(figure, shot) && !isPassing);
}

function signsIn(shot: Shot, takes: Shot[]): Sign[] {
  if (shot.cast.subjects.length === 0) return [];
  const others = takes.filter((take) => take !== shot);
  const figures = shot.bodies.figures.filter((figure) => !isPicture(figure, shot));
  // Under a fiftieth of the photo's side, or melted by the lens, a face draws no eye.
  const byFace = shot.cast.bystanders.map(({ box }) => ({
    evidence: ramp(box.width / Math.sqrt(area(shot)), 0.015, 0.03),
    box: figures.find((figure) => contains(figure.box, centre(box)))?.box ?? box,
  }));
  const byBody = figures
    .filter((figure) => !byFace.some(({ box }) => box === figure.box) && !belongs(figure, shot, others))
    .map(({ box, confidence, skeleton, crispness }) => ({
      box,
      evidence: Math.min(
        ramp(confidence + (skeleton?.confidence ?? 0) / 2, 0.48, 0.62),
        ramp(Math.sqrt(area(box) / area(shot)), 0.06, 0.11),
        ramp(crispness, 0.2, 0.35),
      ),
    }));
  return [...byFace, ...byBody];
}

const strongest = (signs: Sign[]) => Math.max(0, ...signs.map(({ evidence }) => evidence));

export const stranger: Check = (shot, set) => {
  if (!showsPeople(shot)) return [];
  const takes = takesOf(shot, set);
  const signs = signsIn(shot, takes);
  const own = strongest(signs);
  if (
    own === 0 ||
    steadied(
      own,
      takes.map((take) => strongest(signsIn(take, takes))),
    ) < FLAGGED
  )
    return [];

  const strangers = signs.filter(({ evidence }) => evidence >= Math.min(own, FLAGGED));
  const largest = Math.max(...strangers.map(({ box }) => area(box)));
  const points = 24 + 22 * ramp(Math.sqrt(largest / area(shot)), 0.1, 0.5);
  return strangers.map(({ box }) => ({ cause: 'stranger', points: points / strangers.length, box }));
};
