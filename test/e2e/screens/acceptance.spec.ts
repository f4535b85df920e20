import { blurred, darkened, groupPhoto, portrait } from '../../photos';
import { scene } from '../../scenes';
import { expect, test } from '../frame';
import { compareFor, expectStored, goBack, historyRows, slide, somePhotos, tab } from './steps';

test('acceptance 1: a fresh install has no comparisons and three free runs', async ({ app, page }) => {
  await expect(app.text('No comparisons yet')).toBeVisible();
  await expect(page.getByTestId('illustration')).toBeVisible();
  await expect(app.text('3 of 3 left')).toBeVisible();
  await expect(page.getByTestId('ad-slot')).toBeVisible();
});

test('acceptance 2: six photos on the free tier bring the offer of Premium or the first four', async ({
  app,
  page,
}) => {
  await app.pick(await somePhotos(6));
  const sheet = page.getByRole('dialog', { name: 'More than 4 photos?' });
  await expect(sheet.getByRole('button', { name: 'Get Premium' })).toBeVisible();

  await sheet.getByRole('button', { name: 'Keep first 4' }).click();
  await expect(sheet).toBeHidden();
  await expect(app.button(/^Photo \d of 4$/)).toHaveCount(4);
  await expect(app.button('Photo 4 of 4').locator('img')).toHaveJSProperty('naturalWidth', 324);
});

test('acceptance 3: Next is disabled with one photo', async ({ app }) => {
  const [first, second] = await somePhotos(2);
  await app.pick([first]);
  await expect(app.button('Photo 1 of 1')).toBeVisible();
  await expect(app.button('Next')).toBeDisabled();

  await app.pick([second], app.button('Add photos'));
  await expect(app.button('Next')).toBeEnabled();
});

test('acceptance 5: offline, Compare says "No connection" and uses no quota', async ({ app, context }) => {
  await app.pick(await somePhotos(2));
  await app.button('Next').click();
  await context.setOffline(true);
  await app.button('Compare').click();
  await expect(app.heading('No connection')).toBeVisible();
  await expect(app.button('Retry')).toBeVisible();

  await context.setOffline(false);
  await expectStored(app, { left: 3, saved: 0 });
});

test.describe('far from Greenwich', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('acceptance 7: a fourth run opens Premium, and local midnight brings three more', async ({
    app,
    page,
    fakeServer,
  }) => {
    await page.clock.install({ time: new Date('2027-03-01T23:00:00+09:00') });
    await page.reload();
    await compareFor(app, 'selfie', 'selfie', 'selfie');
    await app.startComparison(await somePhotos(2));
    await expect(app.heading('Winnow Premium')).toBeVisible();
    await expect(app.text(/used today's free comparisons/)).toBeVisible();
    expect(fakeServer.requests).toHaveLength(3);

    await goBack(app);
    await goBack(app);
    await expect(app.heading('2 photos')).toBeVisible();
    await goBack(app);
    await expect(app.text('0 of 3 left')).toBeVisible();
    await page.clock.fastForward('01:00:00');
    await expect(app.text('3 of 3 left')).toBeVisible();
  });
});

test('acceptance 10: a comparison swiped away stays gone after a restart', async ({ app, page }) => {
  await compareFor(app, 'travel', 'pet');
  await tab(app, 'history').click();
  await expect(historyRows(app)).toHaveText([/^Pet/, /^Travel/]);

  await slide(historyRows(app).first(), { x: -190 });
  await expect(historyRows(app)).toHaveText([/^Travel/]);
  await page.reload();
  await expect(historyRows(app)).toHaveText([/^Travel/]);
});

test('acceptance 11: with the original deleted, History shows the thumbnail and disables Share', async ({
  app,
  page,
}) => {
  await compareFor(app, 'travel');
  await app.deleteFromGallery('photo-2.jpg');
  await page.reload();
  await tab(app, 'history').click();
  await app.button(/^Travel, 2 photos/).click();

  await expect(app.text('Original no longer on device').first()).toBeVisible();
  await expect(app.button('Share winner')).toBeDisabled();
  await expect(app.ranked(1).locator('img').last()).toHaveJSProperty('naturalWidth', 256);
});

test.describe('on the real server', () => {
  test.use({ backend: 'real' });

  test('acceptance 4: three selfies are ranked, each loser has its reason, and one run is used', async ({
    app,
  }) => {
    const clean = await portrait();
    await app.compare([await blurred(clean), clean, await darkened(clean)], 'selfie');

    const ranked = app.button(/^#\d: /);
    await expect(ranked).toHaveCount(3);
    await expect(ranked.first()).toHaveAccessibleName(/^#1: (Great|Shareable|Weak|Skip), \d+ out of 100/);
    await expect(app.text('Photo 2 of the 3 you picked')).toBeVisible();
    const losers = app.ranked(2).or(app.ranked(3));
    await expect(losers.filter({ hasText: /blur|soft|sharp/i })).toHaveCount(1);
    await expect(losers.filter({ hasText: /dark|light|lit\b|shadow/i })).toHaveCount(1);

    await goBack(app);
    await expect(app.text('2 of 3 left')).toBeVisible();
  });

  test('acceptance 6: landscapes get no blink and no face score', async ({ app, page }) => {
    const reply = page.waitForResponse('**/compare', { timeout: 90_000 });
    await app.compare([await scene('lake'), await scene('lake', { fault: 'blurred' })], 'landscape');
    const { photos } = await (await reply).json();
    expect(photos).toMatchObject([{ face: null }, { face: null }]);
    expect(photos.flatMap((photo) => photo.flaws)).not.toContain('eyes_closed');

    for (const rank of [1, 2]) {
      await app.ranked(rank).click();
      await expect(page.getByRole('meter', { name: /^Background/ })).toBeVisible();
      await expect(page.getByRole('meter', { name: /^(Face|Pose)/ })).toHaveCount(0);
      await goBack(app);
    }
  });

  test('acceptance 8: Premium compares nine photos and sees no ad', async ({ app, page }) => {
    await expect(page.getByTestId('ad-slot')).toBeVisible();
    await app.becomePremium();
    const groups = await Promise.all([1, 2, 3, 4, 5, 6].map(groupPhoto));
    const soft = await Promise.all(groups.slice(0, 3).map((photo) => blurred(photo)));
    await app.compare([...groups, ...soft], 'friends');
    await expect(app.button(/^#\d: /)).toHaveCount(9);

    await goBack(app);
    await expect(app.button('Premium active')).toBeVisible();
    await expect(page.getByTestId('ad-slot')).toHaveCount(0);
  });
});
