import type { ImageFile } from '@/types';

import type { Change } from './change';
import { bindNewTexture, loadPhoto, startProgram, throwOnGlError } from './gl';
import type { Gl, Gpu } from './gpu';

const KEPT_QUALITY = 0.95;

/** One triangle that covers the viewport. GL's rows run upwards and a photo's downwards. */
const VERTEX_SHADER = `#version 300 es
out vec2 place;
void main() {
  place = vec2(gl_VertexID & 1, gl_VertexID >> 1) * 2.0;
  gl_Position = vec4(place.x * 2.0 - 1.0, 1.0 - place.y * 2.0, 0.0, 1.0);
}`;

const FRAGMENT_SHADER = `#version 300 es
precision highp float;
uniform highp sampler2D photo;
uniform highp sampler2D curves;
uniform highp sampler3D grid;
in vec2 place;
out vec4 result;
void main() {
  vec3 colour = texelFetch(photo, ivec2(place * vec2(textureSize(photo, 0))), 0).rgb;
  ivec3 level = ivec3(colour * 255.0 + 0.5);
  vec3 curved = texelFetch(curves, ivec2(level.r, 0), 0).rgb
    + texelFetch(curves, ivec2(level.g, 1), 0).rgb
    + texelFetch(curves, ivec2(level.b, 2), 0).rgb;

  float depth = float(textureSize(grid, 0).z);
  float layer = dot(colour, vec3(1.0 / 3.0)) * (depth - 1.0);
  vec3 offset = texture(grid, vec3(place, (layer + 0.5) / depth)).rgb;

  // Half a level of noise either way keeps rounding from drawing bands in a sky.
  float dither = fract(dot(gl_FragCoord.xy, vec2(0.7548777, 0.5698403))) - 0.5;
  result = vec4((curved + offset + dither) / 255.0, 1.0);
}`;

/** Draws an upright JPEG through the change, pixel for pixel, and saves it as a temporary file. */
export async function applyChange(
  gl: Gl,
  gpu: Gpu,
  photo: ImageFile,
  { curves, grid }: Change,
): Promise<string> {
  const source = await gpu.textureSource(photo.uri);
  const program = startProgram(gl, VERTEX_SHADER, FRAGMENT_SHADER);
  ['photo', 'curves', 'grid'].forEach((name, unit) =>
    gl.uniform1i(gl.getUniformLocation(program, name), unit),
  );

  gl.activeTexture(gl.TEXTURE0);
  loadPhoto(gl, source);

  gl.activeTexture(gl.TEXTURE1);
  bindNewTexture(gl, gl.TEXTURE_2D);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGB16F, 256, 3, 0, gl.RGB, gl.FLOAT, curves);

  gl.activeTexture(gl.TEXTURE2);
  bindNewTexture(gl, gl.TEXTURE_3D);
  const { width, height, depth, offsets } = grid;
  gl.texImage3D(gl.TEXTURE_3D, 0, gl.RGB16F, width, height, depth, 0, gl.RGB, gl.FLOAT, offsets);

  // A phone's surface is a texture too, and must not take the place of these.
  gl.activeTexture(gl.TEXTURE3);
  return gpu.saveDrawing(gl, photo, KEPT_QUALITY, () => {
    gl.viewport(0, 0, photo.width, photo.height);
    gl.drawArrays(gl.TRIANGLES, 0, 3);
    throwOnGlError(gl);
  });
}
