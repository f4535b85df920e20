import { REQUEST_TIMEOUT_MS } from '@winnow/contract';

import type { FakeServer } from '../../fakeServer';
import { expect, test } from '../frame';
import type { App } from '../frame/app';
import { createPhotos, expectPhotoOrder, goBack } from './helpers';

const FAILURE_TITLE = "Couldn't analyze, try again";
const CORRUPT_FILE = { name: 'IMG_2041.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a JPEG') };

/** Starts a comparison of 2 photos, and returns once the server has the request but has not replied. */
async function startPendingComparison(app: App, server: FakeServer) {
  server.behave('slow');
  await app.startComparison(await createPhotos(2));
  await expect.poll(() => server.requests.length).toBe(1);
}

/** Restarts the app first, so that the assertions read persisted state. */
async function expectNothingCountedOrSaved(app: App) {
  await app.page.goto('/');
  await expect(app.getText('3 of 3 left')).toBeVisible();
  await expect(app.getText('No comparisons yet')).toBeVisible();
}

for (const { description, behaviour } of [
  { description: 'a 500 response', behaviour: 'error' },
  { description: 'a refusal', behaviour: 'refusal' },
  { description: 'a reply that is malformed twice', behaviour: 'malformed' },
] as const) {
  test(`${description} fails the run without counting or saving it`, async ({ app, fakeServer }) => {
    fakeServer.behave(behaviour);
    await app.startComparison(await createPhotos(2));

    await expect(app.heading(FAILURE_TITLE)).toBeVisible();
    await expectNothingCountedOrSaved(app);
  });
}

test('a timeout fails the run without counting or saving it', async ({ app, page, fakeServer }) => {
  await page.clock.install();
  await page.reload();
  await startPendingComparison(app, fakeServer);

  await page.clock.fastForward(REQUEST_TIMEOUT_MS);

  await expect(app.heading(FAILURE_TITLE)).toBeVisible();
  await expectNothingCountedOrSaved(app);
});

test('one malformed reply is retried automatically', async ({ app, fakeServer }) => {
  fakeServer.behave('malformed', 'valid');
  await app.compare(await createPhotos(2));

  expect(fakeServer.requests).toHaveLength(2);
});

test('Retry sends the same photos again', async ({ app, fakeServer }) => {
  fakeServer.behave('error', 'valid');
  await app.startComparison(await createPhotos(3));

  await app.button('Retry').click();

  await expect(app.button('Share winner')).toBeVisible();
  expect(fakeServer.requests[1].photos).toEqual(fakeServer.requests[0].photos);
});

test('a corrupt file is identified by position and file name', async ({ app }) => {
  await app.startComparison([...(await createPhotos(1)), CORRUPT_FILE]);

  await expect(app.heading("Photo 2 can't be opened")).toBeVisible();
  await expect(app.getText(CORRUPT_FILE.name)).toBeVisible();
});

test('"Continue without it" compares the readable photos', async ({ app }) => {
  await app.startComparison([CORRUPT_FILE, ...(await createPhotos(2))]);

  await app.button('Continue without it').click();

  await expect(app.button(/^#\d: /)).toHaveCount(2);
});

for (const { action, leaveScreen } of [
  { action: 'Cancel', leaveScreen: (app) => app.button('Cancel').click() },
  { action: 'back navigation', leaveScreen: (app) => app.page.goBack() },
]) {
  test(`${action} aborts the run without counting or saving it`, async ({ app, page, fakeServer }) => {
    await startPendingComparison(app, fakeServer);

    const abortedRequest = page.waitForEvent('requestfailed', (request) =>
      request.url().endsWith('/compare'),
    );
    await leaveScreen(app);

    await abortedRequest;
    await expectNothingCountedOrSaved(app);
  });
}

test('Cancel keeps the selection', async ({ app, fakeServer }) => {
  await startPendingComparison(app, fakeServer);

  await app.button('Cancel').click();
  await goBack(app);

  await expectPhotoOrder(app, [1, 2]);
});

test('a double tap on Next does not also press Compare', async ({ app, page }) => {
  await page.clock.install();
  await page.reload();
  await app.pick(await createPhotos(2));
  await expect(app.button('Next')).toBeEnabled();

  // With the clock paused, both taps fall within the double-tap interval on any machine.
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.button('Next').dblclick({ delay: 50 });
  await page.clock.resume();

  await expect(app.heading('Purpose')).toBeVisible();
});
