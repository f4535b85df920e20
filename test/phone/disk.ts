import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';

export function writeToCache(folder: string, extension: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, folder, `${randomUUID()}.${extension}`);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(content);
  return file.uri;
}

const filesUnder = (directory: Directory): string[] =>
  directory.list().flatMap((entry) => (entry instanceof Directory ? filesUnder(entry) : entry.uri));

/** Every file that the app holds, as `cache/…` or `document/…`. */
export const appFiles = () =>
  [Paths.cache, Paths.document]
    .flatMap(filesUnder)
    .map((uri) => uri.replace('file:///mock/', ''))
    .sort();

export function wipeDisk() {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
}
