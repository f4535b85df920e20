import { SUB_SCORES, type ContentType, type SubScore, type Verdict } from './enums';

export type Weights = Record<SubScore, number>;

const WITHOUT_PEOPLE: Weights = { face: 0, pose: 0, background: 0.3, technical: 0.35, impact: 0.35 };

export const WEIGHTS: Record<ContentType, Weights> = {
  single: { face: 0.3, pose: 0.2, background: 0.15, technical: 0.2, impact: 0.15 },
  group: { face: 0.4, pose: 0.15, background: 0.1, technical: 0.2, impact: 0.15 },
  landscape: WITHOUT_PEOPLE,
  pet: WITHOUT_PEOPLE,
  object: WITHOUT_PEOPLE,
};

/** The lowest score of each verdict. */
export const VERDICT_FLOORS: Record<Verdict, number> = { Great: 85, Shareable: 65, Weak: 45, Skip: 0 };

/** Scores this close are within the judge's noise: near-identical frames differ by as much. */
export const NOISE_POINTS = 3;

export const clampScore = (value: number): number => Math.round(Math.min(100, Math.max(0, value)));

export function verdictFor(score: number): Verdict {
  if (score >= VERDICT_FLOORS.Great) return 'Great';
  if (score >= VERDICT_FLOORS.Shareable) return 'Shareable';
  return score >= VERDICT_FLOORS.Weak ? 'Weak' : 'Skip';
}

/** A null sub-score is left out, and the others share its weight. */
export function weightedMean(subScores: Record<SubScore, number | null>, weights: Weights): number {
  let total = 0;
  let weight = 0;
  for (const name of SUB_SCORES) {
    const value = subScores[name];
    if (value === null) continue;
    total += value * weights[name];
    weight += weights[name];
  }
  return total / weight;
}
