import type { Check } from '../shot';

export const FACE_CHECKS: Check[] = [
  ({ cast }) =>
    cast.subjects
      .filter(({ eyes }) => eyes === 'closed')
      .map(({ person, face }) => ({ cause: 'eyes_shut', points: 60, person, box: face.box })),
];
