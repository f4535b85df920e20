import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CAUSES } from '../judge/causes';
import { EMPHASES } from '../judge/purposes';
import { scorePhoto } from '../judge/score';
import { explainPhoto } from '.';
import english from './locales/en.json';

const faceBox = (person) => ({ x: 100 * person, y: 50, width: 50, height: 50 });

function createJudgement(
  findingTuples,
  { subjectCount = 1, missing = [], eyes = 'open', faceCount = null, ...overrides } = {},
) {
  const contentType = ['landscape', 'single'][subjectCount] ?? 'group';
  const subjects = Array.from({ length: subjectCount }, (_, i) => ({
    person: i + 1,
    face: { box: faceBox(i + 1) },
    eyes,
  }));
  const findings = findingTuples.map(([cause, points, person]) => ({
    cause,
    points,
    person,
    box: person && faceBox(person),
  }));
  return {
    ...scorePhoto(findings, contentType, {}),
    shot: { width: 1000, height: 500, contentType, hint: { faceCount }, people: { subjects, missing } },
    flaws: findings.flatMap(({ cause }) => CAUSES[cause].flaw ?? []),
    duplicateOfRank: null,
    ...overrides,
  };
}

function explainRanking(...photos) {
  const ranking = photos.map((photo, index) => ({ ...photo, rank: index + 1 }));
  return ranking.map((photo) => explainPhoto(photo, ranking, 'en'));
}
const listReasons = (...photos) => explainRanking(...photos).map(({ reason }) => reason);

test('every cause has its sentences', () => {
  for (const [cause, { flaw, topic }] of Object.entries(CAUSES)) {
    assert.ok(english.lost[cause] && english.won[topic] && english.beatsWinner[topic], cause);
    assert.ok(!flaw || english.winnerAvoids[flaw], flaw);
  }
});

test('every content requirement has its sentence', () => {
  for (const { requiredContent } of Object.values(EMPHASES)) {
    assert.ok(!requiredContent || english.unsuited[requiredContent], requiredContent);
  }
});

test('every loser sentence belongs to a cause', () => {
  for (const key of Object.keys(english.lost)) {
    assert.ok(CAUSES[key.replace(/_(left|middle|right|several|group)$/, '')], key);
  }
});

test('a content requirement that the winner also fails is not given as a reason', () => {
  const overrides = { unmetRequirement: 'pet' };
  assert.deepEqual(
    listReasons(createJudgement([], overrides), createJudgement([['weak_smile', 15, 1]], overrides)),
    ['The warmer expression makes this the one.', 'The smile is warmer in #1.'],
  );
});

test('a dark photo whose eyes are unreadable loses for being dark', () => {
  const loser = createJudgement([
    ['eyes_unseen', 45, 1],
    ['underexposed', 40],
  ]);
  assert.equal(listReasons(createJudgement([]), loser)[1], 'This shot is too dark; #1 is better lit.');
});

test('unreadable eyes are the reason where the whole picture has no fault', () => {
  const loser = createJudgement([['eyes_unseen', 45, 1]]);
  assert.equal(listReasons(createJudgement([]), loser)[1], 'The eyes are easier to see in #1.');
});

test('a reason says who in the group it is about', () => {
  const getBlinkReason = (...persons) =>
    listReasons(
      createJudgement([], { subjectCount: 7 }),
      createJudgement(
        persons.map((person) => ['eyes_shut', 40, person]),
        { subjectCount: 7 },
      ),
    )[1];
  assert.equal(getBlinkReason(1), 'The person on the left is blinking. #1 has everyone’s eyes open.');
  assert.match(getBlinkReason(7), /^The person on the right/);
  assert.match(getBlinkReason(4), /^Someone in the middle/);
  assert.match(getBlinkReason(2), /^Someone is blinking/);
  assert.match(getBlinkReason(1, 2), /^More than one/);
});

test('a reason gives no position when a subject is missing', () => {
  const loser = createJudgement([['eyes_shut', 40, 1]], { subjectCount: 3, missing: [4] });
  const [, loserReason] = listReasons(createJudgement([], { subjectCount: 4 }), loser);
  assert.match(loserReason, /^Someone is blinking/);
});

