import { expect, test } from '../frame';
import type { App } from '../frame/app';
import {
  dragByTouch,
  getCenter,
  getDialogButton,
  getHistoryRows,
  getListRow,
  getRadio,
  getTab,
  runComparisons,
} from './helpers';

/** Past the threshold that reveals Delete, and short of the one that deletes immediately. */
const SHORT_SWIPE = { x: -90 };

/** Clones the only stored comparison until there are `recordCount`, then restarts the app. */
async function cloneStoredComparison(app: App, recordCount: number) {
  await app.page.evaluate((count) => {
    const key = Object.keys(localStorage).find((name) => name.startsWith('winnow/comparison/'));
    const id = key.split('/').at(-1);
    for (let sequence = 2; sequence <= count; sequence += 1) {
      const cloneId = crypto.randomUUID();
      localStorage.setItem(
        `winnow/comparison/${sequence}/${cloneId}`,
        localStorage[key].replaceAll(id, cloneId),
      );
    }
  }, recordCount);
  await app.page.reload();
}

test.beforeEach(async ({ app }) => {
  await runComparisons(app, 'travel');
  await getTab(app, 'history').click();
});

test('a row shows the purpose, date and photo count', async ({ app }) => {
  await expect(getHistoryRows(app)).toHaveText([/^Travel\s*\w{3} \d+, \d{4}, \d+:\d\d\s[AP]M.*2 photos/]);
});

test('a row reopens its result without a network', async ({ app, page, context }) => {
  await page.reload();
  await getHistoryRows(app).waitFor();
  await context.setOffline(true);

  await app.button(/^Travel, 2 photos/).click();

  await expect(app.button('Share winner')).toBeEnabled();
});

test('a short swipe reveals a working Delete button', async ({ app }) => {
  await dragByTouch(getHistoryRows(app), SHORT_SWIPE);

  await app.button('Delete').click();

  await expect(app.heading('No comparisons yet')).toBeVisible();
});

test('tapping a swiped row hides the Delete button', async ({ app, page }) => {
  await dragByTouch(getHistoryRows(app), SHORT_SWIPE);
  await app.button('Delete').click({ trial: true });

  const { x, y } = await getCenter(getHistoryRows(app));
  await page.touchscreen.tap(x, y);

  await expect(app.button('Delete')).toBeHidden();
});

test('the trash button deletes the row after confirmation', async ({ app }) => {
  await app.button(/^Delete the comparison/).click();
  await getDialogButton(app, 'Delete').click();

  await expect(app.heading('No comparisons yet')).toBeVisible();
});

test('confirming "Clear all" deletes every comparison', async ({ app }) => {
  await cloneStoredComparison(app, 3);

  await app.button('Clear all').click();
  await getDialogButton(app, 'Clear all').click();

  await expect(app.heading('No comparisons yet')).toBeVisible();
});

test('cancelling "Clear all" deletes nothing', async ({ app, page }) => {
  await app.button('Clear all').click();
  await getDialogButton(app, 'Cancel').click();
  await page.reload();

  await expect(getHistoryRows(app)).toHaveCount(1);
});

test('Home lists at most 3 comparisons', async ({ app, page }) => {
  await cloneStoredComparison(app, 5);

  await getTab(app, 'home').click();

  await expect(page.getByTestId('recent-card')).toHaveCount(3);
});

test('lowering the history limit prunes the excess after confirmation', async ({ app }) => {
  await cloneStoredComparison(app, 12);
  await getTab(app, 'settings').click();

  await getListRow(app, 'History limit').click();
  await getRadio(app, '10').click();
  await expect(app.getText('2 older comparisons will be deleted.')).toBeVisible();
  await getDialogButton(app, 'Delete').click();

  await getTab(app, 'history').click();
  await expect(getHistoryRows(app)).toHaveCount(10);
});
