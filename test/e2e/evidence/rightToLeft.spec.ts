import arabic from '../../../src/i18n/locales/ar.json';
import { expect, test } from '../frame';
import { dragByTouch } from '../screens/helpers';
import { BLINK_SET, compareWithReply, getRelativeBox, getSwitch, LEFT_BOX } from './helpers';

test.use({ locale: 'ar' });

test.beforeEach(async ({ app, page, fakeServer }) => {
  app.words = arabic;
  await compareWithReply(app, fakeServer, BLINK_SET);
  await app.ranked(2).click();
  await page.getByTestId('photo-2').waitFor();
});

test('evidence: in Arabic a flaw highlight is not mirrored', async ({ app, page }) => {
  await getSwitch(app, arabic.flaws.eyes_closed).click();
  await expect(async () => {
    const outline = await getRelativeBox(page.getByTestId('flaw-outline'), page.getByTestId('photo-2'));
    expect(outline.x + outline.width / 2).toBeCloseTo(LEFT_BOX.x + LEFT_BOX.width / 2);
  }).toPass();
});

test('evidence: in Arabic a swipe to the right shows the next rank', async ({ page }) => {
  await dragByTouch(page.getByRole('img', { name: '#2' }), { x: 170 });
  await expect(page.getByTestId('photo-3')).toBeInViewport({ ratio: 0.99 });
});
