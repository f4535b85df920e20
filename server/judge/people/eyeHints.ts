import { EYE_HINT_BELOW, type PhotoHint, type UnitBox } from '@winnow/contract';

import { overlap } from '../../geometry';
import { maxBy, mean, ramp } from '../../numbers';
import type { Face } from '../../vision/faces';
import { computeEyeOpenness } from './eyeOpenness';
import type { HintedPhoto, Observation } from './types';

/** An eye-open probability at or below this is as strong as a hint gets. */
const CERTAIN_PROBABILITY = 0.1;
/** The phone's box for a face is larger than ours, but overlaps it by more than this. */
const MIN_BOX_OVERLAP = 0.2;
/** A hint without a box may be about any face of a group, so it has this fraction of its strength. */
const UNLOCATED_HINT_WEIGHT = 0.6;

const computeStrength = ({ leftEyeOpen, rightEyeOpen }: Pick<PhotoHint, 'leftEyeOpen' | 'rightEyeOpen'>) =>
  mean(
    [leftEyeOpen, rightEyeOpen].map((probability) =>
      ramp(probability ?? 1, EYE_HINT_BELOW, CERTAIN_PROBABILITY),
    ),
  );

function findFaceAt(unitBox: UnitBox, { faces, width, height }: HintedPhoto): Face | undefined {
  const box = {
    x: unitBox.x * width,
    y: unitBox.y * height,
    width: unitBox.width * width,
    height: unitBox.height * height,
  };
  const overlappingFaces = faces.filter((face) => overlap(face.box, box) >= MIN_BOX_OVERLAP);
  return maxBy(overlappingFaces, (face) => overlap(face.box, box));
}

/** How strongly the phone's face check says that this face's eyes are closed, 0–1. */
export function computeHintStrength({ face, photo }: Observation): number {
  const { hint, faces } = photo;
  if (hint.faces?.some(({ box }) => box)) {
    const faceHints = hint.faces.filter(({ box }) => box && findFaceAt(box, photo) === face);
    return Math.max(0, ...faceHints.map(computeStrength));
  }
  if (face !== maxBy(faces, (candidate) => -computeEyeOpenness(candidate))) return 0;
  const strength = Math.max(...[hint, ...(hint.faces ?? [])].map(computeStrength));
  const faceCount = Math.max(faces.length, hint.faceCount ?? 0);
  return faceCount === 1 ? strength : UNLOCATED_HINT_WEIGHT * strength;
}
