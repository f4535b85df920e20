import { expect, test } from '../frame';
import { getCenter } from '../screens/helpers';
import { dragHorizontally, pinchOut } from './gestures';
import {
  BLINK_SET,
  compareWithReply,
  containsPoint,
  getRelativeBox,
  getStage,
  getSwitch,
  getZoomScale,
} from './helpers';
import { createPairWithBlurredFace, FACE_CENTERS } from './photos';

test.describe('on the real server', () => {
  test.use({ backend: 'real' });

  test('evidence: a flaw tag highlights the face that has the flaw', async ({ app, page }) => {
    await app.compare(await createPairWithBlurredFace());
    await app.ranked(2).click();
    await getSwitch(app, 'Blurry face').click();

    await expect(async () => {
      const outline = await getRelativeBox(page.getByTestId('flaw-outline'), page.getByTestId('photo-2'));
      expect(FACE_CENTERS.map((center) => containsPoint(outline, center))).toEqual([true, false, false]);
    }).toPass();
  });
});

test.describe('Photo Detail on #2', () => {
  test.beforeEach(async ({ app, page, fakeServer }) => {
    await compareWithReply(app, fakeServer, BLINK_SET);
    await app.ranked(2).click();
    await page.getByTestId('photo-2').waitFor();
  });

  test('evidence: a second tap on a flaw tag removes the highlight', async ({ app, page }) => {
    await getSwitch(app, 'Blink').click();
    await page.getByTestId('flaw-outline').waitFor();
    await getSwitch(app, 'Blink').click();
    await expect(page.getByTestId('flaw-outline')).toHaveCount(0);
  });

  test('evidence: a pinch zooms in', async ({ app }) => {
    await pinchOut(getStage(app));
    await expect.poll(() => getZoomScale(app, 2)).toBeGreaterThan(2);
  });

  for (const { direction, x, expectedRank } of [
    { direction: 'left', x: -170, expectedRank: 3 },
    { direction: 'right', x: 170, expectedRank: 1 },
  ]) {
    test(`evidence: a swipe to the ${direction} shows #${expectedRank}`, async ({ app, page }) => {
      await dragHorizontally(getStage(app), x);
      await expect(app.heading(`#${expectedRank} of 3`)).toBeVisible();
      await expect(page.getByTestId(`photo-${expectedRank}`)).toBeInViewport({ ratio: 0.99 });
    });
  }

  test('evidence: a drag pans a zoomed photo and keeps the rank', async ({ app, page }) => {
    await app.button('Zoom in').click();
    await expect.poll(() => getZoomScale(app, 2)).toBeCloseTo(2.5);
    const initialCenter = await getCenter(page.getByTestId('photo-2'));

    await dragHorizontally(getStage(app), -170);

    await expect
      .poll(async () => (await getCenter(page.getByTestId('photo-2'))).x)
      .toBeLessThan(initialCenter.x - 100);
    await expect(app.heading('#2 of 3')).toBeVisible();
  });

  test('evidence: the Next photo button keeps the zoom', async ({ app, page }) => {
    await app.button('Zoom in').click();
    await app.button('Next photo').click();
    await expect(page.getByTestId('photo-3')).toBeInViewport();
    await expect.poll(() => getZoomScale(app, 3)).toBeCloseTo(2.5);
  });
});
