import type { Locator } from '@playwright/test';

import type { FakeServer } from '../../fakeServer';
import { validReply } from '../../replies';
import type { App } from '../frame/app';
import { createPhotos, getBoundingBox, getHistoryRows, getTab, goBack } from '../screens/helpers';

export const LEFT_BOX = { x: 0.2, y: 0.3, width: 0.12, height: 0.16 };
export const RIGHT_BOX = { ...LEFT_BOX, x: 0.7 };

export const createSubjects = (leftEyes = 'open', rightEyes = 'open') => [
  { person: 1, box: LEFT_BOX, eyes: leftEyes },
  { person: 2, box: RIGHT_BOX, eyes: rightEyes },
];

/** Three photos of two people, by rank. Person 1 blinks in #2. */
export const BLINK_SET = [
  { subjects: createSubjects() },
  {
    subjects: createSubjects('closed'),
    flaws: ['eyes_closed'],
    flawPlaces: [{ flaw: 'eyes_closed', box: LEFT_BOX, person: 1 }],
  },
  { subjects: createSubjects() },
];

/** Runs a comparison whose reply is the plain one, with the fields of `overridesByRank` (winner first). */
export async function compareWithReply(app: App, fakeServer: FakeServer, overridesByRank: object[]) {
  const reply = validReply(overridesByRank.length);
  const photos = reply.photos.map((photo) => ({ ...photo, ...overridesByRank[photo.rank - 1] }));
  fakeServer.behave({ ...reply, photos });
  await app.compare(await createPhotos(photos.length));
}

/** Leaves Results, restarts the app and opens History, so that only stored data remains. */
export async function restartOnHistory(app: App) {
  await goBack(app);
  await getTab(app, 'history').click();
  await getHistoryRows(app).waitFor();
  await app.page.reload();
  await getHistoryRows(app).waitFor();
}

export const openHistoryRow = (app: App) => getHistoryRows(app).getByRole('button').first().click();

export const getFaceCell = (app: App, person: number, rank: number) =>
  app.button(new RegExp(`^Person ${person} in #${rank}\\b`));

export const getStage = (app: App) => app.page.getByRole('img', { name: /^Photo ranked/ });

export const getSwitch = (app: App, name: string) => app.page.getByRole('switch', { name, exact: true });

/** The bounding box of `inner` as fractions of that of `outer`. */
export async function getRelativeBox(inner: Locator, outer: Locator) {
  const innerBox = await getBoundingBox(inner);
  const outerBox = await getBoundingBox(outer);
  return {
    x: (innerBox.x - outerBox.x) / outerBox.width,
    y: (innerBox.y - outerBox.y) / outerBox.height,
    width: innerBox.width / outerBox.width,
    height: innerBox.height / outerBox.height,
  };
}

/** The zoom factor of the photo with `rank` in Photo Detail. */
export const getZoomScale = (app: App, rank: number) =>
  app.page
    .getByTestId(`photo-${rank}`)
    .evaluate((photo) => photo.getBoundingClientRect().width / parseFloat(getComputedStyle(photo).width));

export const containsPoint = (box, { x, y }) =>
  x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height;
