import type { Judgement } from '../judge';
import { CAUSES, type Cause } from '../judge/causes';
import { showsPeople } from '../judge/shot';
import { shortfalls } from './differences';
import { sayableFindings } from './sayable';
import type { Say } from './sentences';
import { groupOrNot, whoHas } from './who';

/** Where a loser beats the winner by this many points of the overall score, people can see it. */
const VISIBLE_LEAD = 2;

/** Further behind the winner than this, a photo's lead is more often blur or darkness hiding a fault. */
const CONTENDER_GAP = 15;

/** What else is worth knowing, beyond the cause that the reason has `told`. */
export function notesOn(photo: Judgement, winner: Judgement, say: Say, told?: Cause): string[] {
  const { shot, duplicateOfRank } = photo;
  const notes = [...new Set(sayableFindings(photo).map(({ cause }) => cause))]
    .filter((cause) => CAUSES[cause].flaw && cause !== told)
    .map((cause) => say(`lost.${cause}`, whoHas(photo, cause)));

  if (duplicateOfRank) notes.unshift(say('general.duplicate', [], { rank: duplicateOfRank }));

  const isContender =
    shot.contentType === winner.shot.contentType && winner.score - photo.score <= CONTENDER_GAP;
  const lead = isContender && shortfalls(winner, photo).find(({ cost }) => cost >= VISIBLE_LEAD);
  if (lead) notes.push(say(`beatsWinner.${lead.topic}`, groupOrNot(photo)));

  if (showsPeople(shot) && shot.cast.subjects.some(({ eyes }) => eyes === 'unknown')) {
    notes.push(say('general.eyesUnchecked', groupOrNot(photo)));
  }
  return notes;
}
