import {
  SUB_SCORES,
  VERDICT_FLOORS,
  weightedMean,
  WEIGHTS,
  type ContentType,
  type SubScore,
  type Weights,
} from '@winnow/contract';

import { clamp, ramp, sum } from '../numbers';
import { CAUSES } from './causes';
import { factorOf, type Emphasis } from './purposes';
import type { Finding } from './shot';

/** A finding with what it takes off the overall score. */
export interface WeighedFinding extends Finding {
  cost: number;
}

export interface Scores {
  /** The same for every purpose. */
  subScores: Record<SubScore, number>;
  /** Not rounded, so that it orders close photos. */
  score: number;
  findings: WeighedFinding[];
}

/** The share of the score lost as a sub-score falls from Shareable to 0: no background redeems a ruined face. */
const DRAG: Record<SubScore, number> = {
  face: 0.3,
  technical: 0.4,
  pose: 0.15,
  background: 0.15,
  impact: 0.15,
};

/** A flaw that the purpose counts at less than this does not bar Great: looking away, on a trip. */
const FORGIVEN_FACTOR = 0.5;

/** Scores from this far below a ceiling up to 100 are squeezed under it, and so keep their order. */
const CEILING_ROOM = 14;

const forEachSubScore = (value: (name: SubScore) => number): Record<SubScore, number> => ({
  face: value('face'),
  pose: value('pose'),
  background: value('background'),
  technical: value('technical'),
  impact: value('impact'),
});

const subScoresOf = (findings: Finding[]) =>
  forEachSubScore((name) => {
    const points = findings
      .filter(({ cause }) => CAUSES[cause].costs === name)
      .map((finding) => finding.points);
    return clamp(100 - sum(points), 0, 100);
  });

function weightsFor(contentType: ContentType, emphasis: Emphasis): Weights {
  const weights = forEachSubScore((name) => WEIGHTS[contentType][name] * (emphasis.weights?.[name] ?? 1));
  return forEachSubScore((name) => weights[name] / sum(Object.values(weights)));
}

/** A blink is at best Weak, and a photo with any flaw that matters is not Great. */
function ceilingOf(findings: Finding[], emphasis: Emphasis): number {
  const flaws = findings
    .filter(({ cause }) => factorOf(cause, emphasis) >= FORGIVEN_FACTOR)
    .flatMap(({ cause }) => CAUSES[cause].flaw ?? []);
  if (flaws.includes('eyes_closed')) return VERDICT_FLOORS.Shareable - 1;
  return flaws.length > 0 ? VERDICT_FLOORS.Great - 1 : 100;
}

export function scorePhoto(found: Finding[], contentType: ContentType, emphasis: Emphasis): Scores {
  const weights = weightsFor(contentType, emphasis);
  const findings = found.filter(({ cause, points }) => points > 0 && weights[CAUSES[cause].costs] > 0);
  const emphasised = findings.map((one) => ({ ...one, points: one.points * factorOf(one.cause, emphasis) }));
  const parts = subScoresOf(emphasised);
  const dragged = SUB_SCORES.reduce(
    (score, name) => score * (1 - DRAG[name] * ramp(parts[name], VERDICT_FLOORS.Shareable, 0)),
    weightedMean(parts, weights),
  );
  const knee = ceilingOf(findings, emphasis) - CEILING_ROOM;
  return {
    subScores: subScoresOf(findings),
    score: Math.min(dragged, knee + CEILING_ROOM * ramp(dragged, knee, 100)),
    findings: findings.map((one, i) => ({
      ...one,
      cost: emphasised[i].points * weights[CAUSES[one.cause].costs],
    })),
  };
}
