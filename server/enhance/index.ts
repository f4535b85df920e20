import { applyCurves, fitCurves } from '@winnow/contract';
import sharp from 'sharp';

import { decodePhoto } from '../vision/image';
import { retouch } from './retouch';

export async function enhancePhoto(jpeg: Uint8Array): Promise<Uint8Array> {
  const { width, height, rgb } = await decodePhoto(jpeg, 65_535);
  const raw = { width, height, channels: 3 } as const;
  const small = await sharp(rgb, { raw }).resize(64, 64, { fit: 'fill' }).raw().toBuffer();
  const curves = fitCurves(small, await retouch({ width: 64, height: 64, rgb: small }), 0.1);
  return sharp(Uint8ClampedArray.from(applyCurves(curves, rgb)), { raw })
    .jpeg({ quality: 95 })
    .toBuffer();
}
