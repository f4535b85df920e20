import type { Point } from '../../geometry';
import { mean } from '../../numbers';
import type { Image } from '../image';
import type { Window } from '../window';
import { computeGradientHistogram } from './gradients';
import type { Head } from './head';
import { patchAt } from './patches';

export type Rgb = [red: number, green: number, blue: number];

/** In eye spans. Of the mesh's distances, these vary most between people and least with expression. */
export type FaceProportions = Record<'faceWidth' | 'jawWidth' | 'chinWidth' | 'browHeight', number>;

/**
 * Enough to tell the people of one set apart. A relative colour has `value / (value + reference)` in each
 * channel, which neither exposure nor a colour cast changes. It is null for a patch outside the photo.
 */
export interface Appearance {
  /** A histogram of oriented gradients over the head, as a unit vector. */
  gradients: Float32Array;
  proportions: FaceProportions;
  /** The log ratio of the skin's red to its green: 0.15 to 0.5 for any skin in white light. */
  skinRedness: number;
  /** Relative to the photo's mean colour. */
  skinColour: Rgb;
  /** Relative to the skin, one per entry of `HAIR_PATCHES`. */
  hairColours: (Rgb | null)[];
  /** Relative to the skin, one per entry of `CLOTHING_PATCHES`. */
  clothingColours: (Rgb | null)[];
}

const GRADIENT_GRID = { columnCount: 6, rowCount: 6 };

/** In head coordinates: three on the crown, two where a fringe would be, and one where a beard would be. */
const HAIR_PATCHES = [
  { x: -0.7, y: -1.2, z: 0.5 },
  { x: 0, y: -1.45, z: 0.3 },
  { x: 0.7, y: -1.2, z: 0.5 },
  { x: -0.4, y: -0.75, z: -0.1 },
  { x: 0.4, y: -0.75, z: -0.1 },
  { x: 0, y: 1.5, z: -0.1 },
];
/** In eye spans from the neck, along the photo's axes, since the torso does not tilt with the head. */
const CLOTHING_PATCHES = [
  { x: -1.2, y: 1.8 },
  { x: 0, y: 1.8 },
  { x: 1.2, y: 1.8 },
  { x: -0.7, y: 3 },
  { x: 0.7, y: 3 },
];
/** A prime, so that the samples of the photo's mean colour form no columns. */
const PHOTO_SAMPLE_COUNT = 499;

/** From the crown to the chin, with some hair on each side. */
const getHeadWindow = (head: Head): Window => ({
  centre: head.place(0, 0),
  width: 2.6 * head.span,
  height: 3 * head.span,
  angle: head.angle,
});

function computeProportions(head: Head): FaceProportions {
  const [left, right] = head.frontal.sides;
  return {
    faceWidth: right.ear.x - left.ear.x,
    jawWidth: right.jaw.x - left.jaw.x,
    chinWidth: right.jowl.x - left.jowl.x,
    browHeight: -(left.browOuter.y + right.browOuter.y) / 2,
  };
}

const mapChannels = (getValue: (channel: number) => number): Rgb => [getValue(0), getValue(1), getValue(2)];

const computeMeanColour = ({ rgb }: Image, pixels: number[]) =>
  mapChannels((channel) => 1 + mean(pixels.map((pixel) => rgb[3 * pixel + channel])));

const toRelativeColour = (colour: Rgb, reference: Rgb) =>
  mapChannels((channel) => colour[channel] / (colour[channel] + reference[channel]));

const samplePhotoPixels = ({ luma }: Image) =>
  Array.from({ length: PHOTO_SAMPLE_COUNT }, (_, index) =>
    Math.floor((index * luma.length) / PHOTO_SAMPLE_COUNT),
  );

export function measureAppearance(image: Image, head: Head, skinPixels: number[]): Appearance {
  const skinColour = computeMeanColour(image, skinPixels);
  const sampleColour = (centre: Point, side: number) => {
    const pixels = patchAt(image, head, centre, side);
    return pixels.length > 0 ? toRelativeColour(computeMeanColour(image, pixels), skinColour) : null;
  };
  const neck = head.place(0, 1.4, 1);
  return {
    gradients: computeGradientHistogram(image, getHeadWindow(head), GRADIENT_GRID),
    proportions: computeProportions(head),
    skinRedness: Math.log(skinColour[0] / skinColour[1]),
    skinColour: toRelativeColour(skinColour, computeMeanColour(image, samplePhotoPixels(image))),
    hairColours: HAIR_PATCHES.map(({ x, y, z }) => sampleColour(head.place(x, y, z), 0.4)),
    clothingColours: CLOTHING_PATCHES.map(({ x, y }) =>
      sampleColour({ x: neck.x + x * head.span, y: neck.y + y * head.span }, 1),
    ),
  };
}
