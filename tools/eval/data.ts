import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

type Label = Record<string, string>;

export interface LabelledPhoto {
  /** The set and the file's name, for captions only: it can give the answer away. */
  name: string;
  jpeg: Buffer;
  label: Label;
}

export type Data = ReturnType<typeof openData>;

/** A folder of labelled sets, each with `images/` and `labels.csv`. */
export function openData(folder: string) {
  const read = (set: string, file: string) => readFileSync(path.join(folder, set, file));

  const table = (set: string, file = 'labels.csv') =>
    parse<Label>(read(set, file), { columns: true, bom: true });

  const photos = (set: string): LabelledPhoto[] =>
    table(set).map((label) => ({
      name: `${set}/${path.basename(label.file)}`,
      jpeg: read(set, label.file),
      label,
    }));

  /** The set's photos, grouped by its `series` column. */
  function series(set: string): LabelledPhoto[][] {
    const all = photos(set);
    const names = new Set(all.map(({ label }) => label.series));
    return [...names].map((name) => all.filter(({ label }) => label.series === name));
  }

  return { read, table, photos, series };
}
