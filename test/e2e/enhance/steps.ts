import type { Page } from '@playwright/test';

import { scene } from '../../scenes';
import type { App } from '../frame/app';

/** A full-size render runs on a software GPU here. */
const RENDER_TIMEOUT_MS = 90_000;

export const getSlider = (page: Page) => page.getByRole('slider');

/** Opens Results as a Premium user. `winner` is picked last, as photo-2.jpg. */
export async function openResults(app: App, winner?: Buffer): Promise<void> {
  await app.becomePremium();
  await app.compare([await scene('lake', { fault: 'blurred' }), winner ?? (await scene('lake'))]);
}

export const openEnhance = (app: App) => app.button(app.words.results.enhance).click();

/** Opens Enhance, waits for the result, and returns the body of the server's response. */
export async function runEnhance(app: App): Promise<Buffer> {
  const [response] = await Promise.all([app.page.waitForResponse('**/api/enhance'), openEnhance(app)]);
  await getSlider(app.page).waitFor({ timeout: RENDER_TIMEOUT_MS });
  return response.body();
}

export async function runInDevPanel<T>(app: App, action: () => Promise<T>): Promise<T> {
  await app.page.keyboard.press('F2');
  const result = await action();
  await app.page.keyboard.press('F2');
  return result;
}

const getGalleryLinks = (app: App, name?: string | RegExp) =>
  app.page.getByRole('list', { name: 'Gallery' }).getByRole('link', { name });

export const countGalleryItems = (app: App): Promise<number> =>
  runInDevPanel(app, async () => {
    await getGalleryLinks(app).first().waitFor();
    return getGalleryLinks(app).count();
  });

export const readGalleryItem = (app: App, name: string | RegExp): Promise<Buffer> =>
  runInDevPanel(app, () => app.download(getGalleryLinks(app, name)));

export async function keepResult(app: App): Promise<void> {
  await app.button('Keep').click();
  await app.getText('Saved to your gallery').waitFor();
}

export const readSavedPhoto = (app: App) => readGalleryItem(app, /^winnow-/);
