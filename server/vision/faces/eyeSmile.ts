import { mean } from '../../numbers';
import type { Image } from '../image';
import { predictLinear } from '../scene/linearModel';
import model from './eyeSmileWeights.json';
import { computeGradientHistogram } from './gradients';
import type { Head } from './head';

const CELL_GRID = { columnCount: 10, rowCount: 4 };

/** Describes the band from the eyelids to the cheekbones, which excludes the mouth, and the lower lids' height. */
export function extractEyeSmileFeatures(image: Image, head: Head): number[] {
  const window = {
    centre: head.place(0, 0.17, -0.05),
    width: 2 * head.span,
    height: 0.8 * head.span,
    angle: head.angle,
  };
  const histogram = computeGradientHistogram(image, window, CELL_GRID);
  const mirroredHistogram = computeGradientHistogram(image, { ...window, mirrored: true }, CELL_GRID);
  const lowerLidDepth = mean(
    head.frontal.sides.flatMap((eye) => [eye.lowerLidOuter.y, eye.lowerLid.y, eye.lowerLidInner.y]),
  );
  return [...histogram.map((value, index) => value + mirroredHistogram[index]), lowerLidDepth];
}

/** Predicts the smile from the eyes and cheeks alone. Not clamped to 0–1. */
export const measureEyeSmile = (image: Image, head: Head): number =>
  predictLinear(model, extractEyeSmileFeatures(image, head));
