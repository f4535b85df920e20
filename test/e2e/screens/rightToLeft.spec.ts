import type { Locator } from '@playwright/test';

import { expect, test } from '../frame';
import {
  createPhotos,
  dragByTouch,
  expectPhotoOrder,
  FULL_SWIPE_DISTANCE,
  getBoundingBox,
  getCenter,
  getHistoryRows,
  getRowEnd,
  getTab,
  interpolate,
  readCatalog,
  runComparisons,
} from './helpers';
import { visitAllScreens } from './visitAllScreens';

/** Counts the matched elements that CSS transforms, their own or their ancestors', flip horizontally. */
function countMirroredElements(locator: Locator) {
  return locator.evaluateAll(
    (elements) =>
      elements.filter((element) => {
        let scaleX = 1;
        for (let node = element; node; node = node.parentElement) {
          scaleX *= new DOMMatrix(getComputedStyle(node).transform).a;
        }
        return scaleX < 0;
      }).length,
  );
}

test.use({ locale: 'ar-EG' });

test.beforeEach(({ app }) => {
  app.words = readCatalog('ar');
});

test('the tab bar starts at the right edge', async ({ app }) => {
  const home = await getCenter(getTab(app, 'home'));
  const settings = await getCenter(getTab(app, 'settings'));

  expect(home.x).toBeGreaterThan(settings.x);
});

test('the back button is mirrored in position and direction', async ({ app, page }) => {
  await page.goto('/privacy');
  const backButton = app.button(app.words.common.back);

  const titleCenter = await getCenter(app.heading(app.words.privacy.title));
  expect((await getCenter(backButton)).x).toBeGreaterThan(titleCenter.x);
  expect(await countMirroredElements(backButton.locator('[aria-hidden]'))).toBe(1);
});

test('dragging a photo to the left moves it later', async ({ app }) => {
  await app.pick(await createPhotos(3));

  await dragByTouch(app.button(interpolate(app.words.picker.photo, { number: 1, total: 3 })), { x: -180 });

  await expectPhotoOrder(app, [2, 1, 3]);
});

test('swiping a History row to the right deletes it', async ({ app }) => {
  await runComparisons(app, 'travel');
  await getTab(app, 'history').click();

  await dragByTouch(getRowEnd(getHistoryRows(app)), { x: FULL_SWIPE_DISTANCE });

  await expect(app.getText(app.words.history.empty)).toBeVisible();
});

test('a score bar fills from the right edge', async ({ app, page }) => {
  await app.compare(await createPhotos(2));
  await app.button(/#2\b.*79/).click();
  const meter = page.getByRole('meter').first();

  const track = await getBoundingBox(meter);
  const fill = await getBoundingBox(meter.getByTestId('score-bar-fill').filter({ visible: true }));

  expect(fill.x + fill.width).toBeCloseTo(track.x + track.width, 0);
});

test('the request asks for Arabic text', async ({ app, fakeServer }) => {
  await app.compare(await createPhotos(2));

  expect(fakeServer.requests[0].fields.language).toBe('ar');
});

test('no photo is mirrored on any screen of the whole flow', async ({ app, page, fakeServer }) => {
  test.slow();

  await visitAllScreens(app, fakeServer, async (screenName) => {
    expect.soft(await countMirroredElements(page.locator('img:visible')), screenName).toBe(0);
  });
});
