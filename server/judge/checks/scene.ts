import { checkBlownSky } from '../qualities/blownSky';
import { checkBusySurroundings } from '../qualities/busySurroundings';
import { checkBalance, checkSubjectCrop, checkSubjectSize } from '../qualities/framing';
import { checkObstruction } from '../qualities/obstruction';
import { checkTechnicalQuality } from '../qualities/technical';
import { checkTilt } from '../qualities/tilt';
import { checkDullColour, checkFlatLight } from '../qualities/vividness';
import type { Check } from '../shot';

export const SCENE_CHECKS: Check[] = [
  checkTechnicalQuality,
  checkTilt,
  checkBalance,
  checkSubjectSize,
  checkSubjectCrop,
  checkFlatLight,
  checkDullColour,
  checkObstruction,
  checkBlownSky,
  checkBusySurroundings,
];
