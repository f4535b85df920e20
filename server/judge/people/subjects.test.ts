import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFace, createPhoto, createRow } from '../../../test/people/fixtures';
import { identifyPeople } from '.';

const createMainFace = () => createFace({ width: 100, smile: 1 });
const countSubjects = (...photos) => identifyPeople(photos)[0].subjects.length;

test('everyone in a row of ten is a subject', () => {
  assert.equal(countSubjects(createPhoto(createRow(10))), 10);
});

test('a much smaller face is a bystander', () => {
  const distantFace = createFace({ identity: 1, x: 550, width: 35 });
  const [{ bystanders }] = identifyPeople([createPhoto([createMainFace(), distantFace])]);
  assert.deepEqual(bystanders, [distantFace]);
});

test('a slightly smaller face in focus is a subject', () => {
  assert.equal(
    countSubjects(createPhoto([createMainFace(), createFace({ identity: 1, x: 550, width: 65 })])),
    2,
  );
});

for (const [sign, options] of [
  ['out of focus', { sharpness: 0.2 }],
  ['turned away', { yaw: 55 }],
  ['at the edge', { x: 735 }],
]) {
  test(`a slightly smaller face that is ${sign} is not a subject`, () => {
    const face = createFace({ identity: 1, x: 550, width: 65, ...options });
    assert.equal(countSubjects(createPhoto([createMainFace(), face])), 1);
  });
}

test('a slightly smaller face that the other frames lack is not a subject', () => {
  const photo = createPhoto([createMainFace(), createFace({ identity: 1, x: 550, width: 65 })]);
  assert.equal(countSubjects(photo, createPhoto([createMainFace()])), 1);
});

test('a blurred passer-by close to the lens does not displace the subject', () => {
  const passerBy = createFace({ identity: 1, x: 730, width: 135, yaw: 55, sharpness: 0.1 });
  const [{ bystanders }] = identifyPeople([createPhoto([passerBy, createMainFace()])]);
  assert.deepEqual(bystanders, [passerBy]);
});

test('people along a table are subjects down to the far end', () => {
  const faces = [100, 70, 50, 36].map((width, identity) =>
    createFace({ identity, width, x: 200 + 100 * identity }),
  );
  assert.equal(countSubjects(createPhoto(faces)), 4);
});

test('a smiling friend behind the person who takes a selfie is a subject', () => {
  const faces = [
    createFace({ x: 200, width: 240, smile: 1 }),
    createFace({ identity: 1, x: 550, width: 75, smile: 1 }),
  ];
  assert.equal(countSubjects(createPhoto(faces)), 2);
});

test('distant tourists are not subjects', () => {
  assert.equal(countSubjects(createPhoto(createRow(3, {}, 13))), 0);
});
