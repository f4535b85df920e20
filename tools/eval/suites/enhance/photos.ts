import type { Data, LabelledPhoto } from '../../data';

/** Model-labelled: streets, skylines, fireworks, the moon and an afterglow. */
const NIGHT_SCENE_PATTERN =
  /\/(0049|0116|0141|0202|0263|0300|0401|0465|0598|0839|0926|1158|100700|125700|127401)\.jpg$/;
/** The top fifth of the opinion scores in live-in-the-wild. */
const MIN_GOOD_SCORE = 75;

/** Returns `count` evenly spaced items. Enhancing takes over half a second a photo, so large sets are sampled. */
export const sampleEvenly = <T>(items: T[], count: number): T[] =>
  items.filter((_, index) => (index * count + Math.floor(items.length / 2)) % items.length < count);

/** Highly rated photos, and unrated ones from holidays and phones. */
export function selectGoodPhotos(data: Data): LabelledPhoto[] {
  const highlyRated = data
    .photos('live-in-the-wild')
    .filter(({ label }) => Number(label.mos) >= MIN_GOOD_SCORE);
  return [
    ...sampleEvenly(highlyRated, 20),
    ...sampleEvenly(data.photos('holidays-scenes'), 6),
    ...sampleEvenly(data.photos('phone-series'), 6),
  ];
}

export const selectNightScenes = (data: Data): LabelledPhoto[] =>
  [...data.photos('live-in-the-wild'), ...data.photos('holidays-scenes')].filter(({ name }) =>
    NIGHT_SCENE_PATTERN.test(name),
  );
