import type { Curves } from '@winnow/contract';

import { clamp } from '../numbers';

/** Maps a level from 0 to 255 to a new level, in the same way for every channel. */
export type ToneCurve = (level: number) => number;

function createCurves(
  getEntry: (inputChannel: number, level: number, outputChannel: number) => number,
): Curves {
  return Float32Array.from({ length: 3 * 256 * 3 }, (_, index) =>
    getEntry(Math.floor(index / (256 * 3)), Math.floor(index / 3) % 256, index % 3),
  );
}

/** Returns curves that map each channel independently of the others. */
export const createChannelCurves = (mapLevel: (level: number, channel: number) => number): Curves =>
  createCurves((inputChannel, level, outputChannel) =>
    inputChannel === outputChannel ? mapLevel(level, inputChannel) : 0,
  );

/** Returns curves that apply `first` and then `second`. */
export const composeCurves = (first: ToneCurve, second: Curves): Curves =>
  createCurves((inputChannel, level, outputChannel) => {
    const mappedLevel = Math.round(clamp(first(level), 0, 255));
    return second[(inputChannel * 256 + mappedLevel) * 3 + outputChannel];
  });

/** Interpolates linearly: `start` at a `weight` of 0, and `end` at 1. */
export const blendCurves = (start: Curves, end: Curves, weight: number): Curves =>
  start.map((value, index) => value + (end[index] - value) * weight);
