import sharp from 'sharp';

import { compareWithReply, getSwitch } from './evidence/helpers';
import { expect, test } from './frame';
import { createPhotos } from './screens/helpers';

test.describe('with the plain reply, which has no subjects or flaw boxes', () => {
  test.beforeEach(async ({ app }) => app.compare(await createPhotos(3)));

  test('Results lists each photo in rank order with its verdict, score and reason', async ({ app }) => {
    await expect(app.button(/^#\d/)).toHaveText([
      /Winner.*Great.*88/,
      /#2.*79.*Shareable.*The face is softer than in #1\./,
      /#3.*70.*Shareable.*The face is softer than in #1\./,
    ]);
  });

  test('Results does not offer Faces side by side', async ({ app }) => {
    await expect(app.button('Faces side by side')).toHaveCount(0);
  });

  test('Photo Detail shows the five sub-scores', async ({ app, page }) => {
    await app.ranked(2).click();
    await expect(page.getByRole('meter')).toHaveText([
      /^Face79/,
      /^Pose74/,
      /^Background80/,
      /^Technical quality81/,
      /^Impact56/,
    ]);
  });

  test('Photo Detail shows the content type', async ({ app }) => {
    await app.ranked(2).click();
    await expect(app.getText('Single face')).toBeVisible();
  });

  test('Photo Detail shows the comparison notes', async ({ app }) => {
    await app.ranked(2).click();
    await expect(app.getText('Almost identical to #1.')).toBeVisible();
  });

  test('a flaw tag is plain text', async ({ app }) => {
    await app.ranked(2).click();
    await expect(app.getText('Blurry face')).toBeVisible();
    await expect(getSwitch(app, 'Blurry face')).toHaveCount(0);
  });

  test('Enhance opens Premium on the free tier', async ({ app }) => {
    await app.button(/^Enhance.*Premium$/).click();
    await expect(app.heading(app.words.premium.name)).toBeVisible();
  });

  test('New comparison opens an empty Picker', async ({ app, page }) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      app.button('New comparison').click(),
    ]);
    await chooser.setFiles([]);
    await expect(app.getText(app.words.picker.emptyTitle)).toBeVisible();
  });
});

test('Results says that the comparison was not saved when storage is full', async ({ app, page }) => {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage quota is exceeded.', 'QuotaExceededError');
    };
  });

  await app.compare(await createPhotos(2));

  await expect(app.getText(app.words.results.notSavedTitle)).toBeVisible();
});

test('the winner card identifies the photo by its position and capture time', async ({ app }) => {
  const [first, second] = await createPhotos(2);
  const exif = { IFD2: { DateTimeOriginal: '2026:08:14 18:42:07' } };
  await app.compare([first, await sharp(second).withExif(exif).toBuffer()]);

  await expect(app.getText('Photo 2 of the 2 you picked')).toBeVisible();
  await expect(app.getText(/Taken Aug 14, 2026 at 6:42:07\sPM/)).toBeVisible();
});

test('Photo Detail hides the face and pose bars of a landscape', async ({ app, page, fakeServer }) => {
  await compareWithReply(app, fakeServer, [{ contentType: 'landscape' }, { contentType: 'landscape' }]);
  await app.ranked(1).click();
  await expect(page.getByRole('meter')).toHaveText([/^Background/, /^Technical quality/, /^Impact/]);
});

for (const route of ['/results/deleted', '/faces/deleted', '/photo/deleted_1']) {
  test(`${route} says that the comparison is gone`, async ({ page }) => {
    await page.goto(route);
    await expect(page.getByRole('heading', { name: 'This comparison is gone' })).toBeVisible();
  });
}
