import { expect, test } from '../frame';
import { expectStored, goBack, somePhotos } from './steps';

const NOT_ANALYZED = "Couldn't analyze, try again";

for (const [behaviour, requests] of [
  ['error', 1],
  ['refusal', 1],
  ['malformed', 2],
] as const) {
  test(`${behaviour}: the run fails after ${requests} request(s), and costs nothing`, async ({
    app,
    fakeServer,
  }) => {
    fakeServer.behave(behaviour);
    await app.startComparison(await somePhotos(2));
    await expect(app.heading(NOT_ANALYZED)).toBeVisible();
    expect(fakeServer.requests).toHaveLength(requests);
    await expectStored(app, { left: 3, saved: 0 });
  });
}

test('a server that is silent for 30 s fails the run, and Retry sends the same photos', async ({
  app,
  page,
  fakeServer,
}) => {
  fakeServer.behave('slow', 'valid');
  await app.startComparison(await somePhotos(3));
  await expect(page.getByRole('progressbar', { name: 'Ranking' })).toContainText(
    /Resizing.*On-device face check.*Sending.*Ranking/,
  );
  await expect(app.heading(NOT_ANALYZED)).toBeVisible({ timeout: 45_000 });

  await app.button('Retry').click();
  await app.button('Share winner').waitFor();
  expect(fakeServer.requests[1].photos).toEqual(fakeServer.requests[0].photos);
  await expectStored(app, { left: 2, saved: 1 });
});

test('an unreadable photo is named, and the rest go on without it', async ({ app }) => {
  const broken = { name: 'IMG_2041.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') };
  const [first, second] = await somePhotos(2);
  await app.startComparison([first, broken, second]);
  await expect(app.heading("Photo 2 can't be opened")).toBeVisible();
  await expect(app.text('IMG_2041.jpg')).toBeVisible();
  await app.button('Continue without it').click();
  await expect(app.button(/^#\d: /)).toHaveCount(2);

  await goBack(app);
  await app.startComparison([first, broken]);
  await app.button('Continue without it').click();
  await expect(app.text('Add at least one more to compare.')).toBeVisible();
});

for (const way of ['Cancel', 'Back']) {
  test(`${way} aborts the request, keeps the photos and costs nothing`, async ({ app, page, fakeServer }) => {
    fakeServer.behave('slow');
    await app.startComparison(await somePhotos(2));
    await expect.poll(() => fakeServer.requests.length).toBe(1);

    const aborted = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/compare'));
    await (way === 'Cancel' ? app.button('Cancel').click() : page.goBack());
    await aborted;
    await expect(app.heading('Purpose')).toBeVisible();
    await goBack(app);
    await expect(app.heading('2 photos')).toBeVisible();
    await expectStored(app, { left: 3, saved: 0 });
  });
}

test('a double tap presses neither its own button twice nor the one that takes its place', async ({
  app,
  page,
  fakeServer,
}) => {
  await page.clock.install();
  await page.reload();
  /** The page's time stands still between the taps, however slow this machine is. */
  async function doubleTap(name: string) {
    await app.button(name).click({ trial: true });
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
    await app.button(name).dblclick();
    await page.clock.resume();
  }

  fakeServer.behave('slow', 'valid');
  await app.pick(await somePhotos(2));
  await doubleTap('Next');
  await expect(app.heading('Purpose')).toBeVisible();
  await doubleTap('Compare');
  await expect(page.getByRole('progressbar', { name: 'Ranking' })).toBeVisible();
  await expect.poll(() => fakeServer.requests.length).toBe(1);
  await doubleTap('Cancel');
  await doubleTap('Compare');
  await app.button('Share winner').waitFor();

  expect(fakeServer.requests).toHaveLength(2);
  await expectStored(app, { left: 2, saved: 1 });
});

test('Back from a result goes Home, not into the finished steps', async ({ app, page }) => {
  await app.compare(await somePhotos(2));
  await page.waitForURL('**/results/*');
  await page.goBack();
  await expect(app.text('2 of 3 left')).toBeVisible();
});

test('links to a step with no photos, or to nowhere, land somewhere sensible', async ({ app, page }) => {
  for (const path of ['/purpose', '/analyzing']) {
    await page.goto(path);
    await expect(app.button('Compare photos')).toBeVisible();
  }
  await page.goto('/picker');
  await expect(app.button('Choose photos')).toBeEnabled();
  await goBack(app);
  await expect(app.button('Compare photos')).toBeVisible();

  await page.goto('/no/such/page');
  await app.button('Go to Home').click();
  await expect(app.button('Compare photos')).toBeVisible();
});
