import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { fileExtension } from '@/utils/fileExtension';

import { THUMBNAILS } from '../history/paths';
import type { Files } from '../types';

const OWN_TEMPORARY = 'Temporary';
/** The cache folders that Winnow, the picker, the manipulator and expo-gl write to. */
const TEMPORARY_FOLDERS = [OWN_TEMPORARY, 'ImagePicker', 'ImageManipulator', 'GLView'];

/** iOS backs its documents up to iCloud, so there even thumbnails live in the cache. */
const rootOf = (path: string) =>
  Platform.OS === 'android' && path.startsWith(THUMBNAILS) ? Paths.document : Paths.cache;

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** A place for a temporary file, not yet written. */
export const newTemporaryFile = (extension: string): File =>
  withFolder(new File(Paths.cache, OWN_TEMPORARY, `${randomUUID()}.${extension}`));

function deleteIfThere(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  async writeTemporary(bytes, mimeType) {
    const file = newTemporaryFile(fileExtension(mimeType));
    file.write(bytes);
    return file.uri;
  },
  async discard(uri) {
    // For an unknown MIME type Android's picker returns the original's `content:` URI instead of a copy.
    if (uri.startsWith('file:')) deleteIfThere(new File(uri));
  },
  async sweep() {
    for (const folder of TEMPORARY_FOLDERS) deleteIfThere(new Directory(Paths.cache, folder));
  },
  async attach(form, field, uri) {
    // React Native streams such a part from disk, though the types here are the browser's.
    form.append(field, { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  },

  keep: async (uri, path) => new File(uri).copy(withFolder(new File(rootOf(path), path))),
  async locate(path) {
    const file = new File(rootOf(path), path);
    return file.exists ? { uri: file.uri, bytes: file.size } : null;
  },
  async list(folder) {
    const directory = new Directory(rootOf(folder), folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async remove(path) {
    deleteIfThere(Paths.extname(path) ? new File(rootOf(path), path) : new Directory(rootOf(path), path));
  },
};