test('a reason names the largest difference from the winner, not a fault that they share', () => {
  const [winner, loser] = explainRanking(
    createJudgement([['cluttered', 50]]),
    createJudgement([
      ['cluttered', 52],
      ['weak_smile', 15, 1],
    ]),
  );
  assert.equal(loser.reason, 'The smile is warmer in #1.');
  assert.equal(winner.reason, 'The warmer expression makes this the one.');
  assert.deepEqual(winner.notes, ['The background is cluttered.']);
});

test('a fault of the whole picture is not blamed on a face', () => {
  assert.match(
    listReasons(
      createJudgement([]),
      createJudgement([
        ['face_dark', 50, 1],
        ['underexposed', 30],
      ]),
    )[1],
    /^This shot is too dark/,
  );
});

test('the winner is not praised for eyes that are shut too, or unseen', () => {
  const blink = createJudgement([['eyes_shut', 60, 1]], { eyes: 'closed' });
  const [won, lost] = listReasons(createJudgement([['eyes_half_shut', 40, 1]], { eyes: 'closed' }), blink);
  assert.doesNotMatch(won, /eyes/i);
  assert.equal(lost, 'Eyes closed.');

  const [shaded, loser] = explainRanking(createJudgement([], { eyes: 'unknown' }), blink);
  assert.doesNotMatch(shaded.reason, /eyes/i);
  assert.equal(loser.reason, 'Eyes closed.');
  assert.deepEqual(shaded.notes, ['The eyes couldn’t be checked in this shot.']);
});

test('a winner with a missing subject is not said to have everyone’s eyes open', () => {
  const winner = createJudgement([], { subjectCount: 2, missing: [3] });
  const [, loserReason] = listReasons(winner, createJudgement([['eyes_shut', 60, 1]], { subjectCount: 3 }));
  assert.equal(loserReason, 'The person on the left is blinking.');
});

test('the winner is not praised for a topic on which the runner-up is visibly better', () => {
  const [winnerReason] = listReasons(
    createJudgement([['soft', 15]]),
    createJudgement([['weak_smile', 15, 1]]),
    createJudgement([['blurred', 78]]),
  );
  assert.equal(winnerReason, 'The warmer expression makes this the one.');
});

test('a landscape is not said to smile', () => {
  assert.equal(
    listReasons(createJudgement([], { subjectCount: 0 }), createJudgement([['weak_smile', 30, 1]]))[1],
    '#1 is the stronger shot overall.',
  );
});

test('a hinted face count of 0 removes face flaws from the tags, the words and the evidence', () => {
  const [, loser] = explainRanking(
    createJudgement([]),
    createJudgement([['eyes_shut', 60, 1]], { eyes: 'closed', faceCount: 0 }),
  );
  assert.doesNotMatch(JSON.stringify(loser), /closed|blink/i);
});

test('a duplicate is tagged, and its note gives the twin’s rank', () => {
  const [winner, , third] = explainRanking(
    createJudgement([]),
    createJudgement([]),
    createJudgement([], { duplicateOfRank: 2 }),
  );
  assert.match(winner.reason, /very close/);
  assert.deepEqual(third.flaws, ['near_duplicate']);
  assert.deepEqual(third.notes, ['Almost identical to #2.']);
});

test('a note says where a close loser beats the winner', () => {
  const [, loser] = explainRanking(createJudgement([['soft', 15]]), createJudgement([['weak_smile', 20, 1]]));
  assert.deepEqual(loser.notes, ['This one is sharper than #1.']);
});

test('boxes are fractions of the photo', () => {
  const [, loser] = explainRanking(createJudgement([]), createJudgement([['face_blur', 40, 1]]));
  const box = { x: 0.1, y: 0.1, width: 0.05, height: 0.1 };
  assert.deepEqual(loser.subjects, [{ person: 1, box, eyes: 'open' }]);
  assert.deepEqual(loser.flawPlaces, [{ flaw: 'face_blur', box, person: 1 }]);
});
