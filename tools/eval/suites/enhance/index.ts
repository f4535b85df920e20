import type { Suite } from '../../suite';
import { DEGRADATION_SUITE } from './degradations';
import { PRESERVATION_SUITE } from './preservation';
import { REFERENCE_SUITE } from './references';

export const ENHANCE_SUITES: Suite[] = [REFERENCE_SUITE, DEGRADATION_SUITE, PRESERVATION_SUITE];
