import { expect, test } from '../frame';
import type { App } from '../frame/app';
import { getListRow, goBack } from './helpers';

const getEmailField = (app: App) => app.page.getByRole('textbox', { name: 'E-mail address' });
const getKeyField = (app: App) => app.page.getByRole('textbox', { name: 'Restore / enter license key' });
const openPremium = (app: App) => getListRow(app, 'Free comparisons today').click();

async function openCheckout(app: App, email: string) {
  await getEmailField(app).fill(email);
  const checkoutPage = app.page.context().waitForEvent('page');
  await app.button('Continue to checkout').click();
  return checkoutPage;
}

async function submitKey(app: App, key: string) {
  await getKeyField(app).fill(key);
  await getKeyField(app).press('Enter');
}

test.beforeEach(({ app }) => openPremium(app));

test('an e-mail address with URL metacharacters reaches checkout unchanged', async ({ app }) => {
  const checkoutPage = await openCheckout(app, ' zoë+photos&more@example.com ');

  await expect(checkoutPage.getByText('zoë+photos&more@example.com')).toBeVisible();
});

test('the key issued by checkout activates Premium', async ({ app }) => {
  const checkoutPage = await openCheckout(app, 'zoe@example.com');
  await checkoutPage.getByRole('button', { name: 'Get a test key' }).click();
  const key = await checkoutPage.getByLabel('License key').innerText();
  await checkoutPage.close();

  await submitKey(app, key);

  await expect(app.heading('Premium active')).toBeVisible();
});

test('an incomplete e-mail address shows a field error', async ({ app }) => {
  await getEmailField(app).fill('zoe@example');
  await app.button('Continue to checkout').click();

  await expect(app.getText('Enter an address like name@example.com.')).toBeVisible();
});

test('an invalid key shows a field error', async ({ app }) => {
  await submitKey(app, 'WRONG-1');

  await expect(app.getText(/This key isn't valid/)).toBeVisible();
});

test('typed text is kept after leaving the screen', async ({ app }) => {
  await getEmailField(app).fill('zoe@exa');

  await goBack(app);
  await openPremium(app);

  await expect(getEmailField(app)).toHaveValue('zoe@exa');
});

test.describe('after activating a key pasted with whitespace', () => {
  test.beforeEach(async ({ app }) => {
    await submitKey(app, '  TES\nT-1 \n');
    await app.heading('Premium active').waitFor();
  });

  test('Settings shows "Premium active" after a restart', async ({ app, page }) => {
    await page.goto('/settings');

    await expect(getListRow(app, 'Premium active')).toBeVisible();
  });

  test('Premium explains that the license has expired', async ({ app, page }) => {
    await page.evaluate((storageKey) => {
      localStorage[storageKey] = localStorage[storageKey].replace('"active"', '"expired"');
    }, 'winnow/entitlement');
    await page.reload();

    await expect(app.getText(/Your license has expired/)).toBeVisible();
  });
});
