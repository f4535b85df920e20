import sharp from 'sharp';

import { scene } from '../../scenes';
import { expect, test } from '../frame';
import { getUploadedPhotos, listMetadataBlocks } from './uploads';

const FILE_NAMES = ['home-address-1.jpg', 'home-address-2.jpg'];
const GPS_MAP_DATUM = 'WGS-84';

async function createGpsTaggedPhoto(name, size) {
  const buffer = await sharp(await scene('lake', size))
    .withExif({
      IFD2: { DateTimeOriginal: '2026:05:04 18:30:07' },
      IFD3: {
        GPSMapDatum: GPS_MAP_DATUM,
        GPSLatitudeRef: 'N',
        GPSLatitude: '51/1 30/1 3230/100',
        GPSLongitudeRef: 'W',
        GPSLongitude: '0/1 7/1 4366/100',
      },
    })
    .toBuffer();
  expect(buffer.includes(GPS_MAP_DATUM), 'the fixture has GPS tags').toBe(true);
  return { name, mimeType: 'image/jpeg', buffer };
}

let photos;

test.use({ backend: 'real' });

test.beforeAll(async () => {
  photos = [
    await createGpsTaggedPhoto(FILE_NAMES[0], { width: 2400, height: 1800 }),
    await createGpsTaggedPhoto(FILE_NAMES[1], { width: 1500, height: 2000 }),
  ];
});

test('acceptance 12: uploads are at most 768 px and have no GPS metadata', async ({ app, site }) => {
  await app.compare(photos);

  const uploads = await getUploadedPhotos(site);
  expect(await Promise.all(uploads.map((upload) => sharp(upload).metadata()))).toMatchObject([
    { format: 'jpeg', width: 768, height: 576 },
    { format: 'jpeg', width: 576, height: 768 },
  ]);
  for (const upload of uploads) {
    expect(await listMetadataBlocks(upload)).toEqual([]);
    expect(upload.includes(GPS_MAP_DATUM)).toBe(false);
  }
});

test('the request has only the documented fields and no original file name', async ({ app, site }) => {
  await app.compare(photos, 'travel');

  const [form] = await site.uploads('/compare');
  expect([...form].map(([field, value]) => [field, typeof value === 'string' ? value : value.name])).toEqual([
    ['purpose', 'travel'],
    ['language', 'en'],
    ['hints', '[{"faceCount":null},{"faceCount":null}]'],
    ['photos', 'photo.jpg'],
    ['photos', 'photo.jpg'],
  ]);
});

test('the app contacts no origin other than its own server', async ({ app, context, page, site }) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => origins.add(new URL(socket.url()).origin));

  await app.becomePremium();
  await app.compare(photos);
  for (const route of ['/history', '/settings', '/privacy', '/']) {
    await page.goto(route, { waitUntil: 'networkidle' });
  }
  // A failed request initializes NetInfo, whose reachability probe must stay disabled.
  await page.route('**/compare', (route) => route.abort());
  await app.startComparison(photos);
  await app.button(app.words.common.retry).waitFor();

  expect([...origins]).toEqual([site.url]);
});
