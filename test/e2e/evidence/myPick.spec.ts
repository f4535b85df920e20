import { expect, test } from '../frame';
import { createPhotos, getBoundingBox, getHistoryRows, goBack } from '../screens/helpers';
import { getSwitch, restartOnHistory } from './helpers';

/** The fake server ranks these in reverse, so the first is #3. */
let photos: Buffer[];

test.beforeEach(async ({ app }) => {
  photos = await createPhotos(3);
  await app.compare(photos);
  await app.ranked(3).click();
  await getSwitch(app, 'My pick').click();
  await expect(getSwitch(app, 'My pick')).toBeChecked();
});

test('evidence: History shows my pick after a restart', async ({ app }) => {
  await goBack(app);
  await restartOnHistory(app);
  await expect(getHistoryRows(app).getByRole('button').first()).toHaveAccessibleName(/pick scored 70/);
});

test("evidence: my pick is marked in Winnow's unchanged ranking", async ({ app }) => {
  await goBack(app);
  await expect(app.ranked(3)).toHaveAccessibleName(/My pick$/);
  expect((await getBoundingBox(app.ranked(1))).y).toBeLessThan((await getBoundingBox(app.ranked(3))).y);
});

test('evidence: Results shares the original of my pick', async ({ app }) => {
  await goBack(app);
  expect(await app.download(app.button('Share my pick'))).toEqual(photos[0]);
});

test('evidence: a second tap clears my pick', async ({ app }) => {
  await getSwitch(app, 'My pick').click();
  await goBack(app);
  await expect(app.ranked(3)).not.toHaveAccessibleName(/My pick/);
});
