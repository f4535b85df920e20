import type { JudgedPhoto, Language } from '@winnow/contract';

import type { Judgement } from '../judge';
import { evidenceOf } from './evidence';
import { notesOn } from './notes';
import { whyItLost, whyItWon } from './reasons';
import { maySay } from './sayable';
import { sentencesIn } from './sentences';

type Explanation = Pick<JudgedPhoto, 'flaws' | 'reason' | 'notes' | 'subjects' | 'flawPlaces'>;

/** All that is said of one photo of a ranking, which runs best first. */
export function explain(photo: Judgement, ranking: Judgement[], language: Language): Explanation {
  const say = sentencesIn(language);
  const [winner] = ranking;
  const reason = photo === winner ? whyItWon(ranking, say) : whyItLost(photo, winner, say);
  const flaws = photo.flaws.filter((flaw) => maySay(photo, flaw));
  return {
    flaws: photo.duplicateOfRank ? [...flaws, 'near_duplicate'] : flaws,
    reason: reason.text,
    notes: notesOn(photo, winner, say, reason.cause),
    ...evidenceOf(photo),
  };
}
