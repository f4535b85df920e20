import type { ExpoWebGLRenderingContext } from 'expo-gl';

import type { Size } from '@/types';

export type Gl = ExpoWebGLRenderingContext;

export interface SizeLimits {
  /** Maximum width and height, in pixels. */
  maxSide: number;
  maxPixelCount: number;
}

/** Image input and output for expo-gl, the only part of rendering that depends on the platform. */
export interface Gpu {
  /** The largest `size` that `renderToJpeg` supports. */
  getSizeLimits(gl: Gl): SizeLimits;
  /** Returns the `texImage2D` source for an upright JPEG file. */
  loadTextureSource(uri: string): Promise<TexImageSource>;
  /** Binds a render target of at least `size`, calls `draw`, and returns the URI of a temporary JPEG. */
  renderToJpeg(gl: Gl, size: Size, quality: number, draw: () => void): Promise<string>;
}
