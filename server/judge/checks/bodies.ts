import { findClearerFrame, inheritFindings } from '../bodies/clearerFrame';
import { checkClenchedHands, checkHandOverFace, checkSplayedHands } from '../flaws/awkwardHands';
import { checkClutteredBackground } from '../flaws/clutteredBackground';
import { checkCutFeet, checkCutHands } from '../flaws/croppedLimbs';
import { checkObjectFromHead } from '../flaws/objectFromHead';
import { checkSlouch, checkStiffness } from '../flaws/posture';
import { checkStrangers } from '../flaws/stranger';
import { checkBodyPartial } from '../qualities/bodyPartial';
import { checkBusyBackground } from '../qualities/busyBackground';
import { checkUneasyPose } from '../qualities/uneasyPose';
import { showsPeople, type Check } from '../shot';

const CHECKS: Check[] = [
  checkSlouch,
  checkStiffness,
  checkHandOverFace,
  checkClenchedHands,
  checkSplayedHands,
  checkCutFeet,
  checkCutHands,
  checkUneasyPose,
  checkBodyPartial,
  checkClutteredBackground,
  checkObjectFromHead,
  checkStrangers,
  checkBusyBackground,
];

const checkPoseAndBackground: Check = (shot, set) => {
  if (!showsPeople(shot)) return [];
  const clearerFrame = findClearerFrame(shot, set);
  return CHECKS.flatMap((check) =>
    clearerFrame ? inheritFindings(check, shot, clearerFrame, set) : check(shot, set),
  );
};

export const BODY_CHECKS: Check[] = [checkPoseAndBackground];
