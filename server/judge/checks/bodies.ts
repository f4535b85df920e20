import { clenchedHand, handOverFace, splayedHand } from '../flaws/awkwardHands';
import { clutteredBackground } from '../flaws/clutteredBackground';
import { cutFoot, cutHand } from '../flaws/croppedLimbs';
import { objectFromHead } from '../flaws/objectFromHead';
import { slouch, stiffPose } from '../flaws/posture';
import { stranger } from '../flaws/stranger';
import { bodyPartial } from '../qualities/bodyPartial';
import { busyBackground } from '../qualities/busyBackground';
import { uneasyPose } from '../qualities/uneasyPose';
import type { Check } from '../shot';

export const BODY_CHECKS: Check[] = [
  slouch,
  stiffPose,
  handOverFace,
  clenchedHand,
  splayedHand,
  cutFoot,
  cutHand,
  uneasyPose,
  bodyPartial,
  clutteredBackground,
  objectFromHead,
  stranger,
  busyBackground,
];
