import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFace, createPhoto, createRow, EYES } from '../../../test/people/fixtures';
import { sum } from '../../numbers';
import { identifyPeople } from '../people';
import { FACE_CHECKS } from './faces';

function listFindings(photos) {
  const set = identifyPeople(photos).map((people, index) => ({
    ...photos[index],
    people,
    contentType: 'group',
  }));
  return set.map((shot) => FACE_CHECKS.flatMap((check) => check(shot, set)));
}

const listCauses = (photo, otherPhoto) => listFindings([photo, otherPhoto])[0].map(({ cause }) => cause);
const listTotalPoints = (...photos) =>
  listFindings(photos).map((findings) => sum(findings.map(({ points }) => points)));
const createPortrait = (options) => createPhoto([createFace(options)]);

for (const [condition, options, expectedCauses] of [
  ['open eyes', {}, []],
  ['shut eyes', { eyes: EYES.shut }, ['eyes_shut']],
  ['half-shut eyes', { eyes: EYES.narrow }, ['eyes_half_shut']],
  ['slightly narrowed eyes', { eyes: EYES.narrowed }, ['eyes_narrower']],
  ['sunglasses', { eyes: EYES.sunglasses }, ['eyes_unseen']],
  ['a third of the face outside the frame', { x: 25 }, ['face_cut']],
  ['only the hair outside the frame', { y: 75 }, []],
]) {
  test(`a portrait with ${condition} has the causes [${expectedCauses}]`, () => {
    assert.deepEqual(listCauses(createPortrait(options), createPortrait()), expectedCauses);
  });
}

for (const [condition, options, expectedCause] of [
  ['a changed region of a', { changedBox: createRow(3)[0].box }, 'subject_missing'],
  ['an unchanged region of a', {}, 'eyes_unseen'],
  ['a blurred', { logBlurRadius: 1 }, 'face_soft'],
  ['a dark', { meanLuma: 30 }, 'face_light'],
]) {
  test(`a face lost from ${condition} frame is reported as ${expectedCause}`, () => {
    const photo = createPhoto(createRow(3).slice(1), options);
    assert.deepEqual(listCauses(photo, createPhoto(createRow(3))), [expectedCause]);
  });
}

test('a frame that lost all its faces costs more than a blink', () => {
  const [lostPoints, blinkPoints] = listTotalPoints(createPhoto([]), createPortrait({ eyes: EYES.shut }));
  assert.ok(lostPoints > blinkPoints);
});

test('a blink that blur hides costs more than the visible blink', () => {
  const [hiddenPoints, visiblePoints] = listTotalPoints(
    createPortrait({ sharpness: 0 }),
    createPortrait({ eyes: EYES.shut }),
  );
  assert.ok(hiddenPoints > visiblePoints);
});

test('a photo of people without any visible face has unseen eyes', () => {
  assert.deepEqual(listCauses(createPhoto([]), createPhoto([])), ['eyes_unseen']);
});
