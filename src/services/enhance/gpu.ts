import type { ExpoWebGLRenderingContext } from 'expo-gl';

import type { Size } from '@/types';

export type Gl = ExpoWebGLRenderingContext;

/** How pictures get into and out of expo-gl, which is all that differs between a phone and a browser. */
export interface Gpu {
  /** The most pixels that `saveDrawing` has the memory for. */
  maxPixels: number;
  /** What `texImage2D` takes for this upright JPEG. */
  textureSource(uri: string): Promise<TexImageSource>;
  /** Binds a surface of at least this size, lets `draw` fill it, and saves that as a temporary JPEG. */
  saveDrawing(gl: Gl, size: Size, quality: number, draw: () => void): Promise<string>;
}
