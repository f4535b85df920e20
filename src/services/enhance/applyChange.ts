import type { ImageFile } from '@/types';

import type { Change } from './change';
import { bindNewTexture, loadPhoto, startProgram, throwOnGlError } from './gl';
import type { Gl, Gpu } from './gpu';

const OUTPUT_JPEG_QUALITY = 0.95;

/** Texture coordinates of one triangle that covers the viewport. */
const TRIANGLE_VERTICES = Float32Array.of(0, 0, 2, 0, 0, 2);

/** Flips y, because the first row of an image is its top and that of a framebuffer is its bottom. */
const VERTEX_SHADER = `#version 300 es
layout(location = 0) in vec2 vertex;
out vec2 uv;
void main() {
  uv = vertex;
  gl_Position = vec4(uv.x * 2.0 - 1.0, 1.0 - uv.y * 2.0, 0.0, 1.0);
}`;

const FRAGMENT_SHADER = `#version 300 es
precision highp float;
precision highp int;
uniform highp sampler2D photo;
uniform highp sampler2D curves;
uniform highp sampler3D grid;
in vec2 uv;
out vec4 result;
void main() {
  vec3 colour = texelFetch(photo, ivec2(uv * vec2(textureSize(photo, 0))), 0).rgb;
  ivec3 level = ivec3(colour * 255.0 + 0.5);
  vec3 mapped = texelFetch(curves, ivec2(level.r, 0), 0).rgb
    + texelFetch(curves, ivec2(level.g, 1), 0).rgb
    + texelFetch(curves, ivec2(level.b, 2), 0).rgb;

  float depth = float(textureSize(grid, 0).z);
  float layer = dot(colour, vec3(1.0 / 3.0)) * (depth - 1.0);
  vec3 offset = texture(grid, vec3(uv, (layer + 0.5) / depth)).rgb;

  // Dithering by ±0.5 levels prevents banding in smooth gradients.
  float dither = fract(dot(gl_FragCoord.xy, vec2(0.7548777, 0.5698403))) - 0.5;
  result = vec4((mapped + offset + dither) / 255.0, 1.0);
}`;

function bindTriangleVertices(gl: Gl): void {
  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
  gl.bufferData(gl.ARRAY_BUFFER, TRIANGLE_VERTICES, gl.STATIC_DRAW);
  gl.enableVertexAttribArray(0);
  gl.vertexAttribPointer(0, 2, gl.FLOAT, false, 0, 0);
}

/** Applies a change to the upright JPEG `photo` without resampling, and returns a temporary JPEG's URI. */
export async function applyChange(
  gl: Gl,
  gpu: Gpu,
  photo: ImageFile,
  { curves, grid }: Change,
): Promise<string> {
  const source = await gpu.loadTextureSource(photo.uri);
  const program = startProgram(gl, VERTEX_SHADER, FRAGMENT_SHADER);
  ['photo', 'curves', 'grid'].forEach((name, textureUnit) =>
    gl.uniform1i(gl.getUniformLocation(program, name), textureUnit),
  );
  bindTriangleVertices(gl);

  gl.activeTexture(gl.TEXTURE0);
  const releasePhoto = loadPhoto(gl, source);

  gl.activeTexture(gl.TEXTURE1);
  bindNewTexture(gl, gl.TEXTURE_2D);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGB16F, 256, 3, 0, gl.RGB, gl.FLOAT, curves);

  gl.activeTexture(gl.TEXTURE2);
  bindNewTexture(gl, gl.TEXTURE_3D);
  const { width, height, depth, offsets } = grid;
  gl.texImage3D(gl.TEXTURE_3D, 0, gl.RGB16F, width, height, depth, 0, gl.RGB, gl.FLOAT, offsets);

  // `renderToJpeg` binds its render target to the active texture unit, which must not be one of the above.
  gl.activeTexture(gl.TEXTURE3);
  return gpu.renderToJpeg(gl, photo, OUTPUT_JPEG_QUALITY, () => {
    gl.viewport(0, 0, photo.width, photo.height);
    gl.drawArrays(gl.TRIANGLES, 0, 3);
    // Encoding is the memory peak, so the input texture is freed before it.
    releasePhoto();
    throwOnGlError(gl);
  });
}
