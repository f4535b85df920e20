import sharp from 'sharp';

import { expect, test } from '../frame';
import {
  BASE_WIDTH,
  createPhotos,
  dragByTouch,
  expectPhotoOrder,
  getDialogButton,
  getRadio,
  runComparisons,
} from './helpers';

test('a horizontal drag reorders the photos', async ({ app }) => {
  await app.pick(await createPhotos(4));

  await dragByTouch(app.button('Photo 1 of 4'), { x: 180 });

  await expectPhotoOrder(app, [2, 1, 3, 4]);
});

test('a long press and drag moves a photo to another row', async ({ app }) => {
  await app.pick(await createPhotos(4));

  await dragByTouch(app.button('Photo 3 of 4'), { y: -180, holdMs: 400 });

  await expectPhotoOrder(app, [3, 1, 2, 4]);
});

test('"Move later" changes the upload order', async ({ app, fakeServer }) => {
  await app.pick(await createPhotos(3));

  await app.button('Photo 1 of 3').click();
  await app.button('Move later').click();
  await app.button('Close').click();
  await app.button('Next').click();
  await app.button('Compare').click();
  await app.button('Share winner').waitFor();

  const uploads = await Promise.all(fakeServer.requests[0].photos.map((photo) => sharp(photo).metadata()));
  expect(uploads.map(({ width }) => width - BASE_WIDTH)).toEqual([2, 1, 3]);
});

test('the remove button removes only its photo', async ({ app }) => {
  await app.pick(await createPhotos(3));

  await app.button('Remove photo 2').click();

  await expectPhotoOrder(app, [1, 3]);
});

test('adding an already selected photo shows a notice instead of a duplicate', async ({ app }) => {
  const photos = await createPhotos(2);
  await app.pick([photos[0]]);

  await app.pick(photos, app.button('Add photos'));

  await expect(app.getText(/1 photo was already in this set/)).toBeVisible();
  await expectPhotoOrder(app, [1, 2]);
});

test('Next is disabled until a pending pick completes', async ({ app, page }) => {
  await app.pick(await createPhotos(2));

  const fileChooser = page.waitForEvent('filechooser');
  await app.button('Add photos').click();
  await fileChooser;

  await expect(app.button('Next')).toBeDisabled();
});

test('a tenth photo is dropped with a notice', async ({ app }) => {
  await app.pick(await createPhotos(10));

  await expect(app.getText('This set is full, so 1 photo was left out.')).toBeVisible();
  await expectPhotoOrder(app, [1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test.describe('with 6 photos on the free tier', () => {
  test.beforeEach(async ({ app }) => app.pick(await createPhotos(6)));

  test('"Keep first 4" removes the last two', async ({ app }) => {
    await getDialogButton(app, 'Keep first 4').click();

    await expectPhotoOrder(app, [1, 2, 3, 4]);
  });

  test('Next reopens the dismissed limit sheet', async ({ app, page }) => {
    await getDialogButton(app, 'Close').click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await app.button('Next').click();

    await expect(getDialogButton(app, 'Keep first 4')).toBeVisible();
  });

  test('the selection is kept while Premium is activated', async ({ app, page }) => {
    await getDialogButton(app, 'Get Premium').click();
    await page.getByRole('textbox', { name: 'Restore / enter license key' }).fill('TEST-1');
    await app.button('Activate').click();
    await app.button('Done').click();

    await expectPhotoOrder(app, [1, 2, 3, 4, 5, 6]);
  });
});

test('a denied photo permission offers "Open settings" without blocking the flow', async ({ app, page }) => {
  await app.button('Compare photos').waitFor();
  await page.keyboard.press('F2');
  await page.getByRole('checkbox', { name: 'Deny photo access' }).check();
  await page.keyboard.press('F2');

  await app.pick(await createPhotos(2));

  await expect(app.button('Open settings')).toBeVisible();
  await expect(app.button('Next')).toBeEnabled();
});

test('the last used purpose is preselected after a restart', async ({ app, page }) => {
  await runComparisons(app, 'outfit');
  await page.reload();

  await app.pick(await createPhotos(2));
  await app.button('Next').click();

  await expect(getRadio(app, 'Outfit')).toBeChecked();
});
