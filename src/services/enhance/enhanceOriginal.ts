import { ApiError } from '@/api/errors';
import type { ImageFile } from '@/types';

import { discardAll } from '../discardAll';
import type { DeviceServices } from '../types';
import { applyChange } from './applyChange';
import { estimateChange } from './change';
import { readPhoto } from './gl';
import { runWithGlContext, waitForForeground } from './glContext';
import type { Gl } from './gpu';
import { prepareRenderInputs, type EnhanceJob } from './inputs';

export interface EnhancedPhoto extends ImageFile {
  /** Whether the difference from the original is below the threshold of visibility. */
  isSlight: boolean;
  /** Whether the original exceeds the device's size limits, so that the result is smaller. */
  isReduced: boolean;
}

async function runJob(job: EnhanceJob, gl: Gl): Promise<EnhancedPhoto> {
  const { gpu } = job.services;
  const { before, after, fullSize, isReduced } = await prepareRenderInputs(job, gpu.getSizeLimits(gl));
  await waitForForeground();
  if (job.signal.aborted) throw new ApiError('cancelled');

  const readPixels = async (file: ImageFile) => readPhoto(gl, await gpu.loadTextureSource(file.uri), file);
  const change = estimateChange(await readPixels(before), await readPixels(after));
  const uri = await applyChange(gl, gpu, fullSize, change);
  return { ...fullSize, uri, isSlight: change.isSlight, isReduced };
}

/**
 * Uploads a small copy for enhancement, and applies the same change to the original on the GPU.
 * The result is the only temporary file that remains; the caller deletes it.
 */
export async function enhanceOriginal(
  services: DeviceServices,
  originalUri: string,
  signal: AbortSignal,
): Promise<EnhancedPhoto> {
  const job: EnhanceJob = { services, originalUri, signal, temporaryUris: [] };
  try {
    return await runWithGlContext((gl) => runJob(job, gl));
  } finally {
    discardAll(services.files, job.temporaryUris);
  }
}
