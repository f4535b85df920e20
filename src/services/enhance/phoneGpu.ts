import { File } from 'expo-file-system';
import { GLView } from 'expo-gl';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PixelRatio, Platform } from 'react-native';

import type { Size } from '@/types';

import { bindNewFramebuffer, bindNewTexture } from './gl';
import type { Gpu } from './gpu';

/**
 * Android copies a snapshot to the Java heap (192 MB on small phones) at 4 bytes a pixel, and crashes if
 * that fails. iOS holds about four such copies in native memory. These admit 24 and 48 megapixel photos.
 */
const MAX_PIXEL_COUNT = Platform.OS === 'android' ? 25_000_000 : 50_000_000;

/** iOS truncates a snapshot's size to whole points, and resamples any other size. */
const getSnapshotAlignment = () => (Platform.OS === 'ios' ? PixelRatio.get() : 1);

function alignSize({ width, height }: Size): Size {
  const alignment = getSnapshotAlignment();
  return {
    width: Math.ceil(width / alignment) * alignment,
    height: Math.ceil(height / alignment) * alignment,
  };
}

/** The GL origin is the bottom left corner, so the padding is at the top and the right. Deletes `uri`. */
async function trimPadding(uri: string, paddedSize: Size, size: Size, quality: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context
      .crop({ originX: 0, originY: paddedSize.height - size.height, ...size })
      .renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => image.release());
    return saved.uri;
  } finally {
    context.release();
    new File(uri).delete();
  }
}

export const phoneGpu: Gpu = {
  getSizeLimits(gl) {
    // The render target must still be within the texture limit after `alignSize` has padded it.
    const maxTextureSize: number = gl.getParameter(gl.MAX_TEXTURE_SIZE);
    const maxSide = maxTextureSize - (maxTextureSize % getSnapshotAlignment());
    return { maxSide, maxPixelCount: MAX_PIXEL_COUNT };
  },

  // expo-gl documents this object as a source, but declares the DOM types.
  loadTextureSource: async (uri) => ({ localUri: uri }) as unknown as TexImageSource,

  async renderToJpeg(gl, { width, height }, quality, draw) {
    const paddedSize = alignSize({ width, height });
    const isPadded = paddedSize.width > width || paddedSize.height > height;
    const renderTarget = bindNewTexture(gl, gl.TEXTURE_2D);
    gl.texStorage2D(gl.TEXTURE_2D, 1, gl.RGBA8, paddedSize.width, paddedSize.height);
    const framebuffer = bindNewFramebuffer(gl, renderTarget);
    draw();
    const { localUri } = await GLView.takeSnapshotAsync(gl, {
      framebuffer,
      rect: { x: 0, y: 0, ...paddedSize },
      format: 'jpeg',
      compress: isPadded ? 1 : quality,
    });
    // On iOS, takeSnapshotAsync also resolves when the write failed, as it does on a full disk.
    if (!new File(localUri).exists) throw new Error(`takeSnapshotAsync did not write ${localUri}.`);
    return isPadded ? trimPadding(localUri, paddedSize, { width, height }, quality) : localUri;
  },
};
