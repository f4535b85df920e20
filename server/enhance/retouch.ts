import { fitCurves, type Curves } from '@winnow/contract';

import { RETOUCH } from '../models/specs/retouch';
import { mean, ramp } from '../numbers';
import { CHANNELS } from '../vision/colourSpace';
import { findQuantile } from '../vision/histogram';
import type { Pixels } from '../vision/image';
import { loadModel } from '../vision/model';
import { composeCurves, type ToneCurve } from './curves';
import type { Statistics } from './statistics';
import { createThumbnail } from './thumbnail';

/** The model also makes local edits. With less regularisation, the curves would fit those too. */
const CURVE_STIFFNESS = 0.3;
/** The dullness of a dim photo that has true blacks. A camera has already finished it, as at dusk. */
const FINISHED_PHOTO_DULLNESS = 0.45;

const model = await loadModel(RETOUCH);

/** Similarity from 0 to 1 to the model's training inputs: dim, unsaturated renderings with raised shadows. */
export function computeDullness(statistics: Statistics): number {
  const { lumaHistogram, meanLuma, lumaRange, blackPoint, highlightLevel, peakLevel, meanSaturation } =
    statistics;
  const dimness = ramp(blackPoint + highlightLevel, 222, 200) * ramp(meanLuma, 122, 110);
  const greyness = ramp(meanSaturation, 0.38, 0.28);
  const shadowFactor = Math.max(FINISHED_PHOTO_DULLNESS, ramp(findQuantile(lumaHistogram, 0.01), 5, 13));
  const nightConfidence = Math.max(
    ramp(peakLevel, 165, 225) * ramp(meanLuma, 58, 46),
    ramp(meanLuma, 36, 28),
  );
  const contentConfidence = ramp(lumaRange, 20, 70);
  return dimness * greyness * shadowFactor * (1 - nightConfidence) * contentConfidence;
}

/**
 * Returns curves for `exposure` followed by the model's retouch. The model's change of mean brightness and
 * tint is scaled by `dullness`, so that at 0 only its contrast and saturation remain.
 */
export async function predictRetouchCurves(
  photo: Pixels,
  exposure: ToneCurve,
  dullness: number,
): Promise<Curves> {
  const thumbnail = createThumbnail(photo, RETOUCH.sizes[0].width);
  const input = thumbnail.rgb.map((level) => Math.round(exposure(level)));
  const { retouched } = await model.run({ ...thumbnail, rgb: input });
  const output = retouched.map((value) => value * 255);

  const differences = output.map((level, offset) => level - input[offset]);
  const meanShifts = CHANNELS.map((channel) =>
    mean(differences.filter((_, offset) => offset % 3 === channel)),
  );
  const target = output.map((level, offset) => level - meanShifts[offset % 3] * (1 - dullness));
  return composeCurves(exposure, fitCurves(input, target, CURVE_STIFFNESS));
}
