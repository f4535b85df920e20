import arabic from '../../../src/i18n/locales/ar.json';
import { expect, test } from '../frame';
import { dragHorizontally } from './gestures';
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
  await dragHorizontally(page.getByRole('img', { name: '#2' }), 170);
  await expect(page.getByTestId('photo-3')).toBeInViewport({ ratio: 0.99 });
});

test('in an Arabic sentence the # is drawn to the left of its number', async ({ app }) => {
  const sentence = app.getText(arabic.photo.comparedWith.split('#')[0].trim());
  const [signX, digitX] = await sentence.evaluate(({ firstChild: textNode }) =>
    ['#', '1'].map((character) => {
      const index = textNode.data.indexOf(character);
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + 1);
      return range.getBoundingClientRect().x;
    }),
  );
  expect(signX).toBeLessThan(digitX);
});
