import type { Suite } from '../../suite';

export const SCENE_SUITES: Suite[] = [];
