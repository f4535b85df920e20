import { runInThisContext } from 'node:vm';

/** Image files here hold this, as JSON, in place of pixels. */
export interface Picture {
  name: string;
  width: number;
  height: number;
  quality?: number;
  isTransparent?: boolean;
  isUnreadable?: boolean;
}

export interface LibraryPhoto extends Picture {
  id: string;
  mimeType: string;
  exifTime?: string;
  /** Whether limited access covers it. */
  isShared?: boolean;
  /** Whether it is in Android's trash or in Recently Deleted on iOS. */
  isTrashed?: boolean;
}

const freshDevice = () => ({
  access: 'all' as 'undetermined' | 'all' | 'limited' | 'none',
  /** What the user says when asked for access. */
  answer: 'all' as 'all' | 'limited' | 'none',
  library: [] as LibraryPhoto[],
  /** What the user chooses in the picker, which may hide ids and names as Android's does. */
  choice: [] as LibraryPhoto[],
  pickerHides: [] as ('id' | 'name')[],
  storage: new Map<string, string>(),
  secrets: new Map<string, string>(),
  /** AsyncStorage takes this many more writes, and fails after that. */
  writesLeft: Infinity,
  reads: 0,
  bitmapsHeld: 0,
  decodes: 0,
  isOnline: true,
  serverUrl: '',
});

/** The state of the stand-in phone, for tests to set and to look at. */
export const device = freshDevice();

/** Jest gives tests a copy of `process.env`, and only the real one moves the clock. */
export function setTimeZone(zone: string) {
  runInThisContext('process.env').TZ = zone;
}

export function resetDevice() {
  Object.assign(device, freshDevice());
  setTimeZone('UTC');
}

export function addToLibrary(...photos: Partial<LibraryPhoto>[]) {
  return photos.map((traits) => {
    const id = String(1000 + device.library.length);
    const photo = { id, name: `IMG_${id}.jpg`, width: 4000, height: 3000, mimeType: 'image/jpeg', ...traits };
    device.library.push(photo);
    return photo;
  });
}
