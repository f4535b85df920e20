import type { ContentType, PhotoHint } from '@winnow/contract';

import type { Box } from '../geometry';
import { sum } from '../numbers';
import type { Measurements } from '../vision/measure';
import type { Cause } from './causes';
import type { PhotoPeople } from './people';

/** One photo's measurements, plus the fields that are derived from the whole set. */
export interface Shot extends Measurements {
  hint: PhotoHint;
  people: PhotoPeople;
  contentType: ContentType;
}

/** One thing that holds a photo back. A sub-score is 100 less the points of its findings. */
export interface Finding {
  cause: Cause;
  points: number;
  /** Where it shows. */
  box?: Box;
  /** Whose it is, by their number across the set. */
  person?: number;
}

export const sumPoints = (findings: Finding[]): number => sum(findings.map(({ points }) => points));

/** Looks at one photo. `set` holds every photo of the request, this one too. */
export type Check = (shot: Shot, set: Shot[]) => Finding[];

export const showsPeople = ({ contentType }: { contentType: ContentType }): boolean =>
  contentType === 'single' || contentType === 'group';
