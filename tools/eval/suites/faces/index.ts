import type { Suite } from '../../suite';
import { BLINK_BURSTS_SUITE, GROUP_BURSTS_SUITE } from './bursts';
import { DETECTION_SUITE } from './detection';
import { FAIRFACE_SUITE } from './fairFace';
import { MATCHING_SUITE } from './matching';

export const FACE_SUITES: Suite[] = [
  GROUP_BURSTS_SUITE,
  BLINK_BURSTS_SUITE,
  FAIRFACE_SUITE,
  MATCHING_SUITE,
  DETECTION_SUITE,
];
