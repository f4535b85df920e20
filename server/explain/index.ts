import type { JudgedPhoto, Language } from '@winnow/contract';

import type { Judgement } from '../judge';
import { buildEvidence } from './evidence';
import { buildNotes } from './notes';
import { buildLoserReason, buildWinnerReason } from './reasons';
import { maySay } from './sayable';
import { sentencesIn } from './sentences';

type Explanation = Pick<JudgedPhoto, 'flaws' | 'reason' | 'notes' | 'subjects' | 'flawPlaces'>;

/** Builds the text and evidence for `photo`. `ranking` holds the whole set in rank order. */
export function explainPhoto(photo: Judgement, ranking: Judgement[], language: Language): Explanation {
  const translate = sentencesIn(language);
  const [winner] = ranking;
  const reason =
    photo === winner ? buildWinnerReason(ranking, translate) : buildLoserReason(photo, winner, translate);
  const flaws = photo.flaws.filter((flaw) => maySay(photo, flaw));
  return {
    flaws: photo.duplicateOfRank ? [...flaws, 'near_duplicate'] : flaws,
    reason: reason.text,
    notes: buildNotes(photo, winner, translate, reason.cause),
    ...buildEvidence(photo),
  };
}
