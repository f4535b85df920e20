import { expect, test } from '../frame';
import { createPhotos, goBack } from './helpers';

for (const route of ['/purpose', '/analyzing']) {
  test(`a deep link to ${route} without a selection redirects to Home`, async ({ app, page }) => {
    await page.goto(route);

    await expect(app.button('Compare photos')).toBeVisible();
  });
}

test('Back on a deep-linked screen opens Home', async ({ app, page }) => {
  await page.goto('/picker');

  await goBack(app);

  await expect(app.button('Compare photos')).toBeVisible();
});

test('the not-found screen links to Home', async ({ app, page }) => {
  await page.goto('/no/such/page');

  await app.button('Go to Home').click();

  await expect(app.button('Compare photos')).toBeVisible();
});

test('back navigation from Results skips the completed steps', async ({ app, page }) => {
  await app.compare(await createPhotos(2));
  await page.waitForURL('**/results/*');

  await page.goBack();

  await expect(app.button('Compare photos')).toBeVisible();
});
