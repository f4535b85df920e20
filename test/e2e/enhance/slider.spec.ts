import { expect, test } from '../frame';
import { readCatalog } from '../screens/helpers';
import { getSlider, openResults, runEnhance } from './steps';

/** Drags from the slider's centre to a fraction of its width, measured from the left. */
async function dragSlider(page, fraction) {
  await getSlider(page).hover();
  const { x, y, width, height } = await getSlider(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + fraction * width, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

for (const { language, expectedPercent } of [
  { language: 'en', expectedPercent: 20 },
  { language: 'ar', expectedPercent: 80 },
]) {
  test.describe(`with the language "${language}"`, () => {
    test.use({ locale: language });

    test(`a drag to the left fifth shows ${expectedPercent}% of the original`, async ({ app, page }) => {
      app.words = readCatalog(language);
      await openResults(app);
      await runEnhance(app);
      await dragSlider(page, 0.2);

      await expect(getSlider(page)).toHaveAttribute('aria-valuenow', String(expectedPercent));
    });
  });
}
