import { boundsOf, centre, type Box, type Point } from '../../geometry';
import { maxBy, mean, ramp } from '../../numbers';
import type { Pixels } from '../image';
import { resampleWindow, toPhoto } from '../window';
import type { Protrusion } from './body';
import { findPoles, type Pole } from './poles';
import type { Silhouette } from './silhouette';

// Lengths are in face widths.
/** Above the brows: where short hair ends, and where the tallest hats and buns end. */
const MIN_CROWN_HEIGHT = 0.3;
const MAX_CROWN_HEIGHT = 1.3;
const MASK_STEP = 0.05;
/** Stray hair reaches about this far above the person mask. */
const HAIR_MARGIN = 0.12;
/** The strips that are examined above a head. Each ends at the top of the frame if that is lower than `max`. */
const STRIP_HALF_WIDTH = 2;
const SHORT_STRIP_HEIGHT = { min: 0.1, max: 0.65 };
const TALL_STRIP_HEIGHT = { min: 1.1, max: 1.8 };
/** Anything wider looks like a wall, and anything further off centre does not appear attached. */
const MAX_POLE_WIDTH = 0.8;
const MAX_POLE_OFFSET = 0.35;
/** A plant that appears attached to a head lies within this distance of its centre. */
const PLANT_HALF_WIDTH = 0.5;

/** Width over visible height. A flatter shape at the top of the frame is a ceiling light or a picture. */
const MAX_POLE_ASPECT_RATIO = 1.5;
/** At this resolution, the thinnest conspicuous pole is two columns wide. */
const COLUMNS_PER_FACE = 24;
const ROW_COUNT = 16;
/** Horizontal over vertical distance. A pole leans by up to 17° in a handheld photo. */
const SLANTS = [0, -0.1, 0.1, -0.2, 0.2, -0.3, 0.3];
/** How much background variation masks a short pole, and how much more when the frame shows little of it. */
const VARIATION_WEIGHT = 0.4;
const LOW_STRIP_VARIATION_WEIGHT = 2;
/** A tall pole is conspicuous on any background, so only a large difference between its sides discounts it. */
const TALL_SIDE_WEIGHT = 0.2;
/** In foliage, green exceeds red and blue by at least this many levels. */
const MIN_GREEN_EXCESS = 12;
/** The fraction of the strip at each end that represents the general background. */
const OUTER_FRACTION = 0.15;

interface Strip {
  pixels: Pixels;
  box: Box;
  centreColumn: number;
}

/** The top of the hair or hat. Undefined where a raised arm or another person continues above it. */
function findCrown(head: Box, silhouette: Silhouette): Point | undefined {
  const listCoveredXs = (offsets: number[], y: number) =>
    offsets.map((offset) => centre(head).x + offset * head.width).filter((x) => silhouette(x, y) > 0.5);
  for (let height = MIN_CROWN_HEIGHT; height <= MAX_CROWN_HEIGHT; height += MASK_STEP) {
    const y = head.y - height * head.height;
    if (listCoveredXs([-0.3, 0, 0.3], y).length >= 2) continue;
    // The crown of a turned or tilted head is not above the centre of the face.
    const offsets = Array.from({ length: 2 / MASK_STEP + 1 }, (_, index) => index * MASK_STEP - 1);
    const hairXs = listCoveredXs(offsets, y + 0.2 * head.height);
    return { x: hairXs.length > 0 ? mean(hairXs) : centre(head).x, y };
  }
  return undefined;
}

function extractStrip(
  photo: Pixels,
  head: Box,
  crown: Point,
  height: { min: number; max: number },
): Strip | undefined {
  const bottom = crown.y - HAIR_MARGIN * head.height;
  if (bottom < height.min * head.height) return undefined;
  const box = boundsOf([
    {
      x: Math.max(0, crown.x - STRIP_HALF_WIDTH * head.width),
      y: Math.max(0, bottom - height.max * head.height),
    },
    { x: Math.min(photo.width, crown.x + STRIP_HALF_WIDTH * head.width), y: bottom },
  ]);
  const scale = COLUMNS_PER_FACE / head.width;
  const size = { width: Math.ceil(box.width * scale), height: ROW_COUNT };
  return {
    pixels: resampleWindow(photo, { ...box, centre: centre(box) }, size),
    box,
    centreColumn: (crown.x - box.x) * scale,
  };
}

