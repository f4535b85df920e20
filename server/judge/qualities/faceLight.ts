import { ramp } from '../../numbers';
import { PLAIN_SKIN_CAST } from '../flaws/skinTone';
import { computeDimming } from '../portrait/dimming';
import { computeProminence } from '../portrait/prominence';
import { createSubjectCheck } from '../portrait/subjectCheck';

const UNDERLIT_POINTS = 10;
const DIMMER_POINTS = 14;
const CLIPPED_POINTS = 26;
const UNEVEN_POINTS = 10;
const TINT_POINTS = 6;
/** Soft side light stays below the first value; at the second, one cheek is in hard shadow. */
const UNEVENNESS_RANGE = [0.15, 0.6] as const;
/** The studio portraits of the London set stay below it, in every group. */
const NATURAL_SKIN_CAST = 8;

/** Light that is dim, harsh, one-sided or tinted, short of a flaw. */
export const checkFaceLight = createSubjectCheck('face_light', (subject) => {
  const { light, skinCast } = subject.face;
  const subtlePoints =
    CLIPPED_POINTS * light.clippedFraction +
    UNEVEN_POINTS * ramp(light.unevenness, ...UNEVENNESS_RANGE) +
    TINT_POINTS * ramp(skinCast, NATURAL_SKIN_CAST, PLAIN_SKIN_CAST);
  const dimPoints = UNDERLIT_POINTS * light.underlit + DIMMER_POINTS * computeDimming(subject);
  return dimPoints + computeProminence(subject) * subtlePoints;
});
