import type { Purpose } from '@winnow/contract';

import { requestComparison } from '@/api/compare';
import type { Comparison, PickedPhoto } from '@/types';
import { settleAll } from '@/utils/settleAll';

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

/** A decoded photo takes 4 to 8 bytes per pixel. Two of this size need less memory than one of 48 megapixels. */
const MAX_PIXELS_FOR_PARALLEL_DECODING = 16_500_000;

const getBatchSize = (photos: PickedPhoto[]) =>
  photos.every(({ pixelCount }) => pixelCount <= MAX_PIXELS_FOR_PARALLEL_DECODING) ? 2 : 1;

/** Resizes, checks faces, uploads and ranks. Always deletes its temporary files, except the returned `sources`. */
export async function runComparison(
  { imaging, faces, files }: DeviceServices,
  { photos, purpose, language, signal, onProgress }: RunRequest,
): Promise<FinishedRun> {
  const temporaryUris = new Set<string>();

  function reportProgressOrAbort(stage: Stage, photosDone: number) {
    if (signal.aborted) throw new Error('The comparison was cancelled.');
    onProgress(stage, photosDone);
  }

  try {
    const numberedPhotos = photos.map((photo, index) => ({ ...photo, pickNumber: index + 1 }));
    const batchSize = getBatchSize(photos);
    const prepared: PreparedPhoto[] = [];
    for (let offset = 0; offset < photos.length; offset += batchSize) {
      reportProgressOrAbort('resizing', offset);
      const tasks = numberedPhotos
        .slice(offset, offset + batchSize)
        .map((photo) => preparePhoto({ imaging, faces }, photo, temporaryUris));
      prepared.push(...(await settleAll(tasks)));
    }

    const checked: CheckedPhoto[] = [];
    for (const [index, photo] of prepared.entries()) {
      reportProgressOrAbort('faces', index);
      checked.push({ ...photo, faceSignal: faceSignalOf(photo.id, await faces.detect(photo.faceCheck)) });
    }

    reportProgressOrAbort('sending', 0);
    const reply = await requestComparison(files, {
      photos: checked.map(({ upload, faceSignal }) => ({ uri: upload.uri, hint: hintOf(faceSignal) })),
      purpose,
      language,
      signal,
      onSent: () => onProgress('ranking', 0),
    });
    reportProgressOrAbort('ranking', photos.length);

    const comparison = assembleComparison(checked, purpose, reply);
    for (const { thumbnail } of prepared) temporaryUris.delete(thumbnail.uri);
    return { comparison, sources: sourcesOf(comparison, prepared) };
  } finally {
    discardAll(files, temporaryUris);
  }
}
