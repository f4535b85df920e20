import { checkFaceBlur } from '../flaws/faceBlur';
import { checkFaceDark } from '../flaws/faceDark';
import { checkLookingAway } from '../flaws/lookingAway';
import { checkFaceLight } from '../qualities/faceLight';
import { checkFaceSoft } from '../qualities/faceSoft';
import { checkFlatMood } from '../qualities/flatMood';
import { checkGazeOff } from '../qualities/gazeOff';
import { checkHeadAngle } from '../qualities/headAngle';
import { checkWeakSmile } from '../qualities/weakSmile';
import type { Check } from '../shot';

export const PORTRAIT_CHECKS: Check[] = [
  checkLookingAway,
  checkFaceBlur,
  checkFaceDark,
  checkGazeOff,
  checkWeakSmile,
  checkFaceSoft,
  checkFaceLight,
  checkHeadAngle,
  checkFlatMood,
];
