import sharp, { type OverlayOptions } from 'sharp';

import { boundsOf, centre } from '../../../../server/geometry';
import { clamp } from '../../../../server/numbers';
import { DRAWN_OBJECTS, drawObject } from '../../../../test/bodies/drawnObjects';
import type { Data, LabelledPhoto } from '../../data';
import { listFrontPortraits, pickCyclically } from '../../selection';
import { KEYPOINT_INDICES, parseAnnotation } from './coco';
import { createSvg, extractPerson, extractPortrait } from './cutouts';
import { selectPhotos, type FlawSample } from './photos';

const CLUTTERED_BACKGROUNDS = {
  'lol-low-light': '036 046 095 482 499 532 606 620 628 634 653 659 695 714'.replace(/\d+/g, '$&-normal'),
  'live-in-the-wild': '0158 0265 0922 1085 1108 1141',
};
const CALM_BACKGROUNDS = {
  'lol-low-light': '176-normal 595-normal 726-normal 743-normal',
  'live-in-the-wild': '0013 0023 0078 0216 0391 0591 0611 0808 0880 0977',
};
/** One person with free space above the head. */
const WITH_HEADROOM = { 'limbs-coco': '0012 0014 0025 0029 0035 0041 0044 0050 0069 0095 0109 0111' };
/** One person with free space on one side. */
const WITH_SIDE_ROOM = {
  'limbs-coco':
    '0002 0012 0013 0019 0025 0035 0046 0050 0053 0056 0058 0067 0069 0071 0074 0083 0088 0102 0106 0110',
};
const PASSERS_BY = { 'limbs-coco': '0003 0011 0024 0029 0034 0059 0064 0065 0108 0115' };

const CANVAS = { width: 768, height: 640 };
/** Position and size of a London portrait on the canvas, and the resulting head geometry, in pixels. */
const PORTRAIT = { left: 164, top: 200, size: 440, faceWidth: 150, crown: { x: 384, y: 290 } };
/** Comparable to a phone's portrait mode at this canvas size. */
const BOKEH_SIGMA = 9;

async function composePortrait(
  portrait: LabelledPhoto,
  background: Buffer,
  layersBehind: OverlayOptions[] = [],
) {
  const input = await sharp(await extractPortrait(portrait))
    .resize(PORTRAIT.size)
    .toBuffer();
  return sharp(background)
    .resize(CANVAS)
    .composite([...layersBehind, { input, left: PORTRAIT.left, top: PORTRAIT.top }])
    .jpeg()
    .toBuffer();
}

/** Studio portraits on cluttered backgrounds, on defocused copies of those, and on calm backgrounds. */
export async function createClutterSamples(data: Data): Promise<FlawSample[]> {
  const portraits = listFrontPortraits(data);
  const cluttered = selectPhotos(data, CLUTTERED_BACKGROUNDS);
  const defocused = await Promise.all(
    cluttered
      .slice(0, 8)
      .map(async (photo) => ({ ...photo, jpeg: await sharp(photo.jpeg).blur(BOKEH_SIGMA).toBuffer() })),
  );
  return Promise.all(
    [...cluttered, ...defocused, ...selectPhotos(data, CALM_BACKGROUNDS)].map(async (background, index) => ({
      caption: background.name,
      jpeg: await composePortrait(pickCyclically(portraits, 3 * index), background.jpeg),
      hasFlaw: cluttered.includes(background),
    })),
  );
}

/** Each drawn object directly behind a head, and the same object 1.5 face widths to the side. */
export function createHeadObjectSamples(data: Data): Promise<FlawSample[]> {
  const portraits = listFrontPortraits(data);
  const backgrounds = selectPhotos(data, CALM_BACKGROUNDS);
  const photos = selectPhotos(data, WITH_HEADROOM);
  const samples = [0, 1.5].flatMap((offset) => [
    ...backgrounds.map(async (background, index) => {
      const { crown, faceWidth } = PORTRAIT;
      const object = pickCyclically(DRAWN_OBJECTS, index);
      const input = createSvg(
        CANVAS,
        drawObject(object, { ...crown, x: crown.x + offset * faceWidth }, faceWidth),
      );
      const jpeg = await composePortrait(pickCyclically(portraits, 7 * index), background.jpeg, [{ input }]);
      return { caption: `${object} ${background.name}`, jpeg, hasFlaw: offset === 0 };
    }),
    ...photos.map(async (photo, index) => {
      const annotation = parseAnnotation(photo);
      const head = centre(boundsOf(annotation.getKeypoints(KEYPOINT_INDICES.head)));
      // The eyes and ears are about 0.8 face widths below the top of the head.
      const faceWidth = (head.y - annotation.box.y) / 0.8;
      const origin = { x: head.x + offset * faceWidth, y: annotation.box.y + 0.1 * faceWidth };
      const object = pickCyclically(DRAWN_OBJECTS, index);
      const input = createSvg(annotation, drawObject(object, origin, faceWidth));
      const jpeg = await sharp(photo.jpeg).composite([{ input }]).jpeg().toBuffer();
      return { caption: `${object} ${photo.name}`, jpeg, hasFlaw: offset === 0 };
    }),
  ]);
  return Promise.all(samples);
}

/** Pastes `passerBy` at `heightRatio` of the photo's height, on the side of the subject with more space. */
async function pastePasserBy(photo: LabelledPhoto, passerBy: LabelledPhoto, heightRatio: number) {
  const { box, width, height } = parseAnnotation(photo);
  const { data: input, info } = await sharp(await extractPerson(passerBy))
    .resize({ height: Math.round(heightRatio * height) })
    .toBuffer({ resolveWithObject: true });
  const centreX = centre(box).x > width / 2 ? box.x / 2 : (box.x + box.width + width) / 2;
  const left = Math.round(clamp(centreX - info.width / 2, 0, width - info.width));
  const top = Math.round(Math.min(box.y + 0.1 * box.height, height - info.height));
  return sharp(photo.jpeg).composite([{ input, left, top }]).jpeg().toBuffer();
}

/** Photos of one person, with and without a pasted passer-by. */
export async function createStrangerSamples(data: Data): Promise<FlawSample[]> {
  const passersBy = selectPhotos(data, PASSERS_BY);
  const photos = selectPhotos(data, WITH_SIDE_ROOM);
  const composites = await Promise.all(
    photos.map(async (photo, index) => ({
      caption: photo.name,
      jpeg: await pastePasserBy(
        photo,
        pickCyclically(passersBy, index),
        pickCyclically([0.3, 0.45, 0.6], index),
      ),
      hasFlaw: true,
    })),
  );
  return [...composites, ...photos.map(({ name, jpeg }) => ({ caption: name, jpeg, hasFlaw: false }))];
}
