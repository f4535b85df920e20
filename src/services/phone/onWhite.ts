import UPNG from 'upng-js';

const OPAQUE = 255;
const BMP_HEADER_BYTES = 54;

function decodePng(png: ArrayBuffer) {
  const image = UPNG.decode(png);
  return { width: image.width, height: image.height, rgba: new Uint8Array(UPNG.toRGBA8(image)[0]) };
}

export const hasTransparency = (png: ArrayBuffer): boolean =>
  decodePng(png).rgba.some((value, index) => index % 4 === 3 && value < OPAQUE);

/** Lays a PNG on white. The result is a BMP, since compressing in JavaScript would take seconds. */
export function onWhite(png: ArrayBuffer): Uint8Array<ArrayBuffer> {
  const { width, height, rgba } = decodePng(png);
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bmp = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);

  // "BM", then: file size, reserved, pixel offset, info size, width, height, one plane of 24 bits.
  const header = Uint32Array.of(bmp.length, 0, BMP_HEADER_BYTES, 40, width, height, 1 | (24 << 16));
  bmp.set([0x42, 0x4d]);
  bmp.set(new Uint8Array(header.buffer), 2);

  // Rows run bottom up, and channels blue to red.
  for (let y = 0; y < height; y++) {
    let to = BMP_HEADER_BYTES + (height - 1 - y) * rowBytes;
    for (let from = y * width * 4; from < (y + 1) * width * 4; from += 4) {
      const opacity = rgba[from + 3] / OPAQUE;
      for (let channel = 2; channel >= 0; channel--) {
        bmp[to++] = Math.round(rgba[from + channel] * opacity + OPAQUE * (1 - opacity));
      }
    }
  }
  return bmp;
}
