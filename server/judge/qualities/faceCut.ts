import { frameOf, shareInside } from '../../geometry';
import { ramp } from '../../numbers';
import { aggregateSubjectPenalties } from '../people/aggregate';
import type { Check } from '../shot';

/** Half a face costs as much as half-shut eyes. */
const MAX_POINTS = 48;
/** The face box is wider than the face, so this fraction of it can leave the frame before any skin does. */
const TOLERATED_FRACTION = 0.1;
const HALF_FACE_FRACTION = 0.45;

/** The frame cuts the face between brows and chin. A crop through the hair is ordinary framing. */
export const checkFaceCut: Check = (shot) =>
  aggregateSubjectPenalties(shot.people.subjects, ({ face }) => {
    const fractionOutside = 1 - shareInside(face.box, frameOf(shot));
    return {
      cause: 'face_cut',
      points: MAX_POINTS * ramp(fractionOutside, TOLERATED_FRACTION, HALF_FACE_FRACTION),
    };
  });
