import { File } from 'expo-file-system';
import { GLView } from 'expo-gl';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PixelRatio, Platform } from 'react-native';

import type { Size } from '@/types';

import { bindNewFramebuffer, bindNewTexture } from './gl';
import type { Gpu } from './gpu';

/** iOS redraws a snapshot in whole points, so any other size would come out resampled and smaller. */
function snapshotSize({ width, height }: Size): Size {
  const step = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return { width: Math.ceil(width / step) * step, height: Math.ceil(height / step) * step };
}

/** GL draws from the bottom left, so the padding lies along the top and the right. */
async function trimPadding(uri: string, padded: Size, size: Size, quality: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context
      .crop({ originX: 0, originY: padded.height - size.height, ...size })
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
  // Android copies a snapshot onto the Java heap, often 256 MB in all. This takes half of that.
  maxPixels: Platform.OS === 'android' ? 32_000_000 : Infinity,

  // expo-gl documents this form, but keeps the browser's types.
  textureSource: async (uri) => ({ localUri: uri }) as unknown as TexImageSource,

  async saveDrawing(gl, { width, height }, quality, draw) {
    const padded = snapshotSize({ width, height });
    const isPadded = padded.width > width || padded.height > height;
    const surface = bindNewTexture(gl, gl.TEXTURE_2D);
    gl.texStorage2D(gl.TEXTURE_2D, 1, gl.RGBA8, padded.width, padded.height);
    const framebuffer = bindNewFramebuffer(gl, surface);
    draw();
    const { localUri } = await GLView.takeSnapshotAsync(gl, {
      framebuffer,
      rect: { x: 0, y: 0, ...padded },
      format: 'jpeg',
      compress: isPadded ? 1 : quality,
    });
    return isPadded ? trimPadding(localUri, padded, { width, height }, quality) : localUri;
  },
};
