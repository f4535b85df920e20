import type { Curves } from '@winnow/contract';

import type { Size } from '../geometry';
import { ramp } from '../numbers';
import type { Image } from '../vision/image';
import type { Analysis } from './analysis';
import { computeFaceGainMap } from './faceLift';
import { computeGlobalCurves } from './globalCurves';
import { computeShadowGain } from './shadows';
import { extractTexture } from './texture';

/** Everything that is applied to a photo. `width` and `height` are those of the two maps. */
export interface Edit extends Size {
  curves: Curves;
  /** A factor for each pixel's channels. */
  gainMap: Float32Array;
  /** An offset for each pixel's luma. */
  detailMap: Float32Array;
  /** A factor for all chroma. */
  saturation: number;
  /** The fraction by which the chroma of the palest colours grows. */
  vibrance: number;
  /** The sigma of the chroma blur, in pixels of the maps. */
  chromaBlurSigma: number;
}

/** The fraction by which the contrast of texture grows. Above about 0.5, foliage and stone look harsh. */
const CLARITY = 0.35;
const VIBRANCE = 0.3;
/** At the highest exposure gain, this sigma hides JPEG's 16 px chroma blocks. */
const MAX_CHROMA_BLUR_SIGMA = 8;
/** At the highest exposure gain, about this fraction of the chroma is quantisation error. */
const MAX_CHROMA_NOISE = 0.25;

/** Returns the strength of the finishing touches, from 0 to 1. A photo whose colours are corrected gets less. */
const computeFinishStrength = ({ cast }: Analysis) => 1 - 0.85 * ramp(Math.hypot(...cast), 0, 0.04);

export async function createEdit(photo: Image, analysis: Analysis): Promise<Edit> {
  const { subjects, exposure, dullness, shadowStrength, isMonochrome } = analysis;
  const finishStrength = computeFinishStrength(analysis);
  const curves = await computeGlobalCurves(photo, analysis, finishStrength);
  const texture = extractTexture(
    photo,
    subjects.map(({ face }) => face),
  );
  const gainMap = computeFaceGainMap(photo, subjects, curves).map((faceGain, index) => {
    // A gain that followed the texture would flatten it.
    const baseLuma = photo.luma[index] - texture[index];
    return Math.max(faceGain, computeShadowGain(baseLuma, shadowStrength * finishStrength));
  });
  const noiseLevel = ramp(exposure.gain, 3, 16);
  return {
    width: photo.width,
    height: photo.height,
    curves,
    gainMap,
    detailMap: texture.map((level) => level * CLARITY * finishStrength),
    saturation: isMonochrome ? 0 : 1 - MAX_CHROMA_NOISE * noiseLevel,
    // The retouch model has already added saturation in proportion to dullness.
    vibrance: VIBRANCE * finishStrength * (1 - Math.max(dullness, noiseLevel)),
    chromaBlurSigma: MAX_CHROMA_BLUR_SIGMA * noiseLevel,
  };
}
