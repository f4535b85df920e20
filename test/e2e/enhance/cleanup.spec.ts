import { expect, test } from '../frame';
import { getSlider, keepResult, openResults, runEnhance } from './steps';

/** In the browser preview, a temporary file is a `blob:` URL, and deleting it revokes the URL. */
const isReadable = (page, url) =>
  page.evaluate(
    (blobUrl) =>
      fetch(blobUrl).then(
        () => true,
        () => false,
      ),
    url,
  );

const EXIT_ACTIONS = {
  Discard: (app) => app.button('Discard').click(),
  Back: (app) => app.button('Back').click(),
  async Done(app) {
    await keepResult(app);
    await app.button('Done').click();
  },
};

for (const [name, exitScreen] of Object.entries(EXIT_ACTIONS)) {
  test(`${name} deletes the temporary result`, async ({ app, page }) => {
    await openResults(app);
    await runEnhance(app);
    const resultUrl = await getSlider(page).locator('img').first().getAttribute('src');
    expect(await isReadable(page, resultUrl)).toBe(true);

    await exitScreen(app);
    await expect.poll(() => isReadable(page, resultUrl)).toBe(false);
  });
}
