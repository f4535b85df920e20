import { mean, ramp } from '../../numbers';
import { computeLogGain, findBestExposedFrame } from '../scene/relativeExposure';
import { showsPeople, type Check, type Shot } from '../shot';

const MAX_FLAT_LIGHT_POINTS = 40;
const MAX_DULL_COLOUR_POINTS = 28;
/** With people, both measures also depend on skin, hair and clothes, so they count this much less. */
const PEOPLE_FACTOR = 0.2;
/** The luma range over the highlight level: a sunlit scene has the first, and fog the second. */
const TONAL_RANGES = [0.95, 0.25] as const;
/** The mean magnitude of the coarse fingerprint, for the same two cases. */
const LOCAL_CONTRASTS = [0.65, 0.15] as const;
/** The colour variety of a very colourful scene. */
const RICH_VARIETY = 0.6;
/** A log brightness ratio beyond the drift of auto-exposure. */
const DARKER_LOG_GAIN = -0.1;

function computeFlatness({ scene }: Shot): number {
  const { lumaPercentiles } = scene.exposure;
  const tonalRange = (lumaPercentiles[99] - lumaPercentiles[1]) / Math.max(1, lumaPercentiles[99]);
  const localContrast = mean(scene.fingerprint.coarse.map(Math.abs));
  return (ramp(tonalRange, ...TONAL_RANGES) + ramp(localContrast, ...LOCAL_CONTRASTS)) / 2;
}

const computeDullness = ({ scene }: Shot) => ramp(scene.colour.variety, RICH_VARIETY, 0);

/** Flat light and dull colour. Deeper shadows inflate both measures, so a darker frame gains nothing from them. */
export const checkVividness: Check = (shot, set) => {
  const reference = findBestExposedFrame(shot, set);
  const frames = computeLogGain(shot, reference) < DARKER_LOG_GAIN ? [shot, reference] : [shot];
  const factor = showsPeople(shot) ? PEOPLE_FACTOR : 1;
  return [
    {
      cause: 'flat_light',
      points: factor * MAX_FLAT_LIGHT_POINTS * Math.max(...frames.map(computeFlatness)),
    },
    {
      cause: 'dull_colour',
      points: factor * MAX_DULL_COLOUR_POINTS * Math.max(...frames.map(computeDullness)),
    },
  ];
};
