import type { Suite } from '../../suite';
import { references } from './references';
import { repairs } from './repairs';
import { restraint } from './restraint';

export const ENHANCE_SUITES: Suite[] = [references, repairs, restraint];
