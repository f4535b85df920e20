import type { DeviceServices, Files } from '@/services/types';
import type { ComparedPhoto, Original } from '@/types';
import { logFailure } from '@/utils/logFailure';

import { useHistoryStore } from './historyStore';

/** The address of a file that a comparison names, saved or not. Null if it is lost. */
export async function locateFile(files: Files, path: string): Promise<string | null> {
  const held = useHistoryStore.getState().unsaved?.sources[path];
  return held ?? (await files.locate(path).catch(logFailure('Finding a kept file')))?.uri ?? null;
}

export async function locateOriginal(
  { gallery, files }: DeviceServices,
  { assetId, assetUri }: Pick<ComparedPhoto, 'assetId' | 'assetUri'>,
): Promise<Original> {
  if (assetId !== null) {
    return (await gallery.locate(assetId).catch(logFailure('Finding an original'))) ?? { state: 'unknown' };
  }
  const uri = await locateFile(files, assetUri);
  return uri === null ? { state: 'unknown' } : { state: 'present', uri };
}
