import sharp from 'sharp';

import { expect, test } from '../frame';
import type { App } from '../frame/app';
import { centreOf, choice, compareFor, goBack, slide, somePhotos } from './steps';

/** The photos on screen, each by its place in `somePhotos`, from 1. */
const order = (app: App) =>
  expect.poll(() =>
    app
      .button(/^Photo \d of \d$/)
      .locator('img')
      .evaluateAll((images) => images.map((image) => image.naturalWidth - 320)),
  );

test('photos are dragged into a new order, and sent in it', async ({ app, page, fakeServer }) => {
  await app.pick(await somePhotos(4));
  await slide(app.button('Photo 1 of 4'), { x: 250 });
  await order(app).toEqual([2, 3, 1, 4]);
  await slide(app.button('Photo 4 of 4'), { y: -120, holdMs: 600 });
  await order(app).toEqual([4, 2, 3, 1]);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await app.button('Next').click();
  await app.button('Compare').click();
  await app.button('Share winner').waitFor();
  const sent = await Promise.all(fakeServer.requests[0].photos.map((photo) => sharp(photo).metadata()));
  expect(sent.map(({ width }) => width - 320)).toEqual([4, 2, 3, 1]);
});

test('a drag with a mouse is not also a tap', async ({ app, page }) => {
  await app.pick(await somePhotos(2));
  await app.button('Photo 1 of 2').hover();
  const { x, y } = await centreOf(app.button('Photo 2 of 2'));
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 10 });
  await page.mouse.up();
  await order(app).toEqual([2, 1]);
  await expect(app.button('Move earlier')).toHaveCount(0);
});

test('a photo is moved and removed without any gesture', async ({ app }) => {
  await app.pick(await somePhotos(3));
  await app.button('Photo 1 of 3').click();
  await expect(app.button('Move earlier')).toBeDisabled();
  await app.button('Move later').click();
  await app.button('Close').click();
  await order(app).toEqual([2, 1, 3]);

  await app.button('Remove photo 2').click();
  await order(app).toEqual([2, 3]);
  await app.button('Remove all from this set').click();
  await expect(app.button('Choose photos')).toBeVisible();
});

test('a photo picked twice counts once, and a tenth is left out', async ({ app }) => {
  const photos = await somePhotos(10);
  await app.becomePremium();
  await app.pick([photos[0], photos[0]]);
  await expect(app.text(/1 photo was already in this set/)).toBeVisible();
  await expect(app.button('Next')).toBeDisabled();

  await app.pick(photos.slice(1), app.button('Add photos'));
  await expect(app.text('A set holds up to 9 photos, so 1 was left out.')).toBeVisible();
  await order(app).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test('a set over the free limit cannot go on, and survives a visit to Premium', async ({ app, page }) => {
  await app.pick(await somePhotos(6));
  await app.button('Close').click();
  await app.button('Next').click();
  await app.button('Get Premium').click();
  await page.getByRole('textbox', { name: 'Restore / enter license key' }).fill('TEST-1');
  await app.button('Activate').click();
  await app.button('Done').click();

  await order(app).toEqual([1, 2, 3, 4, 5, 6]);
  await app.button('Next').click();
  await expect(app.heading('Purpose')).toBeVisible();
});

test('denied access is explained, and photos can still be picked', async ({ app, page }) => {
  await app.button('Compare photos').waitFor();
  await page.keyboard.press('F2');
  await page.getByRole('checkbox', { name: 'Deny photo access' }).check();
  await page.keyboard.press('F2');

  await app.pick(await somePhotos(2));
  await expect(app.text('Photo access is off')).toBeVisible();
  await expect(app.button('Next')).toBeEnabled();
  await app.button('Open settings').click();
  await expect(page.getByRole('complementary', { name: 'Preview tools' })).toBeVisible();
});

test('of the 14 purposes, the last one used is preselected after a restart', async ({ app, page }) => {
  await compareFor(app, 'outfit');
  await page.reload();
  await app.pick(await somePhotos(2));
  await app.button('Next').click();
  await expect(page.getByRole('radio')).toHaveCount(14);
  await expect(choice(app, 'Outfit')).toBeChecked();
  await goBack(app);
  await order(app).toEqual([1, 2]);
});
