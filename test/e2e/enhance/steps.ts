import type { Page } from '@playwright/test';

import { scene } from '../../scenes';
import type { App } from '../frame/app';

export const slider = (page: Page) => page.getByRole('slider');

/** Premium, on Results, with `photo` as the winner. It is picked last, as photo-2.jpg. */
export async function reachResults(app: App, photo?: Buffer): Promise<void> {
  await app.becomePremium();
  await app.compare([await scene('lake', { fault: 'blurred' }), photo ?? (await scene('lake'))]);
}

export const openEnhance = (app: App) => app.button(app.words.results.enhance).click();

/** Opens Enhance, waits for the result, and returns the server's reply. */
export async function enhance(app: App): Promise<Buffer> {
  const [reply] = await Promise.all([app.page.waitForResponse('**/api/enhance'), openEnhance(app)]);
  await slider(app.page).waitFor({ timeout: 90_000 });
  return reply.body();
}

export async function inPanel<T>(app: App, work: () => Promise<T>): Promise<T> {
  await app.page.keyboard.press('F2');
  const result = await work();
  await app.page.keyboard.press('F2');
  return result;
}

/** The bytes of every gallery item, by file name. */
export const readGallery = (app: App): Promise<Record<string, Buffer>> =>
  inPanel(app, async () => {
    const links = app.page.getByRole('list', { name: 'Gallery' }).getByRole('link');
    await links.first().waitFor();
    const items: Record<string, Buffer> = {};
    for (const link of await links.all()) items[await link.innerText()] = await app.download(link);
    return items;
  });

export async function keep(app: App): Promise<Buffer> {
  await app.button('Keep').click();
  await app.text('Saved to your gallery').waitFor();
  return Object.entries(await readGallery(app)).filter(([name]) => name.startsWith('winnow-'))[0][1];
}

/** In a browser a temporary file is a `blob:` address. This lists those that live, from the next load on. */
export async function watchFiles(page: Page): Promise<() => Promise<string[]>> {
  await page.addInitScript(() => {
    const live = new Set<string>();
    const { createObjectURL, revokeObjectURL } = URL;
    URL.createObjectURL = (blob) => [...live.add(createObjectURL(blob))][live.size - 1];
    URL.revokeObjectURL = (address) => void (live.delete(address) && revokeObjectURL(address));
    Object.assign(window, { liveFiles: live });
  });
  return () => page.evaluate('[...liveFiles]');
}
