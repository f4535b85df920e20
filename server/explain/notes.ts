import type { Judgement } from '../judge';
import { CAUSES, type Cause } from '../judge/causes';
import { showsPeople } from '../judge/shot';
import { findVisibleAdvantage } from './differences';
import { sayableFindings } from './sayable';
import type { Say } from './sentences';
import { getGroupVariants, getSubjectVariants } from './variants';

/** Beyond this score gap to the winner, an advantage usually comes from blur or darkness hiding a fault. */
const MAX_ADVANTAGE_SCORE_GAP = 15;

/** Builds the notes for `photo`, omitting `reasonCause`, which its reason already names. */
export function buildNotes(
  photo: Judgement,
  winner: Judgement,
  translate: Say,
  reasonCause?: Cause,
): string[] {
  const { shot, duplicateOfRank } = photo;
  const notes = [...new Set(sayableFindings(photo).map(({ cause }) => cause))]
    .filter((cause) => CAUSES[cause].flaw && cause !== reasonCause)
    .map((cause) => translate(`lost.${cause}`, getSubjectVariants(photo, cause)));

  if (duplicateOfRank) notes.unshift(translate('general.duplicate', [], { rank: duplicateOfRank }));

  const isComparable =
    shot.contentType === winner.shot.contentType && winner.score - photo.score <= MAX_ADVANTAGE_SCORE_GAP;
  const advantage = isComparable && findVisibleAdvantage(photo, winner);
  if (advantage) notes.push(translate(`beatsWinner.${advantage.topic}`, getGroupVariants(photo)));

  if (showsPeople(shot) && shot.people.subjects.some(({ eyes }) => eyes === 'unknown')) {
    notes.push(translate('general.eyesUnchecked', getGroupVariants(photo)));
  }
  return notes;
}
