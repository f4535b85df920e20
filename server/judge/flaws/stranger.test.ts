import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFigure, createShot, FACE_WIDTH, listCauses, toPoint } from '../../../test/bodies/fixtures';
import { POSES } from '../../../test/bodies/poses';
import { createFace } from '../../../test/people/fixtures';
import { padded } from '../../geometry';
import { checkStrangers } from './stranger';

const DISTANT_FIGURE = createFigure({ x: 600, y: 130, width: 70, height: 180 }, 0.4 * FACE_WIDTH);
const DISTANT_FACE = createFace({ identity: 9, x: 635, y: 145, width: 20 });
const ADJACENT_FIGURE = createFigure({ x: 260, y: 115, width: 120, height: 400 }, FACE_WIDTH);

const createShotWithFigure = (figure, options = {}) =>
  createShot({ ...options, bodies: { figures: [figure] } });

test('a smaller person away from the subject is a stranger', () => {
  assert.deepEqual(listCauses(checkStrangers, createShotWithFigure(DISTANT_FIGURE)), ['stranger']);
});

test('the face of a bystander is a stranger without a detected body', () => {
  assert.deepEqual(listCauses(checkStrangers, createShot({ bystanders: [DISTANT_FACE] })), ['stranger']);
});

test('the face and the body of one bystander give one finding', () => {
  const shot = createShotWithFigure(DISTANT_FIGURE, { bystanders: [DISTANT_FACE] });
  assert.equal(listCauses(checkStrangers, shot).length, 1);
});

test('a person beside the subject who is absent from the retakes is a stranger', () => {
  assert.deepEqual(listCauses(checkStrangers, createShotWithFigure(ADJACENT_FIGURE), [createShot()]), [
    'stranger',
  ]);
});

test('a retake without the passer-by has no stranger', () => {
  assert.deepEqual(listCauses(checkStrangers, createShot(), [createShotWithFigure(DISTANT_FIGURE)]), []);
});

test('a person who is a subject in a retake is not a stranger', () => {
  const retake = createShot({ poses: [POSES.relaxed, POSES.relaxed] });
  assert.deepEqual(listCauses(checkStrangers, createShotWithFigure(ADJACENT_FIGURE), [retake]), []);
});

for (const [description, figure, options] of [
  ['an equally large person beside the subject', ADJACENT_FIGURE],
  [
    'a child with a hidden face inside a large group',
    createFigure({ ...toPoint([4, 0]), width: 70, height: 180 }, 0.5 * FACE_WIDTH),
    { poses: Array(5).fill(POSES.relaxed) },
  ],
  ['a weak detection without a skeleton', { ...DISTANT_FIGURE, confidence: 0.45, skeleton: undefined }],
  ['a defocused person', { ...DISTANT_FIGURE, crispness: 0.3 }],
  ['a person in the far distance', createFigure({ x: 600, y: 140, width: 20, height: 60 }, 6)],
  ['a person on a poster', DISTANT_FIGURE, { posterFaces: [DISTANT_FACE] }],
  [
    'a person on a screen',
    DISTANT_FIGURE,
    { objects: [{ kind: 'tv', confidence: 0.7, box: padded(DISTANT_FIGURE.box, 20) }] },
  ],
  ['a painted figure high on the wall', createFigure({ x: 600, y: 0, width: 100, height: 85 }, 16)],
]) {
  test(`${description} is not a stranger`, () => {
    assert.deepEqual(listCauses(checkStrangers, createShotWithFigure(figure, options)), []);
  });
}
