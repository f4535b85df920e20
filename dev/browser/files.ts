import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { Files } from '@/services/types';

import { addressOf, forgetAddress, readBlob } from './blobs';

const store = createStore('winnow-files', 'files');

const pathsUnder = async (path: string) =>
  (await keys<string>(store)).filter((key) => key === path || key.startsWith(`${path}/`));

/** Kept files are blobs in IndexedDB. Temporary ones are `blob:` addresses, which a reload sweeps away. */
export const files: Files = {
  writeTemporary: async (bytes, type) => URL.createObjectURL(new Blob([bytes], { type })),
  discard: async (uri) => URL.revokeObjectURL(uri),
  sweep: async () => {},
  attach: async (form, field, uri) => form.append(field, await readBlob(uri), 'photo.jpg'),

  keep: async (uri, path) => set(path, await readBlob(uri), store),
  async locate(path) {
    const blob = await get<Blob>(path, store);
    return blob ? { uri: addressOf(path, blob), bytes: blob.size } : null;
  },
  async list(folder) {
    const names = (await pathsUnder(folder)).map((path) => path.slice(folder.length + 1).split('/')[0]);
    return [...new Set(names)];
  },
  async remove(path) {
    const paths = await pathsUnder(path);
    await delMany(paths, store);
    paths.forEach(forgetAddress);
  },
};
