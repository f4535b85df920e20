import type { Suite } from '../../suite';
import { CONTENT_TYPE_SUITE } from './contentType';
import { DEGRADED_COPIES_SUITE, LANDSCAPE_SUITE } from './copies';
import { DUPLICATES_SUITE } from './duplicates';
import { OPINION_SUITE } from './opinion';
import { SERIES_SUITE } from './series';

export const SCENE_SUITES: Suite[] = [
  SERIES_SUITE,
  OPINION_SUITE,
  CONTENT_TYPE_SUITE,
  DUPLICATES_SUITE,
  LANDSCAPE_SUITE,
  DEGRADED_COPIES_SUITE,
];
