import type { Finding } from '../shot';
import type { Subject } from './types';

/** Weight of the worst subject's points; the mean over all subjects gets the rest. One blink in ten costs 73%. */
const WORST_SUBJECT_WEIGHT = 0.7;

/** What one subject would cost a photo that showed nobody else. */
export type SubjectPenalty = Pick<Finding, 'cause' | 'points'>;

/**
 * Returns a finding for each penalised subject, worst first. Their points sum to a weighted mean of the worst
 * and the average penalty, so every subject counts, the worst most, and a larger group does not cost more.
 */
export function aggregateSubjectPenalties(
  subjects: Subject[],
  getPenalty: (subject: Subject) => SubjectPenalty | undefined,
): Finding[] {
  const findings = subjects.flatMap((subject) => {
    const penalty = getPenalty(subject);
    return penalty && penalty.points > 0
      ? [{ ...penalty, person: subject.person, box: subject.face.box }]
      : [];
  });
  const weightPerSubject = (1 - WORST_SUBJECT_WEIGHT) / subjects.length;
  return findings
    .sort((a, b) => b.points - a.points)
    .map((finding, index) => {
      const weight = weightPerSubject + (index === 0 ? WORST_SUBJECT_WEIGHT : 0);
      return { ...finding, points: finding.points * weight };
    });
}
