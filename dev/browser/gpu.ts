import type { Gpu } from '@/services/enhance/gpu';

/** In a browser expo-gl neither waits for an image to load nor saves a JPEG, so the canvas does both. */
export const browserGpu: Gpu = {
  // Chromium shrinks a larger drawing buffer without saying so.
  maxPixels: 5760 * 5760,

  async textureSource(uri) {
    const image = new Image();
    image.src = uri;
    await image.decode();
    return image;
  },

  async saveDrawing(gl, { width, height }, quality, draw) {
    const canvas = gl.canvas as HTMLCanvasElement;
    Object.assign(canvas, { width, height });
    gl.bindFramebuffer(gl.FRAMEBUFFER, null);
    draw();
    const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
    // Destroying a context does nothing in a browser, and this one holds the photo twice over.
    gl.getExtension('WEBGL_lose_context')?.loseContext();
    if (!jpeg) throw new Error('The browser could not encode the drawing.');
    return URL.createObjectURL(jpeg);
  },
};
