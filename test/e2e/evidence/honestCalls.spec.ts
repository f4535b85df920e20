import { expect, test } from '../frame';
import { compareWithReply } from './helpers';

test('evidence: a close call says that either will do, and links to #2', async ({ app, fakeServer }) => {
  await compareWithReply(app, fakeServer, [{ score: 88 }, { score: 87, flaws: [] }]);
  await app.button('Either will do').click();
  await expect(app.heading('#2 of 2')).toBeVisible();
});

test('evidence: a set below Shareable gets the retake tip for its common flaw', async ({
  app,
  fakeServer,
}) => {
  await compareWithReply(app, fakeServer, [
    { score: 60, flaws: ['posture', 'face_dark'] },
    { score: 40, flaws: ['face_dark'] },
  ]);
  await expect(app.getText(app.words.tips.face_dark)).toBeVisible();
});

test('evidence: a clear, shareable winner gets no caveat', async ({ app, fakeServer }) => {
  await compareWithReply(app, fakeServer, [{ score: 88 }, { score: 60 }]);
  await expect(app.getText(/Either will do|Worth another try/)).toHaveCount(0);
});
