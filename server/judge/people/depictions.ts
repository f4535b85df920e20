import { area, centre, contains, shareInside, type Box } from '../../geometry';
import type { Face } from '../../vision/faces';
import { findPersonBox } from '../../vision/faces/personBox';
import type { ObjectKind } from '../../vision/scene';
import type { HintedPhoto, Observation, Track } from './types';

export const DISPLAY_KINDS: ObjectKind[] = ['tv', 'laptop', 'book', 'cell phone'];
/** A person in front of a display extends beyond it; one shown on it has at least this fraction inside. */
const MIN_FRACTION_IN_DISPLAY = 0.9;
/** Fists, ears and foliage that pass as faces score below both: with the detector, and with the mesh. */
const MIN_CONFIDENCE = 0.57;
const MIN_PRESENCE_LOGIT = 12;
/** Skin in white light has a `skinRedness` above this. Stone and monochrome prints are within a third of it of 0. */
const MIN_SKIN_REDNESS = 0.18;
/** Below this `scene.colour.variety` the photo is monochrome or sepia, and colour says nothing about a face. */
const MIN_COLOUR_VARIETY = 0.15;
/** Skin that blue light has turned grey is still redder than the rest of the photo by this much. */
const MIN_RELATIVE_REDNESS = 0.015;
/** Skin with highlights above this luma has clipped in the red channel, and looks grey. */
const OVEREXPOSED_LUMA = 225;
/** A lone grey face wider than this fraction of the photo is more often a badly lit portrait than a statue. */
const MAX_STATUE_FACE_FRACTION = 0.2;
/** In face widths of a real person: a picture on the wall ends at least this far above the end of their body. */
const MIN_ELEVATION = 1.5;
/** In face widths: a head-and-shoulders picture is shorter than this, and a standing or seated person taller. */
const MAX_BUST_HEIGHT = 3.5;

/** A full-length picture is told from a person on a balcony only if its face is smaller than this ratio. */
const MAX_PICTURE_FACE_RATIO = 0.75;
/** What can hide the lower part of a person. */
const OCCLUDER_KINDS: ObjectKind[] = [
  'person',
  'dining table',
  'couch',
  'chair',
  'bench',
  'bed',
  'car',
  'boat',
  'horse',
  'dog',
];

const getBottom = (box: Box) => box.y + box.height;

function findBodyBox(face: Face, { scene }: HintedPhoto): Box | undefined {
  return findPersonBox(
    face.box,
    scene.objects.filter(({ kind }) => kind === 'person').map(({ box }) => box),
  );
}

function isOnDisplay({ face, photo }: Observation): boolean {
  const bodyBox = findBodyBox(face, photo) ?? face.box;
  // The detector also reports a display for a whole photo that has a border.
  return photo.scene.objects.some(
    ({ kind, box }) =>
      DISPLAY_KINDS.includes(kind) &&
      area(box) < area(photo) / 2 &&
      shareInside(bodyBox, box) >= MIN_FRACTION_IN_DISPLAY,
  );
}

function lacksSkinColour({ face, photo }: Observation): boolean {
  const { skinRedness, skinColour } = face.appearance;
  const [relativeRed, relativeGreen] = skinColour;
  const isGrey =
    Math.abs(skinRedness) < MIN_SKIN_REDNESS / 3 && relativeRed - relativeGreen < MIN_RELATIVE_REDNESS;
  if (!isGrey || face.light.highlightLuma >= OVEREXPOSED_LUMA) return false;
  if (photo.faces.some(({ appearance }) => appearance.skinRedness >= MIN_SKIN_REDNESS)) return true;
  return (
    photo.scene.colour.variety >= MIN_COLOUR_VARIETY &&
    face.box.width < MAX_STATUE_FACE_FRACTION * photo.width
  );
}

/** Whether the body ends in mid-air beside a real person, with nothing in front of it that could hide the rest. */
function isOnWall({ face, photo }: Observation): boolean {
  const bodyBox = findBodyBox(face, photo);
  // The object detector misses some real people, so a face without a body is no evidence.
  if (!bodyBox) return false;
  const pointBelow = { x: centre(face.box).x, y: getBottom(bodyBox) + face.box.width };
  const isOccluded = photo.scene.objects.some(
    ({ kind, box }) => OCCLUDER_KINDS.includes(kind) && contains(box, pointBelow),
  );
  if (isOccluded || pointBelow.y >= photo.height) return false;

  const isBust = bodyBox.height < MAX_BUST_HEIGHT * face.box.width;
  return photo.faces.some((other) => {
    const otherBodyBox = findBodyBox(other, photo);
    if (other === face || !otherBodyBox) return false;
    if (isBust) return getBottom(bodyBox) < getBottom(otherBodyBox) - MIN_ELEVATION * other.box.width;
    return getBottom(bodyBox) < otherBodyBox.y && face.box.width < MAX_PICTURE_FACE_RATIO * other.box.width;
  });
}

const isDepiction = (observation: Observation) =>
  isOnDisplay(observation) || lacksSkinColour(observation) || isOnWall(observation);

const isConfident = ({ face }: Observation) =>
  face.confidence >= MIN_CONFIDENCE || face.presenceLogit >= MIN_PRESENCE_LOGIT;

/** False for a false detection, and for a poster, a screen or a statue in most of the track's frames. */
export function isRealPerson(track: Track): boolean {
  const isRecurring = track.some(({ photo }) => photo.hash !== track[0].photo.hash);
  return (isRecurring || track.some(isConfident)) && track.filter(isDepiction).length <= track.length / 2;
}
