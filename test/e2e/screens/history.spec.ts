import { expect, test } from '../frame';
import type { App } from '../frame/app';
import { centreOf, choice, compareFor, historyRows, row, slide, tab } from './steps';

/** Makes one comparison, copies its stored record until there are `count`, and restarts. */
async function fillHistory(app: App, count: number) {
  await compareFor(app, 'travel');
  await app.page.evaluate((total) => {
    const [[key, record]] = Object.entries(localStorage).filter(([name]) =>
      name.startsWith('winnow/comparison/'),
    );
    const id = key.split('/').at(-1);
    for (let sequence = 2; sequence <= total; sequence += 1) {
      const copy = crypto.randomUUID();
      localStorage.setItem(`winnow/comparison/${sequence}/${copy}`, record.replaceAll(id, copy));
    }
  }, count);
  await app.page.reload();
}

test('a row tells its date, purpose and count, and reopens its result offline', async ({
  app,
  page,
  context,
}) => {
  await page.clock.setFixedTime(new Date(2027, 2, 1, 15, 30));
  await compareFor(app, 'travel');
  await page.reload();
  await tab(app, 'history').click();
  await expect(historyRows(app)).toHaveText([/^Travel\s*Mar 1, 2027, 3:30\sPM.*2 photos/]);

  await context.setOffline(true);
  await app.button(/^Travel, 2 photos/).click();
  await expect(app.button('Share winner')).toBeEnabled();
});

test('a short swipe only uncovers Delete, with a finger or a mouse', async ({ app, page }) => {
  await compareFor(app, 'travel');
  await tab(app, 'history').click();
  await slide(historyRows(app), { x: -90 });
  await expect(app.button('Delete')).toBeVisible();
  await historyRows(app).tap();
  await expect(app.button('Delete')).toBeHidden();

  const { x, y } = await centreOf(historyRows(app));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 90, y, { steps: 10 });
  await page.mouse.up();
  await app.button('Delete').click();
  await expect(app.heading('No comparisons yet')).toBeVisible();
});

test('the delete button and Clear all ask first', async ({ app, page }) => {
  const dialog = page.getByRole('dialog');
  await compareFor(app, 'travel', 'pet');
  await tab(app, 'history').click();

  await app
    .button(/^Delete the comparison/)
    .first()
    .click();
  await dialog.getByRole('button', { name: 'Delete' }).click();
  await expect(historyRows(app)).toHaveText([/^Travel/]);

  await app.button('Clear all').click();
  await dialog.getByRole('button', { name: 'Cancel' }).click();
  await page.reload();
  await expect(historyRows(app)).toHaveCount(1);
  await app.button('Clear all').click();
  await dialog.getByRole('button', { name: 'Clear all' }).click();
  await expect(app.heading('No comparisons yet')).toBeVisible();
});

test('of 200 comparisons, Home shows three and History mounts a few screens', async ({ app, page }) => {
  await fillHistory(app, 200);
  await expect(page.getByTestId('recent-card')).toHaveCount(3);
  await tab(app, 'history').click();
  await expect(historyRows(app).nth(7)).toBeVisible();
  expect(await historyRows(app).count()).toBeLessThan(30);
});

test('a lower history limit says how many comparisons it will delete', async ({ app, page }) => {
  await fillHistory(app, 12);
  await tab(app, 'settings').click();
  await row(app, 'History limit').click();
  await choice(app, '10').click();
  await app.button('Cancel').click();
  await expect(row(app, 'History limit')).toContainText('50');

  await row(app, 'History limit').click();
  await choice(app, '10').click();
  await expect(app.text('2 older comparisons will be deleted.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await tab(app, 'history').click();
  await expect(historyRows(app)).toHaveCount(10);
});
