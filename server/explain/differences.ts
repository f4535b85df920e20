import type { Judgement } from '../judge';
import { CAUSES, type Cause, type Topic } from '../judge/causes';
import type { WeighedFinding } from '../judge/score';
import { showsPeople } from '../judge/shot';
import { maxBy, sum } from '../numbers';
import { sayableFindings } from './sayable';

/** One way in which a photo is worse than another. */
export interface Difference {
  topic: Topic;
  /** The cause that speaks for the topic. */
  cause: Cause;
  /** In points of the overall score. */
  cost: number;
}

/** Less than this is rounding, and nobody would see it. */
const REAL_COST = 0.5;

/** A tagged flaw is surer, and plainer to see, than a matter of degree that costs as much. */
const FLAW_PRIORITY = 1.5;

/** Faults of the whole picture. Where one costs this much it explains its topic: the faces only share it. */
const WHOLE_PICTURE: Cause[] = ['blurred', 'underexposed', 'overexposed'];
const WHOLE_PICTURE_COST = 2;

/** How `photo` falls short of `rival`, the most telling first. */
export function shortfalls(photo: Judgement, rival: Judgement): Difference[] {
  // A smile cannot be called warmer in a photo of a mountain.
  const comparable = ({ cause }: WeighedFinding) =>
    showsPeople(rival.shot) ||
    CAUSES[cause].flaw ||
    !(['face', 'pose'].includes(CAUSES[cause].costs) || cause === 'flat_mood');
  const own = sayableFindings(photo).filter(comparable);

  function gap(counts: (cause: Cause) => boolean) {
    const total = (findings: WeighedFinding[]) =>
      sum(findings.filter(({ cause }) => counts(cause)).map(({ cost }) => cost));
    return total(own) - total(rival.findings);
  }
  const gapOf = (cause: Cause) => gap((other) => other === cause);
  const priority = (cause: Cause) => (CAUSES[cause].flaw ? FLAW_PRIORITY : 1);

  const wholePictureFaults = WHOLE_PICTURE.filter((cause) => gapOf(cause) >= WHOLE_PICTURE_COST);
  // Such a fault is also what makes eyes unreadable, so it is named in their place.
  const causes = [...new Set(own.map(({ cause }) => cause))].filter(
    (cause) => cause !== 'eyes_unseen' || wholePictureFaults.length === 0,
  );
  return [...new Set(causes.map((cause) => CAUSES[cause].topic))]
    .flatMap((topic) => {
      const onTopic = (cause: Cause) => CAUSES[cause].topic === topic;
      const cause =
        wholePictureFaults.find(onTopic) ??
        maxBy(causes.filter(onTopic), (one) => gapOf(one) * priority(one));
      const cost = gap(onTopic);
      return cause && cost >= REAL_COST ? [{ topic, cause, cost }] : [];
    })
    .sort((a, b) => b.cost * priority(b.cause) - a.cost * priority(a.cause));
}

/** The smallest advantage, in overall score points, that is visible in the photos. */
const MIN_VISIBLE_ADVANTAGE = 2;

/** Returns the largest visible advantage of `photo` over `other`, if it has one. */
export const findVisibleAdvantage = (photo: Judgement, other: Judgement): Difference | undefined =>
  shortfalls(other, photo).find(({ cost }) => cost >= MIN_VISIBLE_ADVANTAGE);
