import { judgeSet } from '../server/judge';
import type { Cause } from '../server/judge/causes';
import { sum } from '../server/numbers';
import type { Face } from '../server/vision/faces';
import { measurePhoto, type Measurements } from '../server/vision/measure';
import { samplePart } from './photos';

const cropFace = (sampleNumber: number, centreX: number, centreY: number) =>
  samplePart(sampleNumber, { left: centreX - 160, top: centreY - 220, width: 320, height: 480 });

/** Single faces from the sample photos. */
export const PORTRAITS = {
  smiling: await cropFace(3, 1170, 380),
  broadSmile: await cropFace(3, 1607, 442),
  neutral: await cropFace(3, 672, 481),
  neutralEyes: await cropFace(4, 750, 240),
  closedSmile: await cropFace(6, 357, 640),
  talking: await cropFace(5, 540, 1080),
  turnedWithEyeContact: await cropFace(4, 349, 335),
  lookingAway: await cropFace(4, 1065, 311),
};

export const attachFace = async (jpeg: Uint8Array) => ({ jpeg, face: (await measurePhoto(jpeg)).faces[0] });

/** Returns the measurements of `jpeg` after `editFace` has changed each face in place. */
export async function measureWithEdit(jpeg: Uint8Array, editFace: (face: Face, index: number) => void) {
  const measurements = await measurePhoto(jpeg);
  measurements.faces.forEach(editFace);
  return measurements;
}

/** Judges `photo` in one set with `otherPhotos`, and returns its judgement. */
export async function judgePhoto(
  photo: Uint8Array | Measurements,
  ...otherPhotos: (Uint8Array | Measurements)[]
) {
  const set = await Promise.all(
    [photo, ...otherPhotos].map((item) => (item instanceof Uint8Array ? measurePhoto(item) : item)),
  );
  const [judgement] = judgeSet(set, [], 'social').filter(({ index }) => index === 0);
  if (judgement.shot.people.subjects.length === 0) throw new Error('No subject was detected in `photo`.');
  const getPoints = (cause: Cause) =>
    sum(judgement.findings.filter((finding) => finding.cause === cause).map(({ points }) => points));
  return { ...judgement, getPoints };
}
