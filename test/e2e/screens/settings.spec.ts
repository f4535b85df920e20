import { expect, test } from '../frame';
import { expectColorScheme, getListRow, getRadio, getTab, readCatalog } from './helpers';

test('the appearance setting overrides the system color scheme after a restart', async ({ app, page }) => {
  await getTab(app, 'settings').click();
  await expectColorScheme(app, 'light');

  await getListRow(app, 'Appearance').click();
  await getRadio(app, 'Dark').click();
  await page.reload();

  await expectColorScheme(app, 'dark');
});

test('the language setting overrides the system language after a restart', async ({ app, page }) => {
  await page.goto('/language');

  await getRadio(app, '日本語').click();
  await page.goto('/');

  await expect(app.button(readCatalog('ja').home.compare)).toBeVisible();
});

test.describe('with the system locale pt-PT', () => {
  test.use({ locale: 'pt-PT' });

  test('the app uses the nearest supported language', async ({ app }) => {
    await expect(app.button(readCatalog('pt-BR').home.compare)).toBeVisible();
  });
});
