import { mean } from '../../numbers';
import { computeSmileIntensity } from '../portrait/smile';
import { showsPeople, type Check } from '../shot';

const MAX_POINTS = 14;

/** The expression's part in impact. Mood belongs to the whole group, so every subject has equal weight. */
export const checkFlatMood: Check = (shot) => {
  if (!showsPeople(shot)) return [];
  const averageSmile = mean(shot.people.subjects.map(computeSmileIntensity));
  return [{ cause: 'flat_mood', points: MAX_POINTS * (1 - averageSmile) }];
};
