import { checkBlownSky } from '../qualities/blownSky';
import { checkBusySurroundings } from '../qualities/busySurroundings';
import { checkDistractions } from '../qualities/distractions';
import { checkBalance, checkSubjectCrop, checkSubjectSize } from '../qualities/framing';
import { checkObstruction } from '../qualities/obstruction';
import { checkTechnicalQuality } from '../qualities/technical';
import { checkTilt } from '../qualities/tilt';
import { checkVividness } from '../qualities/vividness';
import type { Check } from '../shot';

export const SCENE_CHECKS: Check[] = [
  checkTechnicalQuality,
  checkTilt,
  checkBalance,
  checkSubjectSize,
  checkSubjectCrop,
  checkVividness,
  checkObstruction,
  checkBlownSky,
  checkBusySurroundings,
  checkDistractions,
];
