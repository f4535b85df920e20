import { dot, ramp, sum } from '../../numbers';
import { findClearestCopy } from '../scene/sameScene';
import { findDetectedSubject } from '../scene/subject';
import { computeTileCoverage } from '../scene/subjectFocus';
import type { Check } from '../shot';

const MAX_POINTS = 28;
/** Log blur radii of a tile in focus, and of one that is soft enough not to distract. */
const SHARP_LOG_BLUR = -0.5;
const SOFT_LOG_BLUR = 0.4;
/** An undetected subject is assumed to fill the centre, this fraction of the photo from each edge. */
const DEFAULT_MARGIN = 0.2;

/** Sharp, high-contrast detail around a pet or an object. */
export const checkBusySurroundings: Check = (shot, set) => {
  if (shot.contentType !== 'pet' && shot.contentType !== 'object') return [];
  // Measured on the clearest copy, so that a blurred frame gains nothing from its softer background.
  const frame = findClearestCopy(shot, set);
  const subjectBox = findDetectedSubject(frame, set) ?? {
    x: DEFAULT_MARGIN * frame.width,
    y: DEFAULT_MARGIN * frame.height,
    width: (1 - 2 * DEFAULT_MARGIN) * frame.width,
    height: (1 - 2 * DEFAULT_MARGIN) * frame.height,
  };
  const weights = computeTileCoverage([subjectBox], frame).map((coverage) => 1 - coverage);
  const { logBlurRadii, confidences } = frame.scene.focus;
  const detail = confidences.map(
    (confidence, tile) => confidence * ramp(logBlurRadii[tile], SOFT_LOG_BLUR, SHARP_LOG_BLUR),
  );
  return [
    { cause: 'busy_background', points: (MAX_POINTS * dot(weights, detail)) / Math.max(1, sum(weights)) },
  ];
};
