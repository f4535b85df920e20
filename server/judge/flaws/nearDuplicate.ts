import type { Shot } from '../shot';

export const areNearDuplicates = (a: Shot, b: Shot): boolean => a.hash === b.hash;
