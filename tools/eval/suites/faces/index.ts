import type { Suite } from '../../suite';

export const FACE_SUITES: Suite[] = [];
