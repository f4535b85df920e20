import assert from 'node:assert/strict';
import { test } from 'node:test';

import sharp from 'sharp';

import { drawObject, DRAWN_OBJECTS } from '../../../test/bodies/drawnObjects';
import { CLUTTER, drawPhoto } from '../../../test/bodies/drawnPerson';
import { POSES } from '../../../test/bodies/poses';
import { asCopy, blurred, darkened, groupPhoto } from '../../../test/photos';
import { measurePhoto } from '../../vision/measure';
import { judgeSet } from '..';
import { CAUSES } from '../causes';

/** The causes of the pose and background flaws in `photo`, judged together with `otherPhoto`. */
async function detectBodyFlaws(photo, otherPhoto?) {
  const measurements = await measurePhoto(photo);
  const set = [measurements, otherPhoto ? await measurePhoto(otherPhoto) : structuredClone(measurements)];
  return judgeSet(set, [], 'social')
    .find(({ index }) => index === 0)
    .findings.map(({ cause }) => cause)
    .filter((cause) => CAUSES[cause].flaw && ['pose', 'background'].includes(CAUSES[cause].costs));
}

const SUBJECT = { x: 300, y: 170, faceWidth: 56 };
const PASSER_BY = { x: 510, y: 190, faceWidth: 22 };
const CROWN = { x: 300, y: 120 };
const FENCE = Array.from(
  { length: 25 },
  (_, index) => `<rect x="${25 * index - 5}" width="10" height="768" fill="#555"/>`,
).join('');
const DEFOCUSED_CLUTTER = `<filter id="blur"><feGaussianBlur stdDeviation="16"/></filter><g filter="url(#blur)">${CLUTTER}</g>`;

const drawPose = (pose, hands?) => drawPhoto([{ ...SUBJECT, pose, hands }]);
const drawCrop = (cropOffset) =>
  drawPhoto([SUBJECT], { height: Math.round(SUBJECT.y + cropOffset * SUBJECT.faceWidth) });
const drawBackground = (background) => drawPhoto([SUBJECT], { background });

for (const [description, createPhoto, expectedCause] of [
  ['a hunched subject', () => drawPose(POSES.slouched), 'slouch'],
  ['a subject standing to attention', () => drawPose(POSES.stiff), 'stiff'],
  ['a hand on the face', () => drawPose(POSES.handOverFace), 'hand_over_face'],
  [
    'an outstretched hand with spread fingers',
    () => drawPose(POSES.armOutstretched, 'splayed'),
    'hand_splayed',
  ],
  ['a crop at the ankles', () => drawCrop(8.7), 'foot_cut'],
  ['a crop at the wrist', () => drawCrop(4.3), 'hand_cut'],
  ['a background of many colourful objects', () => drawBackground(CLUTTER), 'cluttered'],
  ['a passer-by', () => drawPhoto([PASSER_BY, SUBJECT]), 'stranger'],
  ...DRAWN_OBJECTS.map((object) => [
    `a ${object} behind the head`,
    () => drawBackground(drawObject(object, CROWN, SUBJECT.faceWidth)),
    'object_from_head',
  ]),
]) {
  test(`${description} is detected as ${expectedCause}`, async () => {
    assert.deepEqual(await detectBodyFlaws(await createPhoto()), [expectedCause]);
  });
}

for (const [description, createPhoto] of [
  ['a relaxed subject against a plain wall', () => drawPose(POSES.relaxed)],
  ['a hand under the chin', () => drawPose(POSES.handUnderChin)],
  ['a wave with spread fingers', () => drawPose(POSES.waving, 'splayed')],
  ['an arm raised above the head', () => drawPose(POSES.armRaised)],
  ['a crop at mid-thigh', () => drawCrop(5.6)],
  ['a crop at the chest', () => drawCrop(2.4)],
  ['a defocused background of colourful objects', () => drawBackground(DEFOCUSED_CLUTTER)],
  [
    'a pole beside the head',
    () => drawBackground(drawObject('dark pole', { ...CROWN, x: 385 }, SUBJECT.faceWidth)),
  ],
  ['a fence behind the head', () => drawBackground(FENCE)],
  ['a green backdrop', () => drawBackground('<rect width="600" height="768" fill="#2e7d32"/>')],
  [
    'a companion beside the subject',
    () =>
      drawPhoto([
        { ...SUBJECT, x: 190 },
        { ...SUBJECT, x: 410 },
      ]),
  ],
  ...[4, 6].map((number) => [`the standing group of sample ${number}`, () => groupPhoto(number)]),
]) {
  test(`${description} has no pose or background flaw`, async () => {
    assert.deepEqual(await detectBodyFlaws(await createPhoto()), []);
  });
}

for (const [description, degrade] of [
  ['blurred', (photo) => blurred(photo, 6)],
  ['darkened', darkened],
]) {
  test(`a ${description} copy keeps the thin pole of its original`, async () => {
    const photo = await drawBackground(drawObject('thin pole', CROWN, SUBJECT.faceWidth));
    assert.ok((await detectBodyFlaws(await degrade(photo), photo)).includes('object_from_head'));
  });
}

test('a blurred retake without the passer-by does not inherit the stranger', async () => {
  const retake = await blurred(await drawPhoto([SUBJECT]));
  assert.deepEqual(await detectBodyFlaws(retake, await drawPhoto([PASSER_BY, SUBJECT])), []);
});

test('the background of a photo without people is not measured', async () => {
  const wall = await asCopy(sharp({ create: { width: 600, height: 400, channels: 3, background: 'grey' } }));
  assert.equal((await measurePhoto(wall)).bodies.backdrop, null);
});
