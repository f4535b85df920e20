import type { Curves } from '@winnow/contract';

import { clamp } from '../numbers';

/** Rec. 601. */
export const LUMA = [0.299, 0.587, 0.114];

function curvesFrom(entry: (from: number, level: number, to: number) => number): Curves {
  return Float32Array.from({ length: 3 * 256 * 3 }, (_, at) =>
    entry(Math.floor(at / (256 * 3)), Math.floor(at / 3) % 256, at % 3),
  );
}

/** Curves that change each channel on its own. */
export const channelCurves = (change: (level: number, channel: number) => number): Curves =>
  curvesFrom((from, level, to) => (from === to ? change(level, from) : 0));

/** First `tone`, then `curves`. */
export const afterTone = (tone: (level: number) => number, curves: Curves): Curves =>
  curvesFrom((from, level, to) => curves[(from * 256 + Math.round(clamp(tone(level), 0, 255))) * 3 + to]);

/** `share` (0–1) of the way from one change to another. */
export const blend = (from: Curves, to: Curves, share: number): Curves =>
  from.map((value, at) => value + (to[at] - value) * share);
