import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { PURPOSES, verdictFor } from '@winnow/contract';

import { EMPHASES } from './purposes';
import { scorePhoto } from './score';

const NO_EMPHASIS = {};
const EVERYDAY = { weak_smile: 15, uneasy_pose: 15, busy_background: 20, rough: 20, flat_light: 25 };

const scores = (points, emphasis = NO_EMPHASIS, contentType = 'single') =>
  scorePhoto(
    Object.entries(points).map(([cause, value]) => ({ cause, points: value })),
    contentType,
    emphasis,
  );
const score = (...photo) => scores(...photo).score;
const verdict = (...photo) => verdictFor(Math.round(score(...photo)));

describe('the bands', () => {
  test('an everyday photo is Shareable', () => assert.equal(verdict(EVERYDAY), 'Shareable'));

  test('a blink is at best Weak for every purpose, and blinks keep their order', () => {
    for (const purpose of PURPOSES) assert.equal(verdict({ eyes_half_shut: 30 }, EMPHASES[purpose]), 'Weak');
    assert.ok(score({ eyes_shut: 30 }) > score({ eyes_shut: 30, rough: 5 }));
  });

  test('a photo with a flaw is not Great, unless the purpose forgives it', () => {
    assert.equal(verdict({ looking_away: 30 }), 'Shareable');
    assert.equal(verdict({ looking_away: 30 }, EMPHASES.travel), 'Great');
  });

  test('a fine scene does not redeem a ruined picture', () => {
    assert.equal(verdict({ blurred: 95 }, NO_EMPHASIS, 'landscape'), 'Skip');
  });

  test('a landscape is not marked down for the people in it', () => {
    const landscape = scores({ eyes_shut: 60, slouch: 40 }, NO_EMPHASIS, 'landscape');
    assert.equal(Math.round(landscape.score), 100);
    assert.deepEqual(landscape.findings, []);
  });

  test('sub-scores do not depend on the purpose', () => {
    const expected = { face: 85, pose: 85, background: 80, technical: 80, impact: 75 };
    for (const purpose of PURPOSES) assert.deepEqual(scores(EVERYDAY, EMPHASES[purpose]).subScores, expected);
  });
});

/** For each purpose, two photos: the one that wins with no emphasis, and the one that the purpose prefers. */
const REVERSALS = {
  social: [{ dull_colour: 19 }, { busy_background: 20 }],
  profile: [{ subject_small: 15 }, { uneasy_pose: 20 }],
  selfie: [{ weak_smile: 10 }, { hand_cut: 40 }],
  story: [{ dull_colour: 20 }, { rough: 25 }],
  dating: [{ weak_smile: 10 }, { rough: 20 }],
  friends: [{ subject_missing: 10 }, { busy_background: 30 }],
  travel: [{ blown_sky: 15 }, { looking_away: 40 }],
  outfit: [{ body_partial: 6 }, { weak_smile: 25 }],
  couple: [{ stranger: 20 }, { cluttered: 25 }],
  professional: [{ soft: 8, face_light: 5 }, { dull_colour: 30 }],
  event: [{ flat_mood: 15 }, { stranger: 40 }],
  portrait: [{ face_light: 10 }, { busy_background: 28 }],
  landscape: [{ blown_sky: 20 }, { rough: 20 }, 'landscape'],
  pet: [{ subject_cut: 12 }, { busy_background: 25 }, 'pet'],
};

describe('the purposes', () => {
  for (const purpose of PURPOSES) {
    test(`${purpose} changes the winner`, () => {
      const [usual, preferred, contentType] = REVERSALS[purpose];
      const lead = (emphasis) =>
        score(preferred, emphasis, contentType) - score(usual, emphasis, contentType);
      assert.ok(lead(NO_EMPHASIS) < 0);
      assert.ok(lead(EMPHASES[purpose]) > 0);
    });
  }
});
