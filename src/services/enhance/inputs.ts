import { requestEnhancement } from '@/api/enhance';
import { ApiError } from '@/api/errors';
import type { ImageFile, Size } from '@/types';
import { settleAll } from '@/utils/settleAll';

import { UPLOAD_COPY } from '../copies';
import type { CopySpec, DeviceServices } from '../types';
import type { SizeLimits } from './gpu';

export interface EnhanceJob {
  services: DeviceServices;
  originalUri: string;
  signal: AbortSignal;
  /** Receives the URI of each temporary file as it is written. The creator of the job deletes them. */
  temporaryUris: string[];
}

/** The JPEG files that rendering reads. */
interface RenderInputs {
  /** The uploaded copy. */
  before: ImageFile;
  /** The server's response. */
  after: ImageFile;
  /** The original as an upright JPEG: expo-gl loads neither HEIC nor asset URIs, and ignores EXIF orientation. */
  fullSize: ImageFile;
  /** Whether `fullSize` had to be smaller than the original. */
  isReduced: boolean;
}

async function fetchEnhancedCopy(job: EnhanceJob, before: ImageFile): Promise<ImageFile> {
  const { files, imaging } = job.services;
  const jpeg = await requestEnhancement(files, before.uri, job.signal);
  const uri = await files.writeTemporary(jpeg, 'image/jpeg');
  job.temporaryUris.push(uri);

  const image = await imaging.decode(uri).catch((cause: unknown) => {
    throw new ApiError('malformed', cause);
  });
  image.release();
  if (image.width !== before.width || image.height !== before.height) throw new ApiError('malformed');
  return { ...before, uri };
}

function computeMaxOutputSide({ width, height }: Size, { maxSide, maxPixelCount }: SizeLimits): number {
  const maxScale = Math.sqrt(maxPixelCount / (width * height));
  return Math.min(maxSide, Math.floor(Math.max(width, height) * maxScale));
}

/** Writes the render inputs, and frees the decoded original so that rendering can use its memory. */
export async function prepareRenderInputs(job: EnhanceJob, limits: SizeLimits): Promise<RenderInputs> {
  const original = await job.services.imaging.decode(job.originalUri);

  async function saveCopy(spec: CopySpec) {
    const copy = await original.saveCopy(spec);
    job.temporaryUris.push(copy.uri);
    return copy;
  }

  try {
    const before = await saveCopy(UPLOAD_COPY);
    const [after, fullSize] = await settleAll([
      fetchEnhancedCopy(job, before),
      saveCopy({ side: computeMaxOutputSide(original, limits), quality: 1 }),
    ]);
    const isReduced = fullSize.width < original.width || fullSize.height < original.height;
    return { before, after, fullSize, isReduced };
  } finally {
    original.release();
  }
}
