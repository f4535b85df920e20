import type { Locator } from '@playwright/test';
import type { Language, Purpose } from '@winnow/contract';

import { CATALOGS } from '../../../src/i18n/catalogs';
import { scene } from '../../scenes';
import { expect } from '../frame';
import type { App } from '../frame/app';

/** Photo n is `BASE_WIDTH + n` pixels wide, so no two are duplicates and the width identifies each. */
export const BASE_WIDTH = 320;
/** More than half the width of a History row, which deletes it without a further tap. */
export const FULL_SWIPE_DISTANCE = 280;
const DRAG_STEP_COUNT = 16;
const PAGE_COLORS = { light: 'rgb(250, 250, 249)', dark: 'rgb(26, 26, 25)' };

export const createPhotos = (count: number) =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      scene('balloons', { width: BASE_WIDTH + index + 1, height: 240 }),
    ),
  );

export const getTab = (app: App, name: 'home' | 'history' | 'settings') =>
  app.page.getByRole('tab', { name: app.words[name].title, exact: true });

export const getRadio = (app: App, name: string | RegExp) =>
  app.page.getByRole('radio', { name, exact: true });

/** Matches by substring, because the accessible name of a list row includes its value. */
export const getListRow = (app: App, label: string) => app.page.getByRole('button', { name: label });

export const getDialogButton = (app: App, name: string) =>
  app.page.getByRole('dialog').getByRole('button', { name, exact: true });

export const getHistoryRows = (app: App) => app.page.getByTestId('history-row');

/** The control at the end edge of a History row, where a full swipe starts. */
export const getRowEnd = (row: Locator) => row.getByRole('button').last();

export const goBack = (app: App) => app.button(app.words.common.back).click();

export const readCatalog = (language: Language) => CATALOGS[language]();

export const interpolate = (template: string, values: Record<string, number>) =>
  template.replace(/\{\{(\w+)\}\}/g, (_, name) => String(values[name]));

/** Runs one comparison per purpose and returns to Home. */
export async function runComparisons(app: App, ...purposes: Purpose[]) {
  const photos = await createPhotos(2);
  for (const purpose of purposes) {
    await app.compare(photos, purpose);
    await goBack(app);
  }
}

/** `expected` lists the Picker's photos by their 1-based position in `createPhotos`. */
export async function expectPhotoOrder(app: App, expected: number[]) {
  const images = app.page.getByTestId('photo-grid').locator('img');
  await expect
    .poll(() => images.evaluateAll((elements) => elements.map((image) => image.naturalWidth)))
    .toEqual(expected.map((position) => BASE_WIDTH + position));
}

export const expectColorScheme = (app: App, expected: 'light' | 'dark') =>
  expect(app.page.getByTestId('app-root')).toHaveCSS('background-color', PAGE_COLORS[expected]);

export async function getBoundingBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return box;
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await getBoundingBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags one touch point by (`x`, `y`) pixels from the center of `locator`, after a hold of `holdMs`. */
export async function dragByTouch(locator: Locator, { x = 0, y = 0, holdMs = 0 }) {
  await locator.click({ trial: true });
  const start = await getCenter(locator);
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  // Waits on the page's own timer queue, so that the long-press timer has fired even on a slow machine.
  await page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), holdMs);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    const point = { x: start.x + x * fraction, y: start.y + y * fraction };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
