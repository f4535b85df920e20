import { createHash } from 'node:crypto';

import { computeFingerprint } from '../server/vision/scene/fingerprint';
import { ORIENTATION_BINS } from '../server/vision/scene/orientation';
import { downsampleGrid } from '../server/vision/scene/squareGrid';
import { THUMBNAIL_SIDE } from '../server/vision/scene/thumbnail';
import { TILES_PER_SIDE } from '../server/vision/scene/tiles';

const PHOTO_SIDE = 600;
let shotCount = 0;

/** A smooth pseudo-random texture as a camera sees it. `x` is a shift in photo widths and `angle` is in radians. */
function createLumaGrid({ seed = 0, x: shift = 0, angle = 0, scale = 1, gain = 1 }) {
  const bytes = createHash('shake256', { outputLength: 180 }).update(String(seed)).digest();
  const waves = Array.from({ length: 60 }, (_, index) =>
    [...bytes.subarray(3 * index, 3 * index + 3)].map((byte) => (byte - 128) / 3.5),
  );
  return new Float32Array(THUMBNAIL_SIDE ** 2).map((_, cell) => {
    const x = (((cell % THUMBNAIL_SIDE) + 0.5) / THUMBNAIL_SIDE - 0.5 - shift) / scale;
    const y = ((Math.floor(cell / THUMBNAIL_SIDE) + 0.5) / THUMBNAIL_SIDE - 0.5) / scale;
    const sceneX = x * Math.cos(angle) + y * Math.sin(angle);
    const sceneY = y * Math.cos(angle) - x * Math.sin(angle);
    return (
      gain *
      waves.reduce(
        (level, [xFrequency, yFrequency, phase]) =>
          level + 5 * Math.sin(xFrequency * sceneX + yFrequency * sceneY + phase),
        128,
      )
    );
  });
}

/** `getLogBlur` receives a tile's column and row. −0.6 is sharp and 1.2 is clearly blurred. */
export const createFocus = (getLogBlur, confidence = 1) => ({
  logBlurRadii: new Float32Array(TILES_PER_SIDE ** 2).map((_, tile) =>
    getLogBlur(tile % TILES_PER_SIDE, Math.floor(tile / TILES_PER_SIDE)),
  ),
  confidences: new Float32Array(TILES_PER_SIDE ** 2).fill(confidence),
});

/** The energies of an ordinary scene, plus the energy of white noise. */
export const createDetailEnergy = (noiseEnergy) => ({
  smooth: { fine: 10 + noiseEnergy, coarse: 40 + noiseEnergy },
  textured: { fine: 400 + noiseEnergy, coarse: 2000 + noiseEnergy },
});

/** The box is given in fractions of the photo. */
export const createDetection = (kind, [x, y, width, height], confidence = 0.8) => ({
  kind,
  confidence,
  box: { x: x * PHOTO_SIDE, y: y * PHOTO_SIDE, width: width * PHOTO_SIDE, height: height * PHOTO_SIDE },
});

/** Subjects with the given person numbers, each with a face `faceSide` pixels wide. */
export const createPeople = (personNumbers, faceSide = 120) => ({
  subjects: personNumbers.map((person, index) => ({
    person,
    face: { box: { x: 100 + 150 * index, y: 150, width: faceSide, height: faceSide } },
  })),
  bystanders: [],
  missing: [],
});

/** A sharp, well-exposed landscape. Shots with the same `view.seed` show the same scene. */
export function createShot({
  view = {},
  contentType = 'landscape',
  people = createPeople([]),
  exposure = {},
  ...scene
} = {}) {
  const luma = createLumaGrid(view);
  return {
    width: PHOTO_SIDE,
    height: PHOTO_SIDE,
    hash: String(shotCount++).padStart(4, '0'),
    contentType,
    people,
    bodies: { skeletons: [] },
    scene: {
      objects: [],
      contentScores: { landscape: 1, pet: 0, object: 0 },
      exposure: {
        lumaPercentiles: { 1: 8, 10: 40, 50: 120, 90: 200, 99: 240 },
        whiteLevel: 250,
        peakLevel: 255,
        clippedFraction: 0,
        channelClippedFraction: 0,
        shadowDepth: 0.2,
        crushedDepth: 0.02,
        ...exposure,
      },
      whiteSkyFraction: 0,
      colour: { variety: 0.4, cast: 0 },
      focus: createFocus(() => -0.6),
      detailEnergy: createDetailEnergy(0),
      opinionScore: 75,
      fingerprint: computeFingerprint(luma),
      colourGrids: [luma, luma, luma].map(downsampleGrid),
      orientationHistogram: new Float32Array(ORIENTATION_BINS.length),
      ...scene,
    },
  };
}
