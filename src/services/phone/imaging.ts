import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { decodedImage } from '../decodedImage';
import type { Imaging } from '../types';
import { files } from './files';
import { hasTransparency, onWhite } from './onWhite';

const CAMERA_FILE = /\.(jpe?g|hei[cf])$/i;
/** Large enough to catch rounded corners, and small enough to decode in JavaScript unnoticed. */
const PROBE_SIZE = { width: 96, height: 96 };

/** The manipulator turns what it loads upright, and writes no metadata. */
async function render(
  source: string | ImageRef,
  edit = (context: ImageManipulatorContext) => context,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await edit(context).renderAsync();
  } finally {
    context.release();
  }
}

async function saveJpeg(image: ImageRef, quality: number): Promise<string> {
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
}

async function toPng(image: ImageRef): Promise<ArrayBuffer> {
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  return new File(uri).arrayBuffer().finally(() => files.discard(uri));
}

async function isTransparent(image: ImageRef): Promise<boolean> {
  const probe = await render(image, (context) => context.resize(PROBE_SIZE));
  return hasTransparency(await toPng(probe).finally(() => probe.release()));
}

/** The manipulator cannot paint a background, and Android's JPEG encoder makes transparency black. */
async function saveJpegOnWhite(image: ImageRef, quality: number): Promise<string> {
  const uri = await files.writeTemporary(onWhite(await toPng(image)), 'image/bmp');
  const flat = await render(uri).finally(() => files.discard(uri));
  return saveJpeg(flat, quality).finally(() => flat.release());
}

export const imaging: Imaging = {
  async decode(uri) {
    const original = await render(uri);
    let hasAlpha = CAMERA_FILE.test(uri) ? false : undefined;
    return decodedImage(original, {
      crop: (image, box) => render(image, (context) => context.crop(box)),
      resize: (image, size) => render(image, (context) => context.resize(size)),
      async saveJpeg(image, quality) {
        // The probe writes a file, so it runs here: a full disk must not be reported as a decoding error.
        hasAlpha ??= await isTransparent(original);
        return hasAlpha ? saveJpegOnWhite(image, quality) : saveJpeg(image, quality);
      },
      release: (image) => image.release(),
    });
  },
};
