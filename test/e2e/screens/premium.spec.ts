import { expect, test } from '../frame';
import type { App } from '../frame/app';
import { compareFor, goBack, row, tab } from './steps';

const emailField = (app: App) => app.page.getByRole('textbox', { name: 'E-mail address' });
const keyField = (app: App) => app.page.getByRole('textbox', { name: 'Restore / enter license key' });

test('checkout in the browser gives a key, which turns Premium on for good', async ({
  app,
  page,
  context,
}) => {
  await row(app, 'Free comparisons today').click();
  await emailField(app).fill(' zoë+photos&more@example.com ');
  const [checkout] = await Promise.all([
    context.waitForEvent('page'),
    app.button('Continue to checkout').click(),
  ]);
  await expect(checkout.getByText('zoë+photos&more@example.com')).toBeVisible();
  await checkout.getByRole('button', { name: 'Get a test key' }).click();
  const key = await checkout.getByLabel('License key').innerText();
  await checkout.close();

  await keyField(app).fill(`  ${key.slice(0, 3)}\n${key.slice(3)} \n`);
  await keyField(app).press('Enter');
  await expect(app.heading('Premium active')).toBeVisible();

  await page.goto('/settings');
  await expect(row(app, 'Premium active')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(key);
});

test('a slip in the address or the key is told beside it, and what was typed stays', async ({
  app,
  context,
}) => {
  await tab(app, 'settings').click();
  await row(app, 'Free plan').click();
  await emailField(app).fill('zoe@example');
  await app.button('Continue to checkout').click();
  await expect(app.text('Enter an address like name@example.com.')).toBeVisible();
  expect(context.pages()).toHaveLength(1);

  await app.button('Activate').click();
  await expect(app.text('Enter your license key first.')).toBeVisible();
  await keyField(app).fill('WRONG-1');
  await app.button('Activate').click();
  await expect(app.text(/This key isn't valid/)).toBeVisible();

  await goBack(app);
  await row(app, 'Free plan').click();
  await expect(emailField(app)).toHaveValue('zoe@example');
  await expect(keyField(app)).toHaveValue('WRONG-1');
});

test('an expired licence is explained, and the history is kept', async ({ app, page }) => {
  await app.becomePremium();
  await compareFor(app, 'travel');
  await page.evaluate(() => {
    localStorage['winnow/entitlement'] = localStorage['winnow/entitlement'].replace('"active"', '"expired"');
  });
  await page.reload();

  await expect(page.getByTestId('recent-card')).toHaveCount(1);
  await expect(page.getByTestId('ad-slot')).toBeVisible();
  await row(app, 'Free comparisons today').click();
  await expect(app.text(/Your license has expired/)).toBeVisible();
});
