import { EYE_HINT_BELOW, type PhotoHint } from '@winnow/contract';

import type { DetectedFace, FaceSignal } from '@/types';

import type { FaceCheckResult } from '../types';

function lowest(values: (number | null)[]): number | null {
  const known = values.filter((value) => value !== null);
  return known.length > 0 ? Math.min(...known) : null;
}

export function faceSignalOf(photoId: string, result: FaceCheckResult): FaceSignal {
  const faces = result.status === 'checked' ? result.faces : [];
  return {
    photoId,
    // Never 0 for a failed check, since 0 tells the server to report no face flaws.
    faceCount: result.status === 'checked' ? faces.length : null,
    leftEyeOpen: lowest(faces.map((face) => face.leftEyeOpen)),
    rightEyeOpen: lowest(faces.map((face) => face.rightEyeOpen)),
    smiling: lowest(faces.map((face) => face.smiling)),
    faces,
  };
}

const isLow = (value: number | null) => value !== null && value < EYE_HINT_BELOW;

const lowEyes = ({ leftEyeOpen, rightEyeOpen }: DetectedFace | FaceSignal) => ({
  ...(isLow(leftEyeOpen) && { leftEyeOpen }),
  ...(isLow(rightEyeOpen) && { rightEyeOpen }),
});

/** What the server is told: the count, and only those eyes that look closed. */
export function hintOf(signal: FaceSignal): PhotoHint {
  const faces = signal.faces
    .filter((face) => isLow(face.leftEyeOpen) || isLow(face.rightEyeOpen))
    .map((face) => ({ ...lowEyes(face), box: face.box }));
  return { faceCount: signal.faceCount, ...lowEyes(signal), ...(faces.length > 0 && { faces }) };
}
