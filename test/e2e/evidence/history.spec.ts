import sharp from 'sharp';

import { expect, test } from '../frame';
import { BASE_WIDTH } from '../screens/helpers';
import {
  BLINK_SET,
  compareWithReply,
  getFaceCell,
  getSwitch,
  openHistoryRow,
  restartOnHistory,
} from './helpers';

const THUMBNAIL_WIDTH = 256;
const WINNER_WIDTH = BASE_WIDTH + BLINK_SET.length;

/** The pixel widths of the images in `locator`, bottom layer first. An image that failed to load has 0. */
const getImageWidths = (locator) =>
  locator.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth));

test.beforeEach(async ({ app, fakeServer }) => {
  await compareWithReply(app, fakeServer, BLINK_SET);
  await restartOnHistory(app);
});

test.describe('from History with no network', () => {
  test.beforeEach(async ({ app, context }) => {
    await context.setOffline(true);
    await openHistoryRow(app);
  });

  test('evidence: faces are cropped from the originals', async ({ app }) => {
    await app.button('Faces side by side').click();
    // The face box is 39 px wide in the original, and a crop is 1.5 times as wide.
    await expect.poll(() => getImageWidths(getFaceCell(app, 1, 2))).toEqual([THUMBNAIL_WIDTH, 58]);
  });

  test('evidence: a flaw is highlighted', async ({ app, page }) => {
    await app.ranked(2).click();
    await getSwitch(app, 'Blink').click();
    await expect(page.getByTestId('flaw-outline')).toBeInViewport();
  });

  test('evidence: Share without location sends a full-size copy', async ({ app }) => {
    const copy = await app.download(app.button('Share without location'));
    expect(await sharp(copy).metadata()).toMatchObject({ width: WINNER_WIDTH });
  });
});

test.describe('from History with no network and deleted originals', () => {
  test.beforeEach(async ({ app, context }) => {
    await app.deleteFromGallery('photo-1.jpg', 'photo-2.jpg', 'photo-3.jpg');
    await context.setOffline(true);
    await openHistoryRow(app);
  });

  test('evidence: faces fall back to thumbnails, with a note', async ({ app }) => {
    await app.button('Faces side by side').click();
    await expect(app.getText(app.words.faces.fromThumbnails)).toBeVisible();
    await expect.poll(() => getImageWidths(getFaceCell(app, 1, 2))).toEqual([THUMBNAIL_WIDTH]);
  });

  test("evidence: a flip falls back to the winner's thumbnail", async ({ app, page }) => {
    await app.ranked(2).click();
    await app.button('Flip to #1').click();
    await expect.poll(() => getImageWidths(page.getByTestId('baseline-photo'))).toEqual([THUMBNAIL_WIDTH]);
  });

  test('evidence: Share without location is disabled', async ({ app }) => {
    await expect(app.button('Share without location')).toBeDisabled();
  });
});
