import type { Locator } from '@playwright/test';
import type { Purpose } from '@winnow/contract';

import { scene } from '../../scenes';
import { expect } from '../frame';
import type { App } from '../frame/app';

/** Small photos that differ in width, so that none is a duplicate and each can be told by its size. */
export const somePhotos = (count: number) =>
  Promise.all(
    Array.from({ length: count }, (_, index) => scene('balloons', { width: 321 + index, height: 240 })),
  );

export const tab = (app: App, name: 'home' | 'history' | 'settings') =>
  app.page.getByRole('tab', { name: app.words[name].title, exact: true });

export const choice = (app: App, name: string | RegExp) => app.page.getByRole('radio', { name, exact: true });

/** A row of a list, whose name goes on to tell its value. */
export const row = (app: App, label: string) => app.page.getByRole('button', { name: label });

export const historyRows = (app: App) => app.page.getByTestId('history-row');

export const goBack = (app: App) => app.button(app.words.common.back).click();

export const fill = (sentence: string, values: Record<string, number>) =>
  sentence.replace(/\{\{(\w+)\}\}/g, (_, name) => String(values[name]));

/** One comparison for each purpose, ending on Home. */
export async function compareFor(app: App, ...purposes: Purpose[]) {
  for (const purpose of purposes) {
    await app.compare(await somePhotos(2), purpose);
    await goBack(app);
  }
}

/** Restarts first, so that what it checks is what was stored. */
export async function expectStored(app: App, { left, saved }: { left: number; saved: number }) {
  await app.page.goto('/');
  await expect(app.text(`${left} of 3 left`)).toBeVisible();
  await expect(app.page.getByTestId('recent-card')).toHaveCount(saved);
  if (saved === 0) await expect(app.text('No comparisons yet')).toBeVisible();
}

export async function centreOf(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not on screen.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one finger from the middle of an element. */
export async function slide(locator: Locator, { x = 0, y = 0, holdMs = 0 }) {
  await locator.click({ trial: true });
  const from = await centreOf(locator);
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= 16; step += 1) {
    const point = { x: from.x + (x * step) / 16, y: from.y + (y * step) / 16 };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
