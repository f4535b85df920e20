import type { Check } from '../shot';

export const PORTRAIT_CHECKS: Check[] = [];
