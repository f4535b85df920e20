import { expect, test } from '../frame';
import { getBoundingBox } from '../screens/helpers';
import { BLINK_SET, compareWithReply, getStage, getSwitch, getZoomScale } from './helpers';

const isPainted = (locator) =>
  locator.evaluate((element) => element.checkVisibility({ opacityProperty: true }));

async function holdStage(app) {
  await getStage(app).hover();
  await app.page.mouse.down();
  await app.heading('#1 of 3').waitFor();
}

test.beforeEach(async ({ app, page, fakeServer }) => {
  await compareWithReply(app, fakeServer, BLINK_SET);
  await app.ranked(2).click();
  await page.getByTestId('photo-2').waitFor();
});

test('evidence: holding a photo flips to the winner until release', async ({ app, page }) => {
  await holdStage(app);
  expect(await isPainted(page.getByTestId('baseline-photo'))).toBe(true);
  expect(await isPainted(page.getByTestId('photo-2'))).toBe(false);

  await page.mouse.up();
  await app.heading('#2 of 3').waitFor();
  expect(await isPainted(page.getByTestId('baseline-photo'))).toBe(false);
  expect(await isPainted(page.getByTestId('photo-2'))).toBe(true);
});

test('evidence: a flip keeps the zoom and the position', async ({ app, page }) => {
  await getSwitch(app, 'Blink').click();
  await expect.poll(() => getZoomScale(app, 2)).toBeCloseTo(2.82, 1);
  await holdStage(app);

  await expect(async () => {
    const expected = await getBoundingBox(page.getByTestId('photo-2'));
    const actual = await getBoundingBox(page.getByTestId('baseline-photo'));
    // The test photos differ in width by one pixel, which is about three points at this zoom.
    for (const key of ['x', 'y', 'width', 'height']) {
      expect(Math.abs(actual[key] - expected[key]), key).toBeLessThan(4);
    }
  }).toPass();
  expect(await getZoomScale(app, 2)).toBeCloseTo(2.82, 1);
});

test('evidence: the Flip button shows the sub-score differences', async ({ app, page }) => {
  await app.button('Flip to #1').click();
  const faceRow = page.getByRole('table', { name: 'Compared with #1' }).getByRole('row', { name: 'Face' });
  await expect(faceRow.getByRole('cell')).toHaveText(['79', '88', '-9']);
});
