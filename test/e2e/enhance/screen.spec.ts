import sharp from 'sharp';

import { scene } from '../../scenes';
import { expect, test } from '../frame';
import { enhance, inPanel, keep, openEnhance, reachResults, readGallery, slider, watchFiles } from './steps';

test('a double tap on Keep adds one item, and Share then sends it', async ({ app }) => {
  await reachResults(app);
  await enhance(app);
  await expect(app.text('This photo needs nothing')).toBeVisible();
  await app.button('Keep').evaluate((button: HTMLElement) => [button.click(), button.click()]);

  const shared = await app.download(app.button('Share'));
  const gallery = Object.values(await readGallery(app));
  expect(gallery).toHaveLength(3);
  expect(gallery.filter((item) => item.equals(shared))).toHaveLength(1);
});

test('no way of leaving leaves a temporary file', async ({ app, page, fakeServer }) => {
  const liveFiles = await watchFiles(page);
  await reachResults(app);
  await enhance(app);
  const result = await slider(page).locator('img').first().getAttribute('src');
  const others = (await liveFiles()).filter((address) => address !== result);
  expect(await liveFiles()).toContain(result);

  await app.button('Discard').click();
  await expect.poll(liveFiles).toEqual(others);

  const done = () => keep(app).then(() => app.button('Done').click());
  for (const leave of [() => app.button('Back').click(), () => page.goBack()]) {
    await enhance(app);
    await leave();
    await expect.poll(liveFiles).toEqual(others);
  }

  fakeServer.behave('slow', 'error', 'valid');
  const requests = fakeServer.requests.length;
  await openEnhance(app);
  await expect(app.text('Enhancing…')).toBeVisible();
  await expect.poll(() => fakeServer.requests.length).toBe(requests + 1);
  await app.button('Cancel').click();
  await expect.poll(liveFiles).toEqual(others);

  await openEnhance(app);
  await expect(app.button('Retry')).toBeVisible();
  await expect.poll(liveFiles).toEqual(others);

  await app.button('Retry').click();
  const retried = await slider(page).locator('img').first().getAttribute('src');
  await done();
  await expect.poll(liveFiles).not.toContain(retried);
});

test('a reload stores nothing of an unkept result, and starts again', async ({
  app,
  page,
  context,
  fakeServer,
}) => {
  const storedNames = async () =>
    (await context.storageState({ indexedDB: true })).origins[0].indexedDB.flatMap(({ stores }) =>
      stores.flatMap(({ records }) => records.map(({ key }) => key)),
    );
  await reachResults(app);
  const before = await storedNames();
  await enhance(app);
  await page.reload();

  await expect(slider(page)).toBeVisible();
  expect(fakeServer.requests.filter(({ path }) => path === '/enhance')).toHaveLength(2);
  expect(before).not.toEqual([]);
  expect(await storedNames()).toEqual(before);
});

test('each failure says what went wrong, and Retry recovers', async ({ app, page, context, fakeServer }) => {
  await reachResults(app);
  await context.setOffline(true);
  await openEnhance(app);
  await expect(app.heading('No connection')).toBeVisible();

  await context.setOffline(false);
  fakeServer.behave('malformed', 'valid');
  await app.button('Retry').click();
  await expect(app.heading("Couldn't enhance, try again")).toBeVisible();
  await app.button('Retry').click();
  await expect(slider(page)).toBeVisible();
});

test('a denied save keeps the result and offers the settings', async ({ app, page }) => {
  const denial = page.getByRole('checkbox', { name: 'Deny photo access' });
  await reachResults(app);
  await enhance(app);
  await inPanel(app, () => denial.check());
  await app.button('Keep').click();
  await expect(app.text("Winnow can't add to your gallery")).toBeVisible();
  await expect(slider(page)).toBeVisible();

  await app.button('Open settings').click();
  await denial.uncheck();
  await page.keyboard.press('F2');
  expect(await sharp(await keep(app)).metadata()).toMatchObject({ width: 1440, height: 1080 });
});

test('a panorama past the texture limit shows the size at which it is saved', async ({ app, page }) => {
  const limit = await page.evaluate(() =>
    new OffscreenCanvas(1, 1).getContext('webgl2').getParameter(WebGL2RenderingContext.MAX_TEXTURE_SIZE),
  );
  await reachResults(app, await scene('lake', { width: limit * 1.25, height: 1000 }));
  await enhance(app);
  await expect(app.text(new RegExp(`${limit}\\s×\\s800.*the largest`))).toBeVisible();
  expect(await sharp(await keep(app)).metadata()).toMatchObject({ width: limit, height: 800 });
});

test('Photo Detail enhances its own photo, until the original is gone', async ({ app, page }) => {
  await reachResults(app, await scene('lake', { width: 900, height: 1200 }));
  await app.ranked(2).click();
  await enhance(app);
  await expect(app.text(/1440\s×\s1080/)).toBeVisible();

  await app.deleteFromGallery('photo-1.jpg');
  await page.reload();
  await expect(app.heading('Original no longer on device')).toBeVisible();
});

test('a free user who follows a link meets the lock, and nothing is sent', async ({ app, page, site }) => {
  await app.compare([await scene('lake', { fault: 'dark' }), await scene('lake')]);
  await app.ranked(1).click();
  await page.waitForURL('**/photo/*');
  await page.goto(page.url().replace('/photo/', '/enhance/'));

  await expect(app.heading('Enhance is part of Premium')).toBeVisible();
  await app.button('See Premium').click();
  await expect(page).toHaveURL('/premium');
  expect(await site.uploads('/enhance')).toEqual([]);
});
