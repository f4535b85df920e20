import type { Emphasis, Want } from './purposes';
import { showsPeople, type Shot } from './shot';

const SHOWS: Record<Want, (shot: Shot) => boolean> = {
  one_face: ({ contentType }) => contentType === 'single',
  // Hiding a face must not make three people a couple.
  two_people: ({ contentType, cast }) =>
    contentType === 'group' && cast.subjects.length + cast.missing.length <= 2,
  group: ({ contentType }) => contentType === 'group',
  person: showsPeople,
  scenery: ({ contentType }) => contentType === 'landscape',
  pet: ({ contentType }) => contentType === 'pet',
};

/** What the purpose wants and this photo does not show. Where no photo shows it, none is marked down. */
export const unmetWantOf = (shot: Shot, set: Shot[], { wants }: Emphasis): Want | undefined =>
  wants && !SHOWS[wants](shot) && set.some(SHOWS[wants]) ? wants : undefined;
