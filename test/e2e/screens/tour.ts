import type { FakeServer } from '../../fakeServer';
import { validReply } from '../../replies';
import type { App } from '../frame/app';
import { fill, goBack, row, somePhotos, tab } from './steps';

function replyWithFaces() {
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

/** Walks from a fresh install through every screen, sheet and dialog, in the app's language. */
export async function tour(app: App, server: FakeServer, inspect: (screen: string) => Promise<void>) {
  const { page, words } = app;
  const dialog = page.getByRole('dialog');
  async function stop(screen: string, landmark) {
    await landmark.first().waitFor({ timeout: 60_000 });
    await inspect(screen);
  }
  async function close(label = words.common.close) {
    await dialog.getByRole('button', { name: label, exact: true }).click();
    await page.locator('[aria-modal]').waitFor({ state: 'detached' });
  }

  await stop('Home, empty', app.button(words.home.compare));
  await tab(app, 'history').click();
  await stop('History, empty', app.text(words.history.empty));
  await tab(app, 'home').click();

  await app.pick([]);
  await stop('Picker, empty', app.text(words.picker.empty));
  await app.pick(await somePhotos(5), app.button(words.picker.choose));
  await stop('Picker, over the limit', dialog);
  await close(fill(words.picker.keepFirst, { free: 4 }));
  const firstPhoto = app.button(fill(words.picker.photo, { number: 1, total: 4 }));
  await stop('Picker', firstPhoto);
  await firstPhoto.click();
  await stop('Picker, one photo', dialog);
  await close();
  await app.button(words.picker.next).click();
  await stop('Purpose', page.getByRole('radio'));

  server.behave('slow');
  await app.button(words.purpose.compare).click();
  await stop('Analyzing', page.getByRole('progressbar', { name: words.analyzing.stages.ranking }));
  await app.button(words.common.cancel).click();
  server.behave('error');
  await app.button(words.purpose.compare).click();
  await stop('Analyzing, failed', app.button(words.common.retry));
  server.behave(replyWithFaces(), 'valid');
  await app.button(words.common.retry).click();

  await stop('Results', app.button(words.results.shareWinner));
  await app.button(words.faces.title).click();
  await stop('Faces', app.heading(words.faces.title));
  await goBack(app);
  await app.button(/#2\b.*79/).click();
  await stop('Photo Detail', page.getByRole('meter'));
  await goBack(app);

  await row(app, words.results.enhance).click();
  await app.button(words.premium.checkout).click();
  await stop('Premium', app.text(words.premium.emailInvalid));
  await page.getByRole('textbox', { name: words.premium.key }).fill('TEST-1');
  await app.button(words.premium.activate).click();
  await stop('Premium, active', app.heading(words.premium.active));
  await goBack(app);
  await row(app, words.results.enhance).click();
  await stop('Enhance', page.getByRole('slider'));
  await app.button(words.enhance.keep).click();
  await stop('Enhance, kept', app.text(words.enhance.savedTitle));
  await goBack(app);
  await goBack(app);

  await stop('Home', page.getByTestId('recent-card'));
  await tab(app, 'history').click();
  await stop('History', page.getByTestId('history-row'));
  await app.button(words.history.clearAll).click();
  await stop('History, asking', dialog);
  await close(words.common.cancel);

  await tab(app, 'settings').click();
  await stop('Settings', app.heading(words.settings.title));
  await row(app, words.settings.appearance).click();
  await stop('Settings, choosing', dialog);
  await close();
  for (const screen of ['language', 'privacy'] as const) {
    await row(app, words[screen].title).click();
    await stop(screen, app.heading(words[screen].title));
    await goBack(app);
  }
  await page.goto('/no/such/page');
  await stop('Not found', app.heading(words.notFound.title));
  await page.goto('/results/deleted');
  await stop('Results, gone', app.heading(words.results.goneTitle));
}
