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
    if (uri.startsWith('file:')) return shareAsync(uri, { mimeType });
    // The share sheet takes only files, and not those in the iOS library or on a memory card.
    const original = new File(await new Asset(uri).getUri());
    const copy = newTemporaryFile(original.extension.slice(1) || fileExtension(mimeType));
    await original.copy(copy);
    return shareAndDiscard(copy.uri, mimeType);
  },
  shareAndDiscard,
};
