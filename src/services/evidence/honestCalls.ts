import { NOISE_POINTS, SUB_SCORES, VERDICT_FLOORS, type FlawCode, type SubScore } from '@winnow/contract';

import type { ComparedPhoto } from '@/types';

type Fixable = Exclude<FlawCode, 'near_duplicate'>;

const hasBlink = ({ flaws }: ComparedPhoto) => flaws.includes('eyes_closed');

/** Whether the top two are within the judge's noise. A blink that only the second has is never noise. */
export const isCloseCall = ([first, second]: ComparedPhoto[]): boolean =>
  Math.abs(first.score - second.score) <= NOISE_POINTS && (hasBlink(first) || !hasBlink(second));

/** The most frequent flaw, if the winner or half of the set has it. A tie goes to the better photo's. */
function commonFlaw(photos: ComparedPhoto[]): Fixable | undefined {
  const count = (flaw: Fixable) => photos.filter(({ flaws }) => flaws.includes(flaw)).length;
  const common = photos
    .flatMap(({ flaws }) => flaws)
    .filter((flaw) => flaw !== 'near_duplicate')
    .filter((flaw) => photos[0].flaws.includes(flaw) || count(flaw) >= photos.length / 2);
  const most = Math.max(...common.map(count));
  return common.find((flaw) => count(flaw) === most);
}

function weakestSubScore(photos: ComparedPhoto[]): SubScore {
  const mean = (name: SubScore) => {
    const values = photos.flatMap((photo) => photo[name] ?? []);
    return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : Infinity;
  };
  return SUB_SCORES.reduce((weakest, name) => (mean(name) < mean(weakest) ? name : weakest));
}

/** What a retake should mend first, or undefined where a photo is good enough to share. */
export function retakeTopic(photos: ComparedPhoto[]): Fixable | SubScore | undefined {
  if (photos.some(({ score }) => score >= VERDICT_FLOORS.Shareable)) return undefined;
  return commonFlaw(photos) ?? weakestSubScore(photos);
}
