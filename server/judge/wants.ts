import type { ContentType } from '@winnow/contract';

import type { Want } from './purposes';
import { showsPeople } from './shot';

interface Content {
  contentType: ContentType;
  /** With those hidden in this frame, so that losing a face cannot make three people a couple. */
  people: number;
}

const SHOWS: Record<Want, (content: Content) => boolean> = {
  one_face: ({ contentType }) => contentType === 'single',
  two_people: ({ contentType, people }) => contentType === 'group' && people <= 2,
  group: ({ contentType }) => contentType === 'group',
  person: showsPeople,
  scenery: ({ contentType }) => contentType === 'landscape',
  pet: ({ contentType }) => contentType === 'pet',
};

/** For each photo, the want that it misses and another photo meets. Where none meets it, none is marked down. */
export function unmetWants(contents: Content[], want?: Want): (Want | undefined)[] {
  const met = contents.map((content) => want !== undefined && SHOWS[want](content));
  return met.map((meets) => (!meets && met.includes(true) ? want : undefined));
}
