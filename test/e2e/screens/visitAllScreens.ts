import type { Locator } from '@playwright/test';

import type { FakeServer } from '../../fakeServer';
import { validReply } from '../../replies';
import type { App } from '../frame/app';
import { createPhotos, getDialogButton, getListRow, getTab, goBack, interpolate } from './helpers';

/** Waits for `landmark`, then runs the caller's check on the current screen. */
type Visit = (screenName: string, landmark: Locator) => Promise<void>;

function createGroupReply() {
  const box = { x: 0.2, y: 0.2, width: 0.2, height: 0.3 };
  const reply = validReply(4);
  const photos = reply.photos.map((photo) => ({
    ...photo,
    contentType: 'group',
    subjects: [
      { person: 1, box, eyes: photo.rank === 3 ? 'closed' : 'open' },
      { person: 2, box: { ...box, x: 0.6 }, eyes: photo.rank === 4 ? 'unknown' : 'open' },
    ],
    flawPlaces: photo.flaws.map((flaw) => ({ flaw, box, person: 1 })),
  }));
  return { ...reply, photos };
}

async function closeDialog(app: App, button = getDialogButton(app, app.words.common.close)) {
  await button.click();
  await app.page.locator('[aria-modal]').waitFor({ state: 'detached' });
}

async function visitEmptyTabs(app: App, visit: Visit) {
  await visit('Home, empty', app.button(app.words.home.compare));
  await getTab(app, 'history').click();
  await visit('History, empty', app.getText(app.words.history.empty));
  await getTab(app, 'home').click();
}

async function visitPickerAndPurpose(app: App, visit: Visit) {
  const { page, words } = app;
  const dialog = page.getByRole('dialog');
  const firstPhoto = app.button(interpolate(words.picker.photo, { number: 1, total: 4 }));
  const keepFirstButton = dialog.getByRole('button').last();

  await app.pick([]);
  await visit('Picker, empty', app.getText(words.picker.empty));
  await app.pick(await createPhotos(5), app.button(words.picker.choose));
  await visit('Picker, limit sheet', dialog);
  await closeDialog(app, keepFirstButton);
  await visit('Picker', firstPhoto);
  await firstPhoto.click();
  await visit('Picker, photo sheet', dialog);
  await closeDialog(app);
  await app.button(words.picker.next).click();
  await visit('Purpose', page.getByRole('radio'));
}

async function visitAnalyzing(app: App, visit: Visit, server: FakeServer) {
  const { page, words } = app;
  server.behave('slow');
  await app.button(words.purpose.compare).click();
  await visit('Analyzing', page.getByRole('progressbar', { name: words.analyzing.stages.ranking }));
  await app.button(words.common.cancel).click();
  server.behave('error');
  await app.button(words.purpose.compare).click();
  await visit('Analyzing, failed', app.button(words.common.retry));
  server.behave(createGroupReply(), 'valid');
  await app.button(words.common.retry).click();
}

async function visitResults(app: App, visit: Visit) {
  const { page, words } = app;
  await visit('Results', app.button(words.results.shareWinner));
  await app.button(words.faces.title).click();
  await visit('Faces', app.heading(words.faces.title));
  await goBack(app);
  await app.button(/#2\b.*79/).click();
  await visit('Photo Detail', page.getByRole('meter'));
  await goBack(app);
}

async function visitPremiumAndEnhance(app: App, visit: Visit) {
  const { page, words } = app;
  await getListRow(app, words.results.enhance).click();
  await app.button(words.premium.checkout).click();
  await visit('Premium', app.getText(words.premium.emailInvalid));
  await page.getByRole('textbox', { name: words.premium.key }).fill('TEST-1');
  await app.button(words.premium.activate).click();
  await visit('Premium, active', app.button(words.premium.done));
  await goBack(app);
  await getListRow(app, words.results.enhance).click();
  await visit('Enhance', page.getByRole('slider'));
  await app.button(words.enhance.keep).click();
  await visit('Enhance, kept', app.getText(words.enhance.savedTitle));
  await goBack(app);
  await goBack(app);
}

async function visitPopulatedTabs(app: App, visit: Visit) {
  const { page, words } = app;
  await visit('Home', page.getByTestId('recent-card'));
  await getTab(app, 'history').click();
  await visit('History', page.getByTestId('history-row'));
  await app.button(words.history.clearAll).click();
  await visit('History, confirmation', page.getByRole('dialog'));
  await closeDialog(app, getDialogButton(app, words.common.cancel));
}

async function visitSettings(app: App, visit: Visit) {
  const { page, words } = app;
  await getTab(app, 'settings').click();
  await visit('Settings', app.heading(words.settings.title));
  await getListRow(app, words.settings.appearance).click();
  await visit('Settings, appearance sheet', page.getByRole('dialog'));
  await closeDialog(app);
  await getListRow(app, words.language.title).click();
  await visit('Language', app.heading(words.language.title));
  await goBack(app);
  await getListRow(app, words.privacy.title).click();
  await visit('Privacy', app.heading(words.privacy.title));
}

async function visitInvalidLinks(app: App, visit: Visit) {
  await app.page.goto('/no/such/page');
  await visit('Not found', app.heading(app.words.notFound.title));
  await app.page.goto('/results/deleted');
  await visit('Results, deleted', app.heading(app.words.results.goneTitle));
}

/** Navigates from a fresh install through every screen, sheet and dialog, and calls `check` on each. */
export async function visitAllScreens(
  app: App,
  server: FakeServer,
  check: (screenName: string) => Promise<void>,
) {
  const visit: Visit = async (screenName, landmark) => {
    await landmark.first().waitFor();
    await check(screenName);
  };
  await visitEmptyTabs(app, visit);
  await visitPickerAndPurpose(app, visit);
  await visitAnalyzing(app, visit, server);
  await visitResults(app, visit);
  await visitPremiumAndEnhance(app, visit);
  await visitPopulatedTabs(app, visit);
  await visitSettings(app, visit);
  await visitInvalidLinks(app, visit);
}
