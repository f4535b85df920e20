import { parse } from 'exifr';

import type { Gallery } from '@/services/types';
import type { PickedPhoto } from '@/types';
import { captureTime } from '@/utils/captureTime';
import { logFailure } from '@/utils/logFailure';

import { useIsAccessDenied } from './access';
import { readBlob } from './blobs';
import { addItem, findItem, itemAddress, onItemsChange } from './galleryItems';

const isDenied = useIsAccessDenied.getState;

/** Expo's web picker throws the whole choice away over one file of a type that the browser cannot name. */
function chooseFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    multiple: true,
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

async function hashOf(bytes: ArrayBuffer): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest.subarray(0, 16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function readCaptureTime(bytes: ArrayBuffer): Promise<string | null> {
  const options = { pick: ['DateTimeOriginal'], reviveValues: false };
  const tags = await parse(bytes, options).catch(logFailure('Reading the capture time'));
  return captureTime(tags?.DateTimeOriginal);
}

function readPixelCount(uri: string): Promise<number> {
  const image = new Image();
  return new Promise((resolve) => {
    image.onload = () => resolve(image.naturalWidth * image.naturalHeight);
    image.onerror = () => resolve(0);
    image.src = uri;
  });
}

/** Adds `file` to the stand-in gallery and returns it as a picked photo. */
export async function importFile(file: File): Promise<PickedPhoto> {
  const bytes = await file.arrayBuffer();
  const blob = new Blob([bytes], { type: file.type });
  const id = await hashOf(bytes);
  const item = await addItem(id, file.name, blob).catch(logFailure('Adding to the gallery'));
  const uri = URL.createObjectURL(blob);
  return {
    id,
    uri,
    assetId: item && !isDenied() ? item.id : null,
    fileName: file.name,
    mimeType: file.type || `image/${/\.(\w+)$/.exec(file.name)?.[1].toLowerCase() ?? 'jpeg'}`,
    pixelCount: await readPixelCount(uri),
    takenAt: await readCaptureTime(bytes),
  };
}

export const gallery: Gallery = {
  requestAccess: async () => (isDenied() ? 'denied' : 'granted'),
  pick: async () => Promise.all((await chooseFiles()).map(importFile)),
  async locate(assetId) {
    if (isDenied()) return { state: 'unknown' };
    const item = await findItem(assetId);
    return item ? { state: 'present', uri: itemAddress(item) } : { state: 'missing' };
  },
  async save(uri) {
    if (isDenied()) return { status: 'denied' };
    const id = crypto.randomUUID();
    const item = await addItem(id, `winnow-${id.slice(0, 8)}.jpg`, await readBlob(uri));
    return { status: 'saved', uri: itemAddress(item) };
  },
  subscribe: onItemsChange,
};
