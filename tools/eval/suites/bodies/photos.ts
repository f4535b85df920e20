import type { Data, LabelledPhoto } from '../../data';

/** A photo with a known label for one flaw. */
export interface FlawSample {
  caption: string;
  jpeg: Buffer;
  hasFlaw: boolean;
}

/** The photos that `fileNamesBySet` lists, as space-separated file names without extension. */
export function selectPhotos(data: Data, fileNamesBySet: Record<string, string>): LabelledPhoto[] {
  return Object.entries(fileNamesBySet).flatMap(([set, fileNames]) => {
    const names = fileNames.split(' ').map((fileName) => `${set}/${fileName}.jpg`);
    return data.photos(set).filter(({ name }) => names.includes(name));
  });
}
