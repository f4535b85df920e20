import { ramp } from '../numbers';
import type { Image } from '../vision/image';
import { histogramOf, levelAt, meanAfter, type Histogram } from './histogram';

/** How a photo uses its range. Levels are 0–255. */
export interface Survey {
  lumas: Histogram;
  mean: number;
  /** The darkest and the brightest that any channel gets, specks aside. */
  black: number;
  white: number;
  /** The level of the brightest large surfaces. */
  highlights: number;
  /** The mean, 0–1. */
  saturation: number;
  /** How surely the scene holds lamps, stars or a glow, and so is as dark as it was meant to be. 0–1. */
  night: number;
  /** The share of the photo that is dark with nothing in it, as a night sky or a backdrop is. */
  emptyDark: number;
}

/** Below this luma a place counts as dark. */
const DARK = 40;
/** A place that differs from its neighbours by less than this share of their light is featureless. */
const FEATURELESS = 0.03;

function emptyDarkShare({ width, height, luma }: Image): number {
  let empty = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1; at < (y + 1) * width - 1; at++) {
      const around = (luma[at - 1] + luma[at + 1] + luma[at - width] + luma[at + width]) / 4;
      if (around < DARK && Math.abs(luma[at] - around) < FEATURELESS * (around + 8)) empty++;
    }
  }
  return empty / luma.length;
}

/** `preview` is the same photo at about 128 px, where noise has averaged out. */
export function survey({ rgb, luma }: Image, preview: Image): Survey {
  const lowest = new Uint8Array(luma.length);
  const highest = new Uint8Array(luma.length);
  let saturation = 0;
  for (let pixel = 0, at = 0; at < rgb.length; pixel++, at += 3) {
    lowest[pixel] = Math.min(rgb[at], rgb[at + 1], rgb[at + 2]);
    highest[pixel] = Math.max(rgb[at], rgb[at + 1], rgb[at + 2]);
    saturation += (highest[pixel] - lowest[pixel]) / (highest[pixel] + 8);
  }
  const lumas = histogramOf(luma);
  const peaks = histogramOf(highest);
  const brightestSpeck = levelAt(peaks, 0.9999);
  const emptyDark = emptyDarkShare(preview);
  const lamps = ramp(brightestSpeck, 165, 225);
  const glow = ramp(brightestSpeck, 70, 120) * ramp(emptyDark, 0.65, 0.75);
  const colouredLight = ramp(saturation / luma.length, 0.38, 0.46);
  return {
    lumas,
    mean: meanAfter(lumas, (level) => level),
    black: levelAt(histogramOf(lowest), 0.002),
    white: levelAt(peaks, 0.998),
    highlights: levelAt(peaks, 0.97),
    saturation: saturation / luma.length,
    night: Math.max(lamps, glow, colouredLight),
    emptyDark,
  };
}
