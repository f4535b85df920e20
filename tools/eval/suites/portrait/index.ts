import type { Suite } from '../../suite';
import { COMPOSITES_SUITE } from './composites';
import { FLAG_RATES_SUITE } from './flagRates';
import { GENKI_SUITE } from './genki';
import { LONDON_SUITE } from './london';
import { RANKINGS_SUITE } from './rankings';

export const PORTRAIT_SUITES: Suite[] = [
  RANKINGS_SUITE,
  LONDON_SUITE,
  COMPOSITES_SUITE,
  GENKI_SUITE,
  FLAG_RATES_SUITE,
];
