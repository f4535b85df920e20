import type { Data, LabelledPhoto } from './data';

export const listFrontPortraits = (data: Data): LabelledPhoto[] =>
  data.photos('portraits-london').filter(({ label }) => label.view === 'front');

export const listPeoplePhotos = (data: Data): LabelledPhoto[] =>
  data.photos('content-type').filter(({ label }) => ['single', 'group'].includes(label.content_type));

export const pickCyclically = <T>(items: T[], index: number): T => items[index % items.length];
