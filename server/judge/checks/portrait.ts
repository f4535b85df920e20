import { checkFaceBlur } from '../flaws/faceBlur';
import { checkFaceDark } from '../flaws/faceDark';
import { checkForcedSmile } from '../flaws/forcedSmile';
import { checkLookingAway } from '../flaws/lookingAway';
import { checkSkinTone } from '../flaws/skinTone';
import { checkFaceLight } from '../qualities/faceLight';
import { checkFaceSoft } from '../qualities/faceSoft';
import { checkFlatMood } from '../qualities/flatMood';
import { checkGazeOff } from '../qualities/gazeOff';
import { checkHeadAngle } from '../qualities/headAngle';
import { checkMidExpression } from '../qualities/midExpression';
import { checkWeakSmile } from '../qualities/weakSmile';
import type { Check } from '../shot';

export const PORTRAIT_CHECKS: Check[] = [
  checkForcedSmile,
  checkLookingAway,
  checkFaceBlur,
  checkFaceDark,
  checkSkinTone,
  checkGazeOff,
  checkWeakSmile,
  checkMidExpression,
  checkFaceSoft,
  checkFaceLight,
  checkHeadAngle,
  checkFlatMood,
];
