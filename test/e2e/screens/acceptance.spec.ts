import { blurred, darkened, groupPhoto, portrait } from '../../photos';
import { scene } from '../../scenes';
import { expect, test } from '../frame';
import {
  createPhotos,
  dragByTouch,
  FULL_SWIPE_DISTANCE,
  getDialogButton,
  getHistoryRows,
  getRowEnd,
  getTab,
  goBack,
  runComparisons,
} from './helpers';

test('acceptance 1: a fresh install shows no comparisons and 3 free runs', async ({ app }) => {
  await expect(app.getText('No comparisons yet')).toBeVisible();
  await expect(app.getText('3 of 3 left')).toBeVisible();
});

test('acceptance 2: picking 6 photos on the free tier offers Premium or "Keep first 4"', async ({ app }) => {
  await app.pick(await createPhotos(6));

  await expect(getDialogButton(app, 'Get Premium')).toBeVisible();
  await expect(getDialogButton(app, 'Keep first 4')).toBeVisible();
});

test('acceptance 3: Next is disabled with 1 photo', async ({ app }) => {
  await app.pick(await createPhotos(1));

  await expect(app.heading('1 photo')).toBeVisible();
  await expect(app.button('Next')).toBeDisabled();
});

test('acceptance 5: comparing offline shows "No connection" and uses no quota', async ({
  app,
  page,
  context,
}) => {
  await app.pick(await createPhotos(2));
  await app.button('Next').click();
  await context.setOffline(true);
  await app.button('Compare').click();
  await expect(app.heading('No connection')).toBeVisible();
  await expect(app.button('Retry')).toBeVisible();

  await context.setOffline(false);
  await page.goto('/');
  await expect(app.getText('3 of 3 left')).toBeVisible();
});

test.describe('in a time zone other than UTC', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('acceptance 7: a fourth run opens Premium, and the quota resets at local midnight', async ({
    app,
    page,
  }) => {
    await page.clock.install({ time: new Date('2027-03-01T23:00:00+09:00') });
    await page.reload();
    await runComparisons(app, 'selfie', 'selfie', 'selfie');
    await app.startComparison(await createPhotos(2));
    await expect(app.heading('Winnow Premium')).toBeVisible();
    await expect(app.getText(app.words.premium.quotaUsed)).toBeVisible();

    await page.goto('/');
    await expect(app.getText('0 of 3 left')).toBeVisible();
    await page.clock.fastForward('01:00:00');
    await expect(app.getText('3 of 3 left')).toBeVisible();
  });
});

test('acceptance 10: a comparison deleted by swiping stays deleted after a restart', async ({
  app,
  page,
}) => {
  await runComparisons(app, 'travel', 'pet');
  await getTab(app, 'history').click();
  await expect(getHistoryRows(app)).toHaveText([/^Pet/, /^Travel/]);

  await dragByTouch(getRowEnd(getHistoryRows(app).first()), { x: -FULL_SWIPE_DISTANCE });
  await expect(getHistoryRows(app)).toHaveText([/^Travel/]);

  await page.reload();
  await expect(getHistoryRows(app)).toHaveText([/^Travel/]);
});

test('acceptance 11: a deleted original falls back to the thumbnail and disables Share', async ({
  app,
  page,
}) => {
  await runComparisons(app, 'travel');
  // The fake server ranks the last photo first.
  await app.deleteFromGallery('photo-2.jpg');
  await page.goto('/history');
  await app.button(/^Travel, 2 photos/).click();

  await expect(app.getText('Original no longer on device').first()).toBeVisible();
  await expect(app.button('Share winner')).toBeDisabled();
  await expect(app.ranked(1).locator('img').last()).toHaveJSProperty('naturalWidth', 256);
});

test.describe('against the real server', () => {
  test.use({ backend: 'real' });

  test('acceptance 4: 3 selfies are ranked with reasons, and the quota drops by 1', async ({ app }) => {
    const original = await portrait();
    await app.compare([await blurred(original), original, await darkened(original)], 'selfie');

    const rankedPhotos = app.button(/^#\d: /);
    await expect(rankedPhotos).toHaveCount(3);
    await expect(rankedPhotos.first()).toHaveAccessibleName(/^#1: (Great|Shareable|Weak|Skip),/);
    await expect(app.getText('Photo 2 of the 3 you picked')).toBeVisible();
    const losers = app.ranked(2).or(app.ranked(3));
    await expect(losers.filter({ hasText: /blur|soft|sharp|focus/i })).toHaveCount(1);
    await expect(losers.filter({ hasText: /dark|\blight|\blit\b|shadow|bright/i })).toHaveCount(1);

    await goBack(app);
    await expect(app.getText('2 of 3 left')).toBeVisible();
  });

  test('acceptance 6: landscapes have no eyes_closed flaw and no face sub-score', async ({ app, page }) => {
    await app.compare([await scene('lake'), await scene('lake', { fault: 'blurred' })], 'landscape');

    for (const rank of [1, 2]) {
      await app.ranked(rank).click();
      await expect(page.getByRole('meter', { name: /^Background/ })).toBeVisible();
      await expect(page.getByRole('meter', { name: /^Face/ })).toHaveCount(0);
      await expect(app.getText(app.words.flaws.eyes_closed)).toHaveCount(0);
      await goBack(app);
    }
  });

  test('acceptance 8: Premium compares 9 photos and shows no ad slot', async ({ app, page }) => {
    await expect(page.getByTestId('ad-slot')).toBeVisible();
    await app.becomePremium();
    const originals = await Promise.all([1, 2, 3, 4, 5, 6].map(groupPhoto));
    const blurredCopies = await Promise.all(originals.slice(0, 3).map((photo) => blurred(photo)));

    await app.compare([...originals, ...blurredCopies], 'friends');
    await expect(app.button(/^#\d: /)).toHaveCount(9);

    await goBack(app);
    await expect(app.button('Premium active')).toBeVisible();
    await expect(page.getByTestId('ad-slot')).toHaveCount(0);
  });
});
