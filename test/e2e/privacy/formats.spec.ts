import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { COPY_SIDE, MAX_PHOTOS } from '@winnow/contract';
import sharp from 'sharp';

import { scene } from '../../scenes';
import { expect, test } from '../frame';
import { computePixelError, getUploadedPhotos, listMetadataBlocks } from './uploads';

/** Resampling and JPEG compression give errors of up to 2.3 on these files. */
const MAX_PIXEL_ERROR = 3;
/** Chromium and libvips map CMYK to sRGB differently, with errors of up to 10.7. */
const MAX_CMYK_PIXEL_ERROR = 14;

/** Four saturated quadrants, so that any rotation, reflection or colour shift changes the pixels. */
function createChart(opacity = 1) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" fill-opacity="${opacity}">
    <rect width="600" height="400" fill="#f01010" />
    <rect x="600" width="600" height="400" fill="#10e020" />
    <rect y="400" width="600" height="400" fill="#1020e0" />
    <rect x="600" y="400" width="600" height="400" fill="#f0e010" />
  </svg>`;
  return sharp(Buffer.from(svg));
}

async function encodeFile(name, image) {
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return { name, mimeType: `image/${info.format}`, buffer: data };
}

/** Asserts that each upload is its original: upright, in sRGB, on white, downscaled and without metadata. */
async function expectNormalizedUploads(site, originals) {
  const uploads = await getUploadedPhotos(site);
  expect(uploads).toHaveLength(originals.length);
  for (const [index, { name, buffer }] of originals.entries()) {
    const original = await sharp(buffer).metadata();
    const upload = await sharp(uploads[index]).metadata();
    const expectedSide = Math.min(COPY_SIDE, Math.max(original.width, original.height));
    const maxError = original.space === 'cmyk' ? MAX_CMYK_PIXEL_ERROR : MAX_PIXEL_ERROR;
    expect.soft(upload, name).toMatchObject({ format: 'jpeg', space: 'srgb' });
    expect.soft(Math.max(upload.width, upload.height), name).toBe(expectedSide);
    expect.soft(await listMetadataBlocks(uploads[index]), name).toEqual([]);
    expect.soft(await computePixelError(uploads[index], buffer), name).toBeLessThan(maxError);
  }
}

const GENERATED_SETS = {
  'all eight EXIF orientations': () =>
    [1, 2, 3, 4, 5, 6, 7, 8].map((orientation) =>
      encodeFile(`orientation-${orientation}.jpg`, createChart().withMetadata({ orientation }).jpeg()),
    ),
  'colour spaces other than 8-bit sRGB': () => [
    encodeFile('display-p3.jpg', createChart().withIccProfile('p3').jpeg()),
    encodeFile('cmyk.jpg', createChart().flatten().withIccProfile('cmyk').jpeg()),
    encodeFile('greyscale.jpg', createChart().toColourspace('b-w').jpeg()),
    encodeFile('16-bit.png', createChart().toColourspace('rgb16').png()),
  ],
  'images with transparency': () => [
    encodeFile('transparent.png', createChart(0).png()),
    encodeFile('translucent.png', createChart(0.4).png()),
    encodeFile('translucent.webp', createChart(0.4).webp()),
  ],
  'other encodings': () => [
    encodeFile('progressive.jpg', createChart().jpeg({ progressive: true })),
    encodeFile('indexed.gif', createChart().gif()),
    encodeFile('png-with-wrong-extension.jpg', createChart().png()),
  ],
  'extreme dimensions': () => [
    encodeFile('one-pixel.png', createChart().resize(1, 1).png()),
    encodeFile('panorama.jpg', createChart().resize(9600, 1600, { fit: 'fill' }).jpeg()),
  ],
};

for (const [description, createFiles] of Object.entries(GENERATED_SETS)) {
  test(`normalizes ${description}`, async ({ app, site }) => {
    const files = await Promise.all(createFiles());
    await app.becomePremium();

    await app.compare(files);

    await expectNormalizedUploads(site, files);
  });
}

const HEIC_FILE = {
  name: 'IMG_0001.HEIC',
  mimeType: 'image/heic',
  buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
};

async function expectDecodingError(app, fileName, cause) {
  await expect(app.heading("Photo 2 can't be opened")).toBeVisible();
  await expect(app.getText(fileName)).toBeVisible();
  await expect(app.getText(cause)).toBeVisible();
}

test.describe('an undecodable file', () => {
  const cases = [
    { file: HEIC_FILE, cause: /can't read this HEIC file/ },
    { file: { name: 'empty.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) }, cause: /damaged/ },
    { file: { name: 'text.png', mimeType: 'image/png', buffer: Buffer.from('text') }, cause: /damaged/ },
  ];
  for (const { file, cause } of cases) {
    test(`is reported with its name and cause: ${file.name}`, async ({ app }) => {
      await app.startComparison([await scene('lake'), file]);

      await expectDecodingError(app, file.name, cause);
    });
  }

  test('is reported with its name and cause: truncated.jpg', async ({ app }) => {
    const photo = await scene('lake');
    const file = {
      name: 'truncated.jpg',
      mimeType: 'image/jpeg',
      buffer: photo.subarray(0, photo.length / 2),
    };

    await app.startComparison([photo, file]);

    await expectDecodingError(app, file.name, /incomplete/);
  });

  test('can be dropped while the other photos are compared', async ({ app, site }) => {
    await app.startComparison([await scene('lake'), HEIC_FILE, await scene('lighthouse')]);

    await app.button(app.words.analyzing.continueWithout).click();

    await expect(app.button(app.words.results.shareWinner)).toBeVisible();
    expect(await getUploadedPhotos(site)).toHaveLength(2);
  });
});

if (process.env.EVAL_DATA) {
  const directory = path.join(process.env.EVAL_DATA, 'formats/images');
  const fileNames = readdirSync(directory);
  const isHeic = (fileName) => /\.hei[cf]$/i.test(fileName);
  const decodableNames = fileNames.filter((fileName) => !isHeic(fileName));
  // An empty `mimeType` makes the app derive it from the file name.
  const readImageFile = (name) => ({ name, mimeType: '', buffer: readFileSync(path.join(directory, name)) });

  test.describe('files in EVAL_DATA/formats', () => {
    const batchCount = Math.ceil(decodableNames.length / MAX_PHOTOS);
    for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
      test(`normalizes batch ${batchIndex + 1} of ${batchCount}`, async ({ app, site }) => {
        const files = decodableNames
          .filter((_, index) => index % batchCount === batchIndex)
          .map(readImageFile);
        await app.becomePremium();

        await app.compare(files);

        await expectNormalizedUploads(site, files);
      });
    }

    for (const fileName of fileNames.filter(isHeic)) {
      test(`reports ${fileName} as unsupported`, async ({ app }) => {
        await app.startComparison([await scene('lake'), readImageFile(fileName)]);

        await expectDecodingError(app, fileName, /can't read this HEI[CF] file/);
      });
    }
  });
}
