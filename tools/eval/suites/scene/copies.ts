import { COPY_SIDE } from '@winnow/contract';
import sharp from 'sharp';

import { darkenMidtones } from '../../../../test/degradations';
import { blurred, darkened, tinted } from '../../../../test/photos';
import {
  createBlownSkyCopy,
  createMotionBlurredCopy,
  createNoisyCopy,
  createObstructedCopy,
  createOverexposedCopy,
  createTiltedCopy,
  createWashedOutCopy,
  type Obstruction,
} from '../../../../test/sceneVariants';
import type { LabelledPhoto } from '../../data';
import { plainSharpness, shareOf } from '../../figures';
import { pickCyclically } from '../../selection';
import type { Context, Row, Suite } from '../../suite';
import { listLandscapes, listMixedPhotos } from './photos';

interface Degradation {
  name: string;
  /** `index` is the photo's, and selects the strength. */
  createCopy(jpeg: Uint8Array, index: number): Promise<Buffer>;
  /** The frame that should win. Defaults to the original. */
  createReference?(jpeg: Uint8Array, index: number): Promise<Buffer>;
  expectedReason: RegExp;
  floors: { wins: number; reasons: number };
}

const TINTS: [number, number, number][] = [
  [1.15, 1, 0.7],
  [0.8, 1.1, 0.8],
  [1.1, 0.8, 1.1],
];

const TECHNICAL_DEGRADATIONS: Degradation[] = [
  {
    name: 'blurred',
    createCopy: (jpeg, index) => blurred(jpeg, pickCyclically([1.2, 2, 3, 5], index)),
    expectedReason: /blur/,
    floors: { wins: 0.95, reasons: 0.93 },
  },
  {
    name: 'motion-blurred',
    createCopy: (jpeg, index) => createMotionBlurredCopy(jpeg, pickCyclically([7, 11, 17], index)),
    expectedReason: /blur/,
    floors: { wins: 0.97, reasons: 0.93 },
  },
  {
    name: 'darkened',
    createCopy: (jpeg, index) => darkened(jpeg, pickCyclically([0.15, 0.3, 0.45, 0.6], index)),
    expectedReason: /too dark/,
    floors: { wins: 0.97, reasons: 0.93 },
  },
  {
    name: 'gamma-darkened',
    createCopy: darkenMidtones,
    expectedReason: /too dark|in shadow/,
    floors: { wins: 0.95, reasons: 0.9 },
  },
  {
    name: 'overexposed',
    createCopy: createOverexposedCopy,
    expectedReason: /too bright|washed out/,
    floors: { wins: 0.87, reasons: 0.81 },
  },
  {
    name: 'washed-out',
    createCopy: createWashedOutCopy,
    expectedReason: /too bright|washed out|flatter/,
    floors: { wins: 0.94, reasons: 0.86 },
  },
  {
    name: 'noisy',
    createCopy: (jpeg, index) => createNoisyCopy(jpeg, pickCyclically([10, 15, 25], index)),
    expectedReason: /cleaner and clearer/,
    floors: { wins: 0.89, reasons: 0.8 },
  },
  {
    name: 'tinted',
    createCopy: (jpeg, index) => tinted(jpeg, pickCyclically(TINTS, index)),
    expectedReason: /color/,
    floors: { wins: 0.87, reasons: 0.78 },
  },
];

const TILT_ANGLES = [3, -4, 5, -6, 7, -8, -3, 4, -5, 6, -7, 8];
const OBSTRUCTIONS: Obstruction[] = ['finger', 'post', 'passerBy'];

/** Rotates an enlarged copy by half the angle, and then onwards (1) or back (−1). Both results are equally soft. */
async function rotateTwice(jpeg: Uint8Array, index: number, direction: 1 | -1): Promise<Buffer> {
  const halfAngle = pickCyclically(TILT_ANGLES, index) / 2;
  const { width } = await sharp(jpeg).metadata();
  const enlarged = await sharp(jpeg).resize(COPY_SIDE).png().toBuffer();
  const rotated = await createTiltedCopy(await createTiltedCopy(enlarged, halfAngle), direction * halfAngle);
  return sharp(rotated).resize(width).jpeg({ quality: 70 }).toBuffer();
}

const LANDSCAPE_DEGRADATIONS: Degradation[] = [
  {
    name: 'tilted',
    createCopy: (jpeg, index) => createTiltedCopy(jpeg, pickCyclically(TILT_ANGLES, index)),
    expectedReason: /tilted/,
    floors: { wins: 0.95, reasons: 0.64 },
  },
  {
    name: 'equally resampled tilted',
    createCopy: (jpeg, index) => rotateTwice(jpeg, index, 1),
    createReference: (jpeg, index) => rotateTwice(jpeg, index, -1),
    expectedReason: /tilted/,
    floors: { wins: 0.7, reasons: 0.6 },
  },
  {
    name: 'blown-sky',
    createCopy: createBlownSkyCopy,
    expectedReason: /washed out|too bright/,
    floors: { wins: 0.97, reasons: 0.88 },
  },
  {
    name: 'obstructed',
    createCopy: (jpeg, index) => createObstructedCopy(jpeg, pickCyclically(OBSTRUCTIONS, index)),
    expectedReason: /blocks/,
    floors: { wins: 0.95, reasons: 0.88 },
  },
];

/** Judges each photo against one degraded copy of it at a time. */
async function evaluateDegradations(
  { engine, sheet }: Context,
  photos: LabelledPhoto[],
  degradations: Degradation[],
  target: number,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const { name, createCopy, createReference, expectedReason, floors } of degradations) {
    const runs = await Promise.all(
      photos.map(async (photo, photoIndex) => {
        const reference = (await createReference?.(photo.jpeg, photoIndex)) ?? photo.jpeg;
        const pair = [reference, await createCopy(photo.jpeg, photoIndex)];
        const results = await engine.judge(pair);
        const isWin = results[0].rank === 1;
        return {
          isWin,
          hasExpectedReason: isWin && expectedReason.test(results[1].reason),
          isBaselineWin: (await plainSharpness(pair[0])) > (await plainSharpness(pair[1])),
          tiles: pair.map((jpeg, index) => ({ jpeg, caption: photo.name, result: results[index] })),
        };
      }),
    );
    await sheet(
      name,
      runs.flatMap(({ hasExpectedReason, tiles }) => (hasExpectedReason ? [] : tiles)),
    );
    rows.push(
      {
        measure: `Original beats its ${name} copy`,
        ...shareOf(runs.map(({ isWin }) => isWin)),
        baseline: shareOf(runs.map(({ isBaselineWin }) => isBaselineWin)).value,
        target,
        floor: floors.wins,
      },
      {
        measure: `Reason names the fault of the ${name} copy`,
        ...shareOf(runs.map(({ hasExpectedReason }) => hasExpectedReason)),
        floor: floors.reasons,
      },
    );
  }
  return rows;
}

export const DEGRADED_COPIES_SUITE: Suite = {
  name: 'degraded-copies',
  run: (context) =>
    evaluateDegradations(context, listMixedPhotos(context.data), TECHNICAL_DEGRADATIONS, 0.98),
};

export const LANDSCAPE_SUITE: Suite = {
  name: 'landscapes',
  run: (context) => evaluateDegradations(context, listLandscapes(context.data), LANDSCAPE_DEGRADATIONS, 0.9),
};
