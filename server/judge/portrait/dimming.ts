import { ramp } from '../../numbers';
import type { Subject } from '../people';

/** Skin above this luma is brighter than any studio portrait of the London set, and is no reference. */
const MAX_REFERENCE_LUMA = 190;
/** The skin's luma over that of the reference frame: auto-exposure drift, and about 2.5 stops less light. */
const LUMA_RATIO_RANGE = [0.93, 0.45] as const;
/** A face with ample light of its own is not dim, even if another frame is brighter. */
const ILLUMINATION_RANGE = [240, 140] as const;

/** How much less light the face has than in the same person's brightest frame, 0–1. Skin colour cancels out. */
export function computeDimming({ face, frames }: Subject): number {
  const brightestLuma = Math.max(1, ...frames.map(({ light }) => light.skinLuma));
  const lumaRatio = face.light.skinLuma / Math.min(brightestLuma, MAX_REFERENCE_LUMA);
  return Math.min(ramp(lumaRatio, ...LUMA_RATIO_RANGE), ramp(face.light.illumination, ...ILLUMINATION_RANGE));
}
