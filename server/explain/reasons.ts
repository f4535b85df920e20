import { NOISE_POINTS } from '@winnow/contract';

import type { Judgement } from '../judge';
import { CAUSES, type Cause } from '../judge/causes';
import { showsPeople } from '../judge/shot';
import { maxBy, sum } from '../numbers';
import { findVisibleAdvantage, shortfalls } from './differences';
import { canPraiseTopic } from './sayable';
import type { Say } from './sentences';
import { getGroupVariants, getSubjectVariants } from './variants';

interface Reason {
  text: string;
  /** What the text names, so that no note repeats it. */
  cause?: Cause;
}

const isClose = (winner: Judgement, other: Judgement) => winner.score - other.score <= NOISE_POINTS;

/** Names the topic on which the other photos lost the most points, weighting higher ranks more. */
export function buildWinnerReason([winner, ...losers]: Judgement[], translate: Say): Reason {
  if (losers[0].unmetRequirement && !winner.unmetRequirement) return { text: translate('won.purpose') };
  const runnerUpTopic = findVisibleAdvantage(losers[0], winner)?.topic;
  const advantages = losers
    .flatMap((loser) =>
      shortfalls(loser, winner).map(({ topic, cost }) => ({ topic, weight: cost / (loser.rank - 1) })),
    )
    .filter(({ topic }) => topic !== runnerUpTopic && canPraiseTopic(winner, topic));
  const largestAdvantage = maxBy(advantages, ({ topic }) =>
    sum(advantages.filter((advantage) => advantage.topic === topic).map(({ weight }) => weight)),
  );
  const key = largestAdvantage?.topic ?? (isClose(winner, losers[0]) ? 'narrowly' : 'overall');
  return { text: translate(`won.${key}`, getGroupVariants(winner)) };
}

/** Names the largest difference between `photo` and `winner`. */
export function buildLoserReason(photo: Judgement, winner: Judgement, translate: Say): Reason {
  const cause = shortfalls(photo, winner).at(0)?.cause;
  const flaw = cause && CAUSES[cause].flaw;
  if (photo.unmetRequirement && !winner.unmetRequirement && flaw !== 'eyes_closed') {
    return { text: translate(`unsuited.${photo.unmetRequirement}`) };
  }
  if (!cause) {
    if (!isClose(winner, photo)) return { text: translate('general.behind') };
    return { text: translate(photo.duplicateOfRank === 1 ? 'general.twinOfWinner' : 'general.close') };
  }

  const faultText = translate(`lost.${cause}`, getSubjectVariants(photo, cause));
  if (!flaw || !showsPeople(winner.shot) || !canPraiseTopic(winner, CAUSES[cause].topic)) {
    return { text: faultText, cause };
  }
  const contrastText = translate(`winnerAvoids.${flaw}`, getGroupVariants(winner));
  return { text: translate('general.twoSentences', [], { first: faultText, second: contrastText }), cause };
}
