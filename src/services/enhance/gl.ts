import type { Size } from '@/types';

import type { Gl } from './gpu';

/** Four bytes a pixel, from the top row down. */
export interface Pixels extends Size {
  rgba: Uint8Array;
}

/** GL reports a failure, such as running out of memory, only when asked. Unasked, it draws black. */
export function throwOnGlError(gl: Gl): void {
  const code = gl.getError();
  if (code !== gl.NO_ERROR) throw new Error(`GL error 0x${code.toString(16)}.`);
}

export function bindNewTexture(gl: Gl, target: number): WebGLTexture {
  const texture = gl.createTexture();
  gl.bindTexture(target, texture);
  gl.texParameteri(target, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
  for (const axis of [gl.TEXTURE_WRAP_S, gl.TEXTURE_WRAP_T, gl.TEXTURE_WRAP_R]) {
    gl.texParameteri(target, axis, gl.CLAMP_TO_EDGE);
  }
  return texture;
}

export function bindNewFramebuffer(gl: Gl, texture: WebGLTexture): WebGLFramebuffer {
  const framebuffer = gl.createFramebuffer();
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, texture, 0);
  if (gl.checkFramebufferStatus(gl.FRAMEBUFFER) !== gl.FRAMEBUFFER_COMPLETE) {
    throw new Error('The GPU could not hold the photo.');
  }
  return framebuffer;
}

/**
 * Uploads `source` to the active texture unit and binds it as the framebuffer.
 * Returns a function that frees its GPU memory.
 */
export function loadPhoto(gl: Gl, source: TexImageSource): () => void {
  const texture = bindNewTexture(gl, gl.TEXTURE_2D);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, source);
  // If decoding fails, expo-gl uploads a 0×0 texture without a GL error. The framebuffer check detects that.
  const framebuffer = bindNewFramebuffer(gl, texture);
  return () => {
    gl.deleteFramebuffer(framebuffer);
    gl.deleteTexture(texture);
  };
}

export function readPhoto(gl: Gl, source: TexImageSource, { width, height }: Size): Pixels {
  const releasePhoto = loadPhoto(gl, source);
  const rgba = new Uint8Array(width * height * 4);
  gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, rgba);
  releasePhoto();
  throwOnGlError(gl);
  return { width, height, rgba };
}

export function startProgram(gl: Gl, vertexSource: string, fragmentSource: string): WebGLProgram {
  const program = gl.createProgram();
  const attach = (kind: number, source: string) => {
    const shader = gl.createShader(kind);
    if (!shader) throw new Error('The GL context was lost.');
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  };
  attach(gl.VERTEX_SHADER, vertexSource);
  attach(gl.FRAGMENT_SHADER, fragmentSource);
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    throw new Error(`The shader did not build: ${gl.getProgramInfoLog(program)}`);
  }
  gl.useProgram(program);
  return program;
}
