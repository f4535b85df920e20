import sharp from 'sharp';

import { measureFaces } from '../vision/faces';
import { decodePhoto } from '../vision/image';
import { clarity } from './clarity';
import { faceLift } from './faceLift';
import { render } from './render';
import { describeSitter } from './sitter';
import { survey } from './survey';
import { toneAndColour } from './toneAndColour';

const PREVIEW_SIDE = 128;
const LARGEST_JPEG_SIDE = 65_535;

/** A JPEG of the same upright size. No pixel moves: only tone, colour and local contrast change. */
export async function enhancePhoto(jpeg: Uint8Array): Promise<Uint8Array> {
  const photo = await decodePhoto(jpeg);
  const preview = await decodePhoto(jpeg, PREVIEW_SIDE);
  const faces = await measureFaces(photo, []);
  const found = survey(photo, preview);
  const sitters = faces.map((face) => describeSitter(photo, face, found));

  const curves = await toneAndColour(photo, preview, sitters, found);
  const gains = faceLift(photo, sitters, curves);
  const edit = { width: photo.width, height: photo.height, curves, gains, detail: clarity(photo, faces) };

  const whole = await decodePhoto(jpeg, LARGEST_JPEG_SIDE);
  // The app reads the change back from these pixels, so they keep all their colour.
  return sharp(render(whole, edit), { raw: { width: whole.width, height: whole.height, channels: 3 } })
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
