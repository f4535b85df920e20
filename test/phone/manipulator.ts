import { File } from 'expo-file-system';
import UPNG from 'upng-js';

import { device, type Picture } from './device';
import { writeToCache } from './disk';

const PNG_SIDE = 16;

function pngOf({ isTransparent }: Picture) {
  const rgba = new Uint8Array(PNG_SIDE * PNG_SIDE * 4).fill(isTransparent ? 0 : 255);
  return new Uint8Array(UPNG.encode([rgba.buffer], PNG_SIDE, PNG_SIDE, 0));
}

function imageRef(picture: Picture) {
  device.bitmapsHeld++;
  return {
    ...picture,
    release: () => device.bitmapsHeld--,
    async saveAsync({ format, compress }) {
      const content = format === 'png' ? pngOf(picture) : JSON.stringify({ ...picture, quality: compress });
      return { uri: writeToCache('ImageManipulator', format, content) };
    },
  };
}

async function load(uri: string): Promise<Picture> {
  if (uri.endsWith('.bmp')) return { name: 'on white', width: PNG_SIDE, height: PNG_SIDE };
  device.decodes++;
  const { name, width, height, isTransparent, isUnreadable } = uri.startsWith('file:')
    ? JSON.parse(await new File(uri).text())
    : device.library.find(({ id }) => uri.endsWith(id));
  if (isUnreadable) throw new Error('Could not load the image');
  return { name, width, height, isTransparent };
}

function manipulate(source: string | Picture) {
  let size = {};
  const reshape = ({ width, height }) => {
    size = { width, height };
    return context;
  };
  const context = {
    resize: reshape,
    crop: reshape,
    renderAsync: async () =>
      imageRef({ ...(typeof source === 'string' ? await load(source) : source), ...size }),
    release() {},
  };
  return context;
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};
