import { checkEyesClosed } from '../flaws/eyesClosed';
import { checkEyesNarrower } from '../qualities/eyesNarrower';
import { checkEyesUnseen } from '../qualities/eyesUnseen';
import { checkFaceCut } from '../qualities/faceCut';
import { checkSubjectMissing } from '../qualities/subjectMissing';
import type { Check } from '../shot';

export const FACE_CHECKS: Check[] = [
  checkEyesClosed,
  checkEyesNarrower,
  checkEyesUnseen,
  checkSubjectMissing,
  checkFaceCut,
];
