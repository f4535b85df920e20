import type { Gpu } from '@/services/enhance/gpu';

/** Chromium silently reduces a drawing buffer with more pixels than this. */
const MAX_PIXEL_COUNT = 5760 * 5760;

/** The web build of expo-gl neither awaits image decoding nor encodes JPEG, so DOM APIs do both. */
export const browserGpu: Gpu = {
  getSizeLimits: (gl) => ({ maxSide: gl.getParameter(gl.MAX_TEXTURE_SIZE), maxPixelCount: MAX_PIXEL_COUNT }),

  async loadTextureSource(uri) {
    const image = new Image();
    image.src = uri;
    await image.decode();
    return image;
  },

  async renderToJpeg(gl, { width, height }, quality, draw) {
    const canvas = gl.canvas as HTMLCanvasElement;
    Object.assign(canvas, { width, height });
    gl.bindFramebuffer(gl.FRAMEBUFFER, null);
    draw();
    const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
    // destroyContextAsync is a no-op on the web, so this frees the drawing buffer.
    gl.getExtension('WEBGL_lose_context')?.loseContext();
    if (!jpeg) throw new Error(`canvas.toBlob returned null for a ${width}×${height} canvas.`);
    return URL.createObjectURL(jpeg);
  },
};
