import { area, centre } from '../../geometry';
import { ramp } from '../../numbers';
import { findDetectedSubject, findSubjectBounds } from '../scene/subject';
import { showsPeople, type Check } from '../shot';

const MAX_SIDEWAYS_POINTS = 30;
const MAX_LOW_SUBJECT_POINTS = 12;
/** In ranked portraits, raters put a head near an edge or a corner among the last. */
const PORTRAIT_FACTOR = 1.7;
/** Offsets from the centre, in photo widths: just inside a rule-of-thirds line, and against the edge. */
const BALANCED_OFFSET = 0.12;
const EDGE_OFFSET = 0.42;
/** In photo heights from the top. A subject centred below the first leaves the top of the photo empty. */
const BALANCED_HEIGHT = 0.55;
const LOW_HEIGHT = 0.9;

export const checkBalance: Check = (shot, set) => {
  const bounds = findSubjectBounds(shot, set);
  if (!bounds) return [];
  const { x, y } = centre(bounds);
  const points =
    MAX_SIDEWAYS_POINTS * ramp(Math.abs(x / shot.width - 0.5), BALANCED_OFFSET, EDGE_OFFSET) +
    MAX_LOW_SUBJECT_POINTS * ramp(y / shot.height, BALANCED_HEIGHT, LOW_HEIGHT);
  return [
    { cause: 'off_balance', points: shot.contentType === 'single' ? PORTRAIT_FACTOR * points : points },
  ];
};

const MAX_SMALL_SUBJECT_POINTS = 20;
/** The square root of the subject's fraction of the photo. A head is prominent in a half-length portrait. */
const HEAD_SIZES = { prominent: 0.25, tiny: 0.03 };
const BODY_SIZES = { prominent: 0.5, tiny: 0.1 };

export const checkSubjectSize: Check = (shot, set) => {
  const bounds = findSubjectBounds(shot, set);
  if (!bounds) return [];
  const { prominent, tiny } = showsPeople(shot) ? HEAD_SIZES : BODY_SIZES;
  const size = Math.sqrt(area(bounds) / area(shot));
  return [{ cause: 'subject_small', points: MAX_SMALL_SUBJECT_POINTS * ramp(size, prominent, tiny) }];
};

/** A crop at the top removes ears or a head. One at the bottom is an ordinary close-up. */
const TOP_CUT_POINTS = 12;
const SIDE_CUT_POINTS = 7;
/** In fractions of the photo. The detector's box ends within the second of an edge that cuts its object. */
const CLEAR_MARGIN = 0.04;
const CUT_MARGIN = 0.005;

/** For pets and objects. Cropped people have their own checks. */
export const checkSubjectCrop: Check = (shot, set) => {
  const box = showsPeople(shot) ? undefined : findDetectedSubject(shot, set);
  if (!box) return [];
  const computeCut = (margin: number) => ramp(margin, CLEAR_MARGIN, CUT_MARGIN);
  const sideCuts = computeCut(box.x / shot.width) + computeCut(1 - (box.x + box.width) / shot.width);
  const points = TOP_CUT_POINTS * computeCut(box.y / shot.height) + SIDE_CUT_POINTS * sideCuts;
  return [{ cause: 'subject_cut', points, box }];
};
