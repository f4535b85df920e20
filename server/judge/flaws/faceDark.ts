import { ramp } from '../../numbers';
import { computeDimming } from '../portrait/dimming';
import { smoothMeasurement } from '../portrait/frames';
import { createSubjectCheck } from '../portrait/subjectCheck';
import { isFaceMeasurable } from '../portrait/visibility';

const DARKNESS_THRESHOLD = 0.5;
/** About the difference between shifted copies of one photo. */
const UNDERLIT_NOISE = 0.08;
/** The photo's 90th percentile luma: a white studio backdrop stays below the first, a sky or window reaches the second. */
const BACKLIGHT_RANGE = [240, 252] as const;
/** A face looks darker against a bright background. */
const BACKLIGHT_GAIN = 0.5;
const BASE_POINTS = 8;
const SEVERITY_POINTS = 16;

export const checkFaceDark = createSubjectCheck('face_dark', (subject, { scene }) => {
  const underlit = smoothMeasurement(subject, ({ light }) => light.underlit, UNDERLIT_NOISE);
  if (underlit === 0 || !isFaceMeasurable(subject.face)) return 0;
  const backlight = ramp(scene.exposure.lumaPercentiles[90], ...BACKLIGHT_RANGE);
  const darkness = Math.max(
    underlit * (1 + BACKLIGHT_GAIN * backlight),
    (underlit + computeDimming(subject)) / 2,
  );
  if (darkness < DARKNESS_THRESHOLD) return 0;
  return BASE_POINTS + SEVERITY_POINTS * ramp(darkness, DARKNESS_THRESHOLD, 1);
});
