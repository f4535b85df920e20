import { area, centre, contains, shareInside, type Box } from '../../geometry';
import type { Face } from '../../vision/faces';
import { findPersonBox } from '../../vision/faces/personBox';
import type { ObjectKind } from '../../vision/scene';
import type { HintedPhoto, Observation, Track } from './types';

const DISPLAY_KINDS: ObjectKind[] = ['tv', 'laptop', 'book', 'cell phone'];
/** A person in front of a display extends beyond it; one shown on it has at least this fraction inside. */
const MIN_FRACTION_IN_DISPLAY = 0.9;
/** Fists and ears that pass the mesh score below this with the detector. */
const MIN_CONFIDENCE = 0.5;
/** Skin is redder than grey by more than this log ratio. Stone, verdigris and monochrome prints are not. */
const MIN_SKIN_REDNESS = 0.04;
/** Under blue or green light, skin is still redder than the rest of the photo by this much. */
const MIN_RELATIVE_REDNESS = 0.015;
/** Below this `scene.colour.variety` the photo is monochrome, and colour says nothing about a face. */
const MIN_COLOUR_VARIETY = 0.1;
/** In face widths of a real person: a picture on the wall ends at least this far above the end of their body. */
const MIN_ELEVATION = 1.5;
/** In face widths: a head-and-shoulders picture is shorter than this, and a standing or seated person taller. */
const MAX_BUST_HEIGHT = 3.5;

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
  return (
    photo.scene.colour.variety >= MIN_COLOUR_VARIETY &&
    skinRedness < MIN_SKIN_REDNESS &&
    skinColour[0] - skinColour[1] < MIN_RELATIVE_REDNESS
  );
}

/** Whether the body ends in mid-air beside a real person, with nothing in front of it that could hide the rest. */
function isOnWall({ face, photo }: Observation): boolean {
  const bodyBox = findBodyBox(face, photo) ?? face.box;
  const pointBelow = { x: centre(face.box).x, y: getBottom(bodyBox) + face.box.width };
  if (pointBelow.y >= photo.height || photo.scene.objects.some(({ box }) => contains(box, pointBelow)))
    return false;

  const isBust = bodyBox.height < MAX_BUST_HEIGHT * face.box.width;
  return photo.faces.some((other) => {
    const otherBodyBox = findBodyBox(other, photo);
    if (other === face || !otherBodyBox) return false;
    const maxBottom = isBust
      ? getBottom(otherBodyBox) - MIN_ELEVATION * other.box.width
      : other.box.y - other.box.height;
    return getBottom(bodyBox) < maxBottom;
  });
}

const isDepiction = (observation: Observation) =>
  isOnDisplay(observation) || lacksSkinColour(observation) || isOnWall(observation);

/** False for a poster, a screen, a statue or a false detection, by the majority of the track's frames. */
export const isRealPerson = (track: Track): boolean =>
  track.some(({ face }) => face.confidence >= MIN_CONFIDENCE) &&
  track.filter(isDepiction).length <= track.length / 2;
