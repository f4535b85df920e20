import { exposure } from '../qualities/exposure';
import type { Check } from '../shot';

export const SCENE_CHECKS: Check[] = [exposure];
