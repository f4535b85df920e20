import { ramp } from '../../numbers';
import { showsPeople, type Check } from '../shot';

const MAX_FLAT_LIGHT_POINTS = 35;
/** The luma range over the highlight level: a sunlit scene has the first, and fog the second. */
const FULL_TONAL_RANGE = 0.95;
const FLAT_TONAL_RANGE = 0.25;
/** With people, both measures also depend on skin, hair and clothes, so they count this much less. */
const PEOPLE_FACTOR = 0.3;

export const checkFlatLight: Check = (shot) => {
  const { lumaPercentiles } = shot.scene.exposure;
  const tonalRange = (lumaPercentiles[99] - lumaPercentiles[1]) / Math.max(1, lumaPercentiles[99]);
  const points = MAX_FLAT_LIGHT_POINTS * ramp(tonalRange, FULL_TONAL_RANGE, FLAT_TONAL_RANGE);
  return [{ cause: 'flat_light', points: showsPeople(shot) ? PEOPLE_FACTOR * points : points }];
};

const MAX_DULL_COLOUR_POINTS = 28;
/** About one holiday photo in ten has more colour variety than this. */
const RICH_VARIETY = 0.5;

export const checkDullColour: Check = (shot) => {
  const points = MAX_DULL_COLOUR_POINTS * ramp(shot.scene.colour.variety, RICH_VARIETY, 0);
  return [{ cause: 'dull_colour', points: showsPeople(shot) ? PEOPLE_FACTOR * points : points }];
};
