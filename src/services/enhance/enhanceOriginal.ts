import { GLView } from 'expo-gl';

import { requestEnhancement } from '@/api/enhance';
import { ApiError } from '@/api/errors';
import type { ImageFile, Size } from '@/types';

import { UPLOAD_COPY } from '../copies';
import { discardAll } from '../discardAll';
import type { CopySpec, DeviceServices, Imaging } from '../types';
import { applyChange } from './applyChange';
import { estimateChange } from './change';
import { readPhoto } from './gl';
import type { Gl, Gpu } from './gpu';

export interface EnhancedPhoto extends ImageFile {
  /** The photo needed next to nothing. */
  isSlight: boolean;
  /** The original is larger than the device can draw. */
  isReduced: boolean;
}

async function checkReply(imaging: Imaging, { uri, width, height }: ImageFile): Promise<void> {
  const reply = await imaging.decode(uri).catch((cause: unknown) => {
    throw new ApiError('malformed', cause);
  });
  reply.release();
  if (reply.width !== width || reply.height !== height) throw new ApiError('malformed');
}

function largestSide(gl: Gl, gpu: Gpu, { width, height }: Size): number {
  const withinMemory = Math.max(width, height) * Math.sqrt(gpu.maxPixels / (width * height));
  return Math.min(gl.getParameter(gl.MAX_TEXTURE_SIZE), Math.floor(withinMemory));
}

async function withGl<T>(work: (gl: Gl) => Promise<T>): Promise<T> {
  const gl = await GLView.createContextAsync();
  return work(gl).finally(() => GLView.destroyContextAsync(gl));
}

/**
 * Has the server enhance a small copy, and repeats what it did on the original.
 * The result is the only temporary file that remains, and is the caller's to delete.
 */
export async function enhanceOriginal(
  { files, imaging, gpu }: DeviceServices,
  originalUri: string,
  signal: AbortSignal,
): Promise<EnhancedPhoto> {
  const scratch: string[] = [];
  const original = await imaging.decode(originalUri);

  async function copy(spec: CopySpec) {
    const file = await original.saveCopy(spec);
    scratch.push(file.uri);
    return file;
  }

  try {
    const before = await copy(UPLOAD_COPY);
    const reply = await requestEnhancement(files, before.uri, signal);
    const after = { ...before, uri: await files.writeTemporary(reply, 'image/jpeg') };
    scratch.push(after.uri);
    await checkReply(imaging, after);

    return await withGl(async (gl) => {
      const read = async (file: ImageFile) => readPhoto(gl, await gpu.textureSource(file.uri), file);
      const change = estimateChange(await read(before), await read(after));
      // expo-gl reads neither HEIC nor a gallery item, and ignores a photo's orientation tag.
      const upright = await copy({ side: largestSide(gl, gpu, original), quality: 1 });
      if (signal.aborted) throw new ApiError('cancelled');
      const uri = await applyChange(gl, gpu, upright, change);
      return { ...upright, uri, isSlight: change.isSlight, isReduced: upright.width < original.width };
    });
  } finally {
    original.release();
    discardAll(files, scratch);
  }
}
