import type { Suite } from '../../suite';

export const BODY_SUITES: Suite[] = [];
