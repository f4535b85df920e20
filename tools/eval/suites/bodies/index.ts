import type { Suite } from '../../suite';
import { BACKGROUND_SUITE, POSE_SUITE } from './flaws';
import { STABILITY_SUITE } from './stability';

export const BODY_SUITES: Suite[] = [POSE_SUITE, BACKGROUND_SUITE, STABILITY_SUITE];