function computeShortPoleSalience(
  { contrast, backgroundVariation, sideDifference }: Pole,
  stripHeight: number,
): number {
  const truncation = ramp(stripHeight, SHORT_STRIP_HEIGHT.max, SHORT_STRIP_HEIGHT.min);
  return (
    contrast -
    (VARIATION_WEIGHT + LOW_STRIP_VARIATION_WEIGHT * truncation) * backgroundVariation -
    sideDifference
  );
}

const computeTallPoleSalience = ({ contrast, sideDifference }: Pole) =>
  contrast - TALL_SIDE_WEIGHT * sideDifference;

function detectPole(
  kind: 'shortPole' | 'tallPole',
  { pixels, box, centreColumn }: Strip,
  head: Box,
): Protrusion | undefined {
  const stripHeight = box.height / head.height;
  const computeSalience = (pole: Pole) =>
    kind === 'tallPole' ? computeTallPoleSalience(pole) : computeShortPoleSalience(pole, stripHeight);
  const poles = findPoles(pixels, {
    slants: SLANTS.map((slant) => (slant * stripHeight * COLUMNS_PER_FACE) / ROW_COUNT),
    centreColumn,
    maxOffset: MAX_POLE_OFFSET * COLUMNS_PER_FACE,
    maxWidth: Math.min(MAX_POLE_WIDTH, MAX_POLE_ASPECT_RATIO * stripHeight) * COLUMNS_PER_FACE,
  });
  const pole = maxBy(poles, computeSalience);
  if (!pole) return undefined;
  const mapToPhoto = toPhoto({ ...box, centre: centre(box) }, pixels);
  const outline = [pole.left, pole.right + 1].flatMap((x) => [
    mapToPhoto(x, ROW_COUNT),
    mapToPhoto(x + pole.slant * ROW_COUNT, 0),
  ]);
  return { kind, head, box: boundsOf(outline), strength: computeSalience(pole) };
}

function computeFoliageFraction(
  { rgb, width, height }: Pixels,
  startColumn: number,
  endColumn: number,
): number {
  const samples: number[] = [];
  for (let column = Math.max(0, Math.round(startColumn)); column < Math.min(width, endColumn); column++) {
    for (let offset = 3 * column; offset < 3 * width * height; offset += 3 * width) {
      samples.push(Number(rgb[offset + 1] - Math.max(rgb[offset], rgb[offset + 2]) >= MIN_GREEN_EXCESS));
    }
  }
  return mean(samples);
}

/** Foliage above the head that does not continue to the ends of the strip, as a hedge or a forest would. */
function detectPlant({ pixels, box, centreColumn }: Strip, head: Box): Protrusion {
  const halfWidth = PLANT_HALF_WIDTH * COLUMNS_PER_FACE;
  const outerWidth = OUTER_FRACTION * pixels.width;
  const aboveHead = computeFoliageFraction(pixels, centreColumn - halfWidth, centreColumn + halfWidth);
  const atEnds =
    computeFoliageFraction(pixels, 0, outerWidth) +
    computeFoliageFraction(pixels, pixels.width - outerWidth, pixels.width);
  const x = box.x + ((centreColumn - halfWidth) * head.width) / COLUMNS_PER_FACE;
  return {
    kind: 'plant',
    head,
    box: { ...box, x, width: 2 * PLANT_HALF_WIDTH * head.width },
    strength: aboveHead - 2 * atEnds,
  };
}

/** Background objects that meet the top of `head`. */
export function detectProtrusions(photo: Pixels, head: Box, silhouette: Silhouette): Protrusion[] {
  const crown = findCrown(head, silhouette);
  if (!crown) return [];
  const shortStrip = extractStrip(photo, head, crown, SHORT_STRIP_HEIGHT);
  const tallStrip = extractStrip(photo, head, crown, TALL_STRIP_HEIGHT);
  const protrusions = [
    shortStrip && detectPole('shortPole', shortStrip, head),
    tallStrip && detectPole('tallPole', tallStrip, head),
    shortStrip && detectPlant(shortStrip, head),
  ];
  return protrusions.filter((protrusion) => protrusion !== undefined).filter(({ strength }) => strength > 0);
}
