import { exposure } from '../qualities/exposure';
import { checkSharpness } from '../qualities/sharpness';
import type { Check } from '../shot';

export const SCENE_CHECKS: Check[] = [exposure, checkSharpness];
