import type { Purpose } from '@winnow/contract';

import { requestComparison } from '@/api/compare';
import type { Comparison, PickedPhoto } from '@/types';

import { discardAll } from '../discardAll';
import type { DeviceServices } from '../types';
import { assembleComparison, type CheckedPhoto } from './assemble';
import { faceSignalOf, hintOf } from './faceSignal';
import { preparePhoto, type PreparedPhoto } from './prepare';

export const STAGES = ['resizing', 'faces', 'sending', 'ranking'] as const;
export type Stage = (typeof STAGES)[number];

interface RunRequest {
  photos: PickedPhoto[];
  purpose: Purpose;
  language: string;
  signal: AbortSignal;
  /** `photosDone` counts within the stage. */
  onProgress(stage: Stage, photosDone: number): void;
}

export interface FinishedRun {
  comparison: Comparison;
  /** The temporary file behind each relative path that the comparison names. */
  sources: Record<string, string>;
}

function sourcesOf({ photos }: Comparison, prepared: PreparedPhoto[]): FinishedRun['sources'] {
  const sources: FinishedRun['sources'] = {};
  for (const { pickNumber, thumbPath, assetId, assetUri } of photos) {
    const { thumbnail, uri } = prepared[pickNumber - 1];
    sources[thumbPath] = thumbnail.uri;
    if (assetId === null) sources[assetUri] = uri;
  }
  return sources;
}

/** Resizes, checks faces, sends and ranks. However it ends, no copy is left but the returned `sources`. */
export async function runComparison(
  { imaging, faces, files }: DeviceServices,
  { photos, purpose, language, signal, onProgress }: RunRequest,
): Promise<FinishedRun> {
  const temporary = new Set<string>();

  function reach(stage: Stage, photosDone: number) {
    if (signal.aborted) throw new Error('The comparison was cancelled.');
    onProgress(stage, photosDone);
  }

  try {
    // One at a time, since a decoded original takes 50 to 200 MB.
    const prepared: PreparedPhoto[] = [];
    for (const [index, photo] of photos.entries()) {
      reach('resizing', index);
      prepared.push(await preparePhoto(imaging, { ...photo, pickNumber: index + 1 }, temporary));
    }

    const checked: CheckedPhoto[] = [];
    for (const [index, photo] of prepared.entries()) {
      reach('faces', index);
      checked.push({ ...photo, faceSignal: faceSignalOf(photo.id, await faces.detect(photo.faceCheck)) });
    }

    reach('sending', 0);
    const reply = await requestComparison(files, {
      photos: checked.map(({ upload, faceSignal }) => ({ uri: upload.uri, hint: hintOf(faceSignal) })),
      purpose,
      language,
      signal,
      onSent: () => onProgress('ranking', 0),
    });
    reach('ranking', photos.length);

    const comparison = assembleComparison(checked, purpose, reply);
    for (const { thumbnail } of prepared) temporary.delete(thumbnail.uri);
    return { comparison, sources: sourcesOf(comparison, prepared) };
  } finally {
    discardAll(files, temporary);
  }
}
