import { createStore, del, get, set, values } from 'idb-keyval';

import { addressOf, forgetAddress } from './blobs';

export interface GalleryItem {
  id: string;
  name: string;
  blob: Blob;
  addedAt: number;
}

const store = createStore('winnow-gallery', 'items');
const changes = new EventTarget();

export function onItemsChange(listener: () => void): () => void {
  changes.addEventListener('change', listener);
  return () => changes.removeEventListener('change', listener);
}

export const itemAddress = ({ id, blob }: GalleryItem): string => addressOf(id, blob);

export const findItem = (id: string): Promise<GalleryItem | undefined> => get(id, store);

/** Newest first. */
export const listItems = async (): Promise<GalleryItem[]> =>
  (await values<GalleryItem>(store)).sort((a, b) => b.addedAt - a.addedAt);

export async function addItem(id: string, name: string, blob: Blob): Promise<GalleryItem> {
  const item = { id, name, blob, addedAt: Date.now() };
  await set(id, item, store);
  changes.dispatchEvent(new Event('change'));
  return item;
}

export async function deleteItem(id: string): Promise<void> {
  await del(id, store);
  forgetAddress(id);
  changes.dispatchEvent(new Event('change'));
}
