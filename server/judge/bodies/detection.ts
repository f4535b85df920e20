import type { Box } from '../../geometry';
import { maxBy } from '../../numbers';
import type { Cause } from '../causes';
import type { Check, Shot } from '../shot';
import { listRetakes, smoothAcrossRetakes } from './retakes';
import { findSameSubject, listBodySubjects, type BodySubject } from './subjects';

export interface Detection {
  /** 0 when the flaw is certainly absent, 1 when it is certainly present. */
  evidence: number;
  box: Box;
}

/** The values of a measurement at which the evidence is 0 and 1, for `ramp`. The midpoint is the threshold. */
export type Range = readonly [absent: number, present: number];

export const EVIDENCE_THRESHOLD = 0.5;
/** Each range spans the models' noise, so only evidence near its opposite ends is a real difference. */
const EVIDENCE_NOISE = 0.45;

export const selectStrongest = (detections: Detection[]): Detection | undefined =>
  maxBy(detections, ({ evidence }) => evidence);

/** Whether `evidence` reaches the threshold once it is smoothed with `retakeEvidence`, which includes it. */
export const isConfirmed = (evidence: number, retakeEvidence: number[], noise = EVIDENCE_NOISE): boolean =>
  smoothAcrossRetakes(evidence, retakeEvidence, noise) >= EVIDENCE_THRESHOLD;

/** Creates a check that runs `detectFlaw` on each subject and divides `points` among the confirmed ones. */
export function createBodyCheck(
  cause: Cause,
  points: number,
  detectFlaw: (subject: BodySubject, shot: Shot) => Detection | undefined,
  noise?: number,
): Check {
  return (shot, set) => {
    const confirmed = listBodySubjects(shot).flatMap((subject) => {
      const detection = detectFlaw(subject, shot);
      if (!detection?.evidence) return [];
      const retakeEvidence = listRetakes(shot, set).flatMap((frame) => {
        const sameSubject = frame === shot ? subject : findSameSubject(subject, frame);
        return sameSubject ? (detectFlaw(sameSubject, frame)?.evidence ?? 0) : [];
      });
      return isConfirmed(detection.evidence, retakeEvidence, noise)
        ? { box: detection.box, person: subject.person }
        : [];
    });
    return confirmed.map((location) => ({ cause, points: points / confirmed.length, ...location }));
  };
}
