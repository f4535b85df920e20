import type { Suite } from '../../suite';

export const PORTRAIT_SUITES: Suite[] = [];
