import { create } from 'zustand';

import type { Files } from '@/services/types';

import { locateFile } from './photoFiles';

/**
 * The last known URI of each thumbnail by its relative path, or null for a missing file. Screens share it, so a
 * thumbnail that one has shown is there in the first frame of the next.
 */
export const useThumbnailStore = create<Partial<Record<string, string | null>>>(() => ({}));

export async function refreshThumbnailUri(files: Files, path: string): Promise<void> {
  useThumbnailStore.setState({ [path]: await locateFile(files, path) });
}
