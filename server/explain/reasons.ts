import { NOISE_POINTS } from '@winnow/contract';

import type { Judgement } from '../judge';
import { CAUSES, type Cause } from '../judge/causes';
import { showsPeople } from '../judge/shot';
import { maxBy, sum } from '../numbers';
import { shortfalls } from './differences';
import { mayPraise } from './sayable';
import type { Say } from './sentences';
import { groupOrNot, whoHas } from './who';

interface Reason {
  text: string;
  /** What the text names, so that no note repeats it. */
  cause?: Cause;
}

const isClose = (winner: Judgement, other: Judgement) => winner.score - other.score <= NOISE_POINTS;

/** What the others lost on most, counting the nearer rivals for more. */
export function whyItWon([winner, ...losers]: Judgement[], say: Say): Reason {
  if (losers[0].unmetWant) return { text: say('won.purpose') };
  const leads = losers
    .flatMap((loser) =>
      shortfalls(loser, winner).map(({ topic, cost }) => ({ topic, weight: cost / (loser.rank - 1) })),
    )
    .filter(({ topic }) => mayPraise(winner, topic));
  const best = maxBy(leads, ({ topic }) =>
    sum(leads.filter((lead) => lead.topic === topic).map(({ weight }) => weight)),
  );
  const strength = best?.topic ?? (isClose(winner, losers[0]) ? 'narrowly' : 'overall');
  return { text: say(`won.${strength}`, groupOrNot(winner)) };
}

/** The largest real difference from the winner. */
export function whyItLost(photo: Judgement, winner: Judgement, say: Say): Reason {
  const cause = shortfalls(photo, winner).at(0)?.cause;
  const flaw = cause && CAUSES[cause].flaw;
  if (photo.unmetWant && flaw !== 'eyes_closed') return { text: say(`unsuited.${photo.unmetWant}`) };
  if (!cause) {
    if (!isClose(winner, photo)) return { text: say('general.behind') };
    return { text: say(photo.duplicateOfRank === 1 ? 'general.twinOfWinner' : 'general.close') };
  }

  const fault = say(`lost.${cause}`, whoHas(photo, cause));
  if (!flaw || !showsPeople(winner.shot) || !mayPraise(winner, CAUSES[cause].topic))
    return { text: fault, cause };
  const contrast = say(`winnerAvoids.${flaw}`, groupOrNot(winner));
  return { text: say('general.twoSentences', [], { first: fault, second: contrast }), cause };
}
