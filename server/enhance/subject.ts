import { boundsOf, boxAround, centre, frameOf, intersection } from '../geometry';
import { median, computeQuantile, ramp } from '../numbers';
import { CHANNELS, computeLuma } from '../vision/colourSpace';
import type { Face } from '../vision/faces';
import { findQuantile } from '../vision/histogram';
import type { Image, Pixels } from '../vision/image';
import { resampleWindow } from '../vision/window';
import type { Statistics } from './statistics';

/** A face and its lighting. */
export interface Subject {
  face: Face;
  skinColour: Uint8Array;
  skinLuma: number;
  /** The gain that would light the face as brightly as the scene. */
  requiredGain: number;
  /** Confidence from 0 to 1 that the face is backlit or in shade. */
  shadeConfidence: number;
  /** Confidence from 0 to 1 that the face is well lit, however dark the rest of the photo is. */
  wellLitConfidence: number;
}

/**
 * Well-lit dark skin has the luma of shaded pale skin, but its specular highlights, eyes and teeth are much
 * brighter than it. With this weight on that difference, studio portraits of all skin tones read alike.
 */
const SPECULAR_WEIGHT = 2.5;
/** That reading for a well-lit face, as a multiple of the scene level. */
const WELL_LIT_SPECULAR_RATIO = 1.15;
/** The level of the sclera or the brightest skin over the scene level, for the darkest frontal studio portraits. */
const WELL_LIT_DIFFUSE_RATIO = 0.52;
/** The scene level is at least this, because a face in a dark scene still needs light. */
const MIN_SCENE_LEVEL = 180;

/** The median colour of a strip across the nose and cheeks, which hair and beards do not cover. */
function measureSkinColour(photo: Pixels, { box, head }: Face): Uint8Array {
  const strip = { centre: centre(box), width: box.width * 0.55, height: box.height * 0.2 };
  const { rgb } = resampleWindow(
    photo,
    { ...strip, angle: (head.roll * Math.PI) / 180 },
    { width: 16, height: 6 },
  );
  return Uint8Array.from(CHANNELS, (channel) => median(rgb.filter((_, offset) => offset % 3 === channel)));
}

/** The luma of every pixel between the eyes and the mouth. */
function sampleFeatureLuma({ luma, width, height }: Image, { box, points }: Face): number[] {
  const bounds = boundsOf([...points.eyes, points.nose, points.mouth]);
  const paddedBounds = boxAround(centre(bounds), bounds.width, bounds.height + 0.12 * box.height);
  const region = intersection(paddedBounds, frameOf({ width, height }));
  const samples: number[] = [];
  for (let y = Math.floor(region.y); y < region.y + region.height; y++) {
    const rowStart = y * width + region.x;
    samples.push(...luma.subarray(rowStart, rowStart + region.width));
  }
  return samples;
}

function computeWellLitConfidence({ width, height }: Image, { box, light }: Face): number {
  const brightConfidence = Math.max(ramp(light.scleraLuma, 105, 135), ramp(light.highlightLuma, 165, 200));
  // A lit sclera that is much brighter than the skin shows that the skin is dark, not the light.
  const darkSkinConfidence =
    ramp(light.scleraLuma / (light.skinLuma + 1), 1.15, 1.45) * ramp(light.scleraLuma, 70, 100);
  // In a close-up, skin tone dominates the photo's statistics, so only the face's own light is evidence.
  const closeUpConfidence = ramp(box.width / Math.min(width, height), 0.35, 0.5) * (1 - light.underlit);
  return Math.max(brightConfidence, darkSkinConfidence, closeUpConfidence);
}

export function measureSubject(photo: Image, face: Face, { lumaHistogram }: Statistics): Subject {
  const { scleraLuma, highlightLuma } = face.light;
  const sceneLevel = Math.max(MIN_SCENE_LEVEL, findQuantile(lumaHistogram, 0.95));
  const diffuseLevel = Math.max(scleraLuma, highlightLuma, 1);
  const featureLuma = sampleFeatureLuma(photo, face);
  // A small or turned face shows weaker highlights than it has.
  const visibilityCompensation =
    1 + 0.2 * ramp(face.box.width, 160, 40) + 0.12 * ramp(Math.abs(face.head.yaw), 15, 35);
  const specularLevel = Math.max(computeQuantile(featureLuma, 0.997), diffuseLevel) * visibilityCompensation;

  // The specular estimate detects shade on pale skin, and the diffuse estimate on dark skin.
  const specularReading = specularLevel + SPECULAR_WEIGHT * (specularLevel - median(featureLuma));
  const requiredGain = Math.max(
    (WELL_LIT_SPECULAR_RATIO * sceneLevel) / specularReading,
    (WELL_LIT_DIFFUSE_RATIO * sceneLevel) / diffuseLevel,
  );
  const skinColour = measureSkinColour(photo, face);
  return {
    face,
    skinColour,
    skinLuma: computeLuma(skinColour[0], skinColour[1], skinColour[2]),
    requiredGain,
    // No well-lit studio portrait both needs a gain above 1.12 and has highlights below 180.
    shadeConfidence: ramp(requiredGain, 1.14, 1.3) * ramp(specularLevel, 180, 150),
    wellLitConfidence: computeWellLitConfidence(photo, face),
  };
}
