import type { Data, LabelledPhoto } from '../../data';

const takeEveryNth = <T>(items: T[], step: number): T[] => items.filter((_, index) => index % step === 0);

const listFirstFrames = (data: Data, setName: string) => data.series(setName).map(([first]) => first);

/** Photos of every content type, among them studio portraits and sunsets. */
export const listMixedPhotos = (data: Data): LabelledPhoto[] => [
  ...takeEveryNth(data.photos('content-type'), 8),
  ...takeEveryNth(listFirstFrames(data, 'holidays-scenes'), 8),
  ...takeEveryNth(listFirstFrames(data, 'group-bursts'), 3),
  ...takeEveryNth(listFirstFrames(data, 'blink-bursts'), 3),
  ...takeEveryNth(data.photos('portraits-london'), 30),
  ...listFirstFrames(data, 'phone-series'),
];

/** Coasts, forests, mountains and open country, with or without a visible horizon. */
export const listLandscapes = (data: Data): LabelledPhoto[] =>
  data.photos('content-type').filter(({ label }) => label.content_type === 'landscape');
