import sharp from 'sharp';

import { scene } from '../../scenes';
import { expect, test } from '../frame';
import {
  countGalleryItems,
  getSlider,
  keepResult,
  openEnhance,
  openResults,
  readSavedPhoto,
  runEnhance,
  runInDevPanel,
} from './steps';

test('says so when the photo needs nothing', async ({ app }) => {
  await openResults(app);
  await runEnhance(app);
  await expect(app.getText(app.words.enhance.needsNothingTitle)).toBeVisible();
});

test('a double tap on Keep adds one gallery item', async ({ app }) => {
  await openResults(app);
  await runEnhance(app);
  await app.button('Keep').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await app.getText('Saved to your gallery').waitFor();

  expect(await countGalleryItems(app)).toBe(3);
});

test('Share sends the saved photo', async ({ app }) => {
  await openResults(app);
  await runEnhance(app);
  await keepResult(app);

  const shared = await app.download(app.button('Share'));
  expect(shared.equals(await readSavedPhoto(app))).toBe(true);
});

test('shows "No connection" when offline', async ({ app, context }) => {
  await openResults(app);
  await context.setOffline(true);
  await openEnhance(app);
  await expect(app.heading('No connection')).toBeVisible();
});

test('Retry recovers from a malformed response', async ({ app, page, fakeServer }) => {
  await openResults(app);
  fakeServer.behave('malformed', 'valid');
  await openEnhance(app);
  await app.heading("Couldn't enhance, try again").waitFor();
  await app.button('Retry').click();
  await expect(getSlider(page)).toBeVisible();
});

test('after a denied save, the result can be kept once access is granted in the settings', async ({
  app,
  page,
}) => {
  const denyAccessCheckbox = page.getByRole('checkbox', { name: 'Deny photo access' });
  await openResults(app);
  await runEnhance(app);
  await runInDevPanel(app, () => denyAccessCheckbox.check());
  await app.button('Keep').click();

  await app.button('Open settings').click();
  await denyAccessCheckbox.uncheck();
  await page.keyboard.press('F2');
  await keepResult(app);
  expect(await countGalleryItems(app)).toBe(3);
});

test('a panorama above the texture limit is saved at the size that the screen shows', async ({
  app,
  page,
}) => {
  const maxTextureSize = await page.evaluate(() =>
    new OffscreenCanvas(1, 1).getContext('webgl2').getParameter(WebGL2RenderingContext.MAX_TEXTURE_SIZE),
  );
  await openResults(app, await scene('lake', { width: maxTextureSize * 1.25, height: 1000 }));
  await runEnhance(app);
  await expect(app.getText(new RegExp(`${maxTextureSize}\\s×\\s800.*the largest`))).toBeVisible();

  await keepResult(app);
  expect(await sharp(await readSavedPhoto(app)).metadata()).toMatchObject({
    width: maxTextureSize,
    height: 800,
  });
});

test('Photo Detail enhances its own photo instead of the winner', async ({ app }) => {
  await openResults(app, await scene('lake', { width: 900, height: 1200 }));
  await app.ranked(2).click();
  await runEnhance(app);
  await expect(app.getText(/1440\s×\s1080/)).toBeVisible();
});

test('shows the note when the original has been deleted', async ({ app, page }) => {
  await openResults(app);
  await runEnhance(app);
  await app.deleteFromGallery('photo-2.jpg');
  await page.reload();
  await expect(app.heading('Original no longer on device')).toBeVisible();
});

test('a deep link shows a free user the lock instead of uploading', async ({ app, page, site }) => {
  await app.compare([await scene('lake', { fault: 'dark' }), await scene('lake')]);
  await app.ranked(1).click();
  await page.waitForURL('**/photo/*');
  await page.goto(page.url().replace('/photo/', '/enhance/'));

  await expect(app.heading('Enhance is part of Premium')).toBeVisible();
  expect(await site.uploads('/enhance')).toEqual([]);
});
