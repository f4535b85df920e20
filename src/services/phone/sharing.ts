import { File } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileExtension } from '@/utils/fileExtension';

import { discardAll } from '../discardAll';
import type { Sharing } from '../types';
import { files, newTemporaryFile } from './files';

/** Android answers once an app is chosen, and that app may read the file a little later. */
const READING_TIME_MS = Platform.OS === 'android' ? 5 * 60_000 : 0;

async function shareAndDiscard(uri: string, mimeType = 'image/jpeg') {
  try {
    await shareAsync(uri, { mimeType });
  } finally {
    setTimeout(() => discardAll(files, [uri]), READING_TIME_MS);
  }
}

export const sharing: Sharing = {
  async share(uri, mimeType) {
    // Always a copy: the share sheet cannot read library assets, and the caller may delete its own file
    // before the receiving app has read it.
    const source = new File(uri.startsWith('file:') ? uri : await new Asset(uri).getUri());
    const copy = newTemporaryFile(source.extension.slice(1) || fileExtension(mimeType));
    await source.copy(copy);
    return shareAndDiscard(copy.uri, mimeType);
  },
  shareAndDiscard,
};
