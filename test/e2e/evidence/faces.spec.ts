import sharp from 'sharp';

import { headRegion } from '../../../src/services/evidence/faceCrops';
import { expect, test } from '../frame';
import { computePixelError } from '../privacy/uploads';
import { getBoundingBox } from '../screens/helpers';
import {
  BLINK_SET,
  compareWithReply,
  containsPoint,
  createSubjects,
  getFaceCell,
  getRelativeBox,
  getStage,
  LEFT_BOX,
  RIGHT_BOX,
} from './helpers';
import {
  createPairWithBlurredFace,
  encodeWithOrientation,
  EXIF_ORIENTATIONS,
  FACE_CENTERS,
  readGroupPhoto,
} from './photos';

/** Mean channel difference out of 255. Re-encoding measures under 2, and a mirrored crop over 30. */
const MAX_CROP_ERROR = 8;

/** A face cell draws the thumbnail first and the crop from the original over it. */
async function readCrop(cell) {
  const bytes = await cell
    .locator('img')
    .nth(1)
    .evaluate(async (image) => [...new Uint8Array(await (await fetch(image.src)).arrayBuffer())]);
  return Buffer.from(bytes);
}

async function extractHead(photo, subject) {
  const { width, height } = await sharp(photo).metadata();
  const region = headRegion({ width, height }, subject);
  return sharp(photo)
    .extract({
      left: Math.round(region.x * width),
      top: Math.round(region.y * height),
      width: Math.floor(region.width * width),
      height: Math.floor(region.height * height),
    })
    .toBuffer();
}

test.describe('on the real server', () => {
  test.use({ backend: 'real' });

  test('evidence: Faces side by side badges the one blurred face among six', async ({ app }) => {
    await app.compare(await createPairWithBlurredFace());
    await app.button('Faces side by side').click();

    await expect(app.button(/^Person \d in #\d/)).toHaveCount(6);
    await expect(app.button(/^Person .*Blurry/)).toHaveAccessibleName(/in #2/);
  });

  test('evidence: boxes and crops land on the faces in all eight EXIF orientations', async ({
    app,
    page,
  }) => {
    const upright = await readGroupPhoto();
    const photos = await Promise.all(
      EXIF_ORIENTATIONS.map((orientation) => encodeWithOrientation(upright, orientation)),
    );
    await app.becomePremium();
    const [response] = await Promise.all([
      page.waitForResponse('**/compare', { timeout: 60_000 }),
      app.compare(photos),
    ]);
    const reply = await response.json();
    await app.button('Faces side by side').click();

    for (const [index, { rank, subjects }] of reply.photos.entries()) {
      await test.step(`orientation ${EXIF_ORIENTATIONS[index]}`, async () => {
        for (const center of FACE_CENTERS) {
          const matches = subjects.filter(({ box }) => containsPoint(box, center));
          expect(matches, `boxes around the face at x = ${center.x}`).toHaveLength(1);
          const crop = await readCrop(getFaceCell(app, matches[0].person, rank));
          const expectedCrop = await extractHead(upright, matches[0]);
          expect(await computePixelError(crop, expectedCrop)).toBeLessThan(MAX_CROP_ERROR);
        }
      });
    }
  });
});

test('evidence: the face grid has one row per person and one column per photo', async ({
  app,
  fakeServer,
}) => {
  await compareWithReply(app, fakeServer, BLINK_SET);
  await app.button('Faces side by side').click();

  const first = await getBoundingBox(getFaceCell(app, 1, 1));
  const samePerson = await getBoundingBox(getFaceCell(app, 1, 2));
  const samePhoto = await getBoundingBox(getFaceCell(app, 2, 1));
  expect(samePerson.y).toBe(first.y);
  expect(samePerson.x).toBeGreaterThan(first.x);
  expect(samePhoto.x).toBe(first.x);
  expect(samePhoto.y).toBeGreaterThan(first.y);
});

test('evidence: each face names its badges', async ({ app, fakeServer }) => {
  await compareWithReply(app, fakeServer, [
    { subjects: createSubjects('open', 'unknown') },
    { subjects: createSubjects('closed', 'open') },
    {
      subjects: createSubjects().slice(0, 1),
      flaws: ['looking_away'],
      flawPlaces: [{ flaw: 'looking_away', box: LEFT_BOX, person: 1 }],
    },
  ]);
  await app.button('Faces side by side').click();

  await expect
    .poll(() => app.button(/^Person/).evaluateAll((cells) => cells.map((cell) => cell.ariaLabel)))
    .toEqual([
      'Person 1 in #1',
      'Person 1 in #2, Blink',
      'Person 1 in #3, Looking away',
      "Person 2 in #1, Can't tell",
      'Person 2 in #2',
      'Person 2 in #3, Not seen',
    ]);
});

test('evidence: a face opens its photo centered on that person', async ({ app, page, fakeServer }) => {
  await compareWithReply(app, fakeServer, BLINK_SET);
  await app.button('Faces side by side').click();
  await getFaceCell(app, 2, 3).click();

  await expect(async () => {
    const visibleRegion = await getRelativeBox(getStage(app), page.getByTestId('photo-3'));
    expect(visibleRegion.x + visibleRegion.width / 2).toBeCloseTo(RIGHT_BOX.x + RIGHT_BOX.width / 2);
  }).toPass();
});
