import { randomUUID } from 'node:crypto';

import type { PhotoHint } from '@winnow/contract';

import { boxAround, contains, type Box } from '../../server/geometry';
import type { HintedPhoto } from '../../server/judge/people/types';
import type { Face } from '../../server/vision/faces';
import type { Appearance, Rgb } from '../../server/vision/faces/appearance';
import type { Eyes } from '../../server/vision/faces/eyes';
import type { DetectedObject } from '../../server/vision/scene';
import { computeFingerprint } from '../../server/vision/scene/fingerprint';
import { THUMBNAIL_SIDE } from '../../server/vision/scene/thumbnail';
import { TILES_PER_SIDE } from '../../server/vision/scene/tiles';

/** Typical measurements of real eyes. */
export const EYES = {
  wide: { opening: 0.42, irisContrast: 0.8, lensOpacity: 0.2 },
  open: { opening: 0.3, irisContrast: 0.55, lensOpacity: 0.2 },
  narrowed: { opening: 0.26, irisContrast: 0.45, lensOpacity: 0.2 },
  narrow: { opening: 0.17, irisContrast: 0.3, lensOpacity: 0.2 },
  shut: { opening: 0.06, irisContrast: 0.1, lensOpacity: 0.2 },
  sunglasses: { opening: 0.1, irisContrast: 0.1, lensOpacity: 0.9 },
} satisfies Record<string, Eyes>;

const MAX_IDENTITY_COUNT = 12;

const createGrey = (level: number): Rgb => [level, level, level];

/** Two identities have orthogonal gradients and different clothing. */
function createAppearance(identity: number, clothingLevel: number): Appearance {
  return {
    gradients: new Float32Array(MAX_IDENTITY_COUNT).fill(1, identity, identity + 1),
    proportions: { faceWidth: 2.3, jawWidth: 1.9, chinWidth: 1, browHeight: 0.3 },
    skinRedness: 0.3,
    skinColour: [0.6, 0.55, 0.5],
    hairColours: [createGrey(0.2)],
    clothingColours: [createGrey(clothingLevel)],
  };
}

interface FaceOptions extends Pick<Face, 'eyes' | 'sharpness' | 'confidence' | 'presenceLogit'> {
  identity: number;
  /** The centre of the face box, in pixels. */
  x: number;
  y: number;
  width: number;
  yaw: number;
  smile: number;
  /** The grey level of the clothing, 0–1. */
  clothingLevel: number;
}

/** A sharp, well-lit face that looks at the camera, with the fields that the people rules read. */
export function createFace({
  identity = 0,
  x = 384,
  y = 200,
  width = 150,
  eyes = EYES.open,
  yaw = 0,
  smile = 0,
  sharpness = 0.9,
  confidence = 0.9,
  presenceLogit = 30,
  clothingLevel = (0.3 * identity) % 1,
}: Partial<FaceOptions> = {}): Face {
  return {
    box: boxAround({ x, y }, width),
    confidence,
    presenceLogit,
    points: {
      eyes: [
        { x: x - width / 5, y },
        { x: x + width / 5, y },
      ],
    },
    head: { yaw, pitch: 0, roll: 0 },
    eyes,
    expression: { smile },
    sharpness,
    light: { underlit: 0, highlightLuma: 180 },
    appearance: createAppearance(identity, clothingLevel),
  } as Face;
}

/** A row of `count` different people, with faces as small as in a full-length group photo. */
export const createRow = (count: number, eyesByIndex: Record<number, Eyes> = {}, width = 34): Face[] =>
  Array.from({ length: count }, (_, index) =>
    createFace({ identity: index, x: 384 + 60 * (index - (count - 1) / 2), width, eyes: eyesByIndex[index] }),
  );

const PHOTO_SIZE = { width: 768, height: 576 };

/** A pseudo-random pattern, uncorrelated between scenes, and inverted inside `changedBox`. */
const createSceneLuma = (sceneIndex: number, changedBox?: Box) =>
  new Float32Array(THUMBNAIL_SIDE ** 2).map((_, cell) => {
    const x = (((cell % THUMBNAIL_SIDE) + 0.5) * PHOTO_SIZE.width) / THUMBNAIL_SIDE;
    const y = ((Math.floor(cell / THUMBNAIL_SIDE) + 0.5) * PHOTO_SIZE.height) / THUMBNAIL_SIDE;
    const amplitude = changedBox && contains(changedBox, { x, y }) ? -120 : 120;
    return 128 + amplitude * Math.sin((cell + 1) ** 2 * (sceneIndex + 1));
  });

interface PhotoOptions {
  /** Photos with the same index show the same scene. */
  sceneIndex?: number;
  /** A region whose content differs from that in the scene's other photos. */
  changedBox?: Box;
  hint?: PhotoHint;
  objects?: DetectedObject[];
  colourVariety?: number;
  meanLuma?: number;
  logBlurRadius?: number;
}

export function createPhoto(
  faces: Face[],
  {
    sceneIndex = 0,
    changedBox,
    hint = { faceCount: null },
    objects = [],
    colourVariety = 0.3,
    meanLuma = 120,
    logBlurRadius = 0,
  }: PhotoOptions = {},
): HintedPhoto {
  const createTiles = (value: number) => new Float32Array(TILES_PER_SIDE ** 2).fill(value);
  const scene = {
    objects,
    fingerprint: computeFingerprint(createSceneLuma(sceneIndex, changedBox)),
    colour: { variety: colourVariety },
    exposure: { meanLuma },
    focus: { logBlurRadii: createTiles(logBlurRadius), confidences: createTiles(1) },
  };
  return { ...PHOTO_SIZE, hash: randomUUID() as string, faces, hint, scene } as HintedPhoto;
}
