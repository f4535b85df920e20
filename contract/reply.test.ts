import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { validReply } from '../test/replies';
import { CONTENT_TYPES, SUB_SCORES } from './enums';
import { compareReplySchema } from './reply';

function replyWith(changes) {
  const reply = validReply(changes.length);
  return { ...reply, photos: reply.photos.map((photo, index) => ({ ...photo, ...changes[index] })) };
}
const isAccepted = (reply, photoCount = 2) => compareReplySchema(photoCount).safeParse(reply).success;
const entryWith = (change) => compareReplySchema(2).parse(replyWith([change, {}])).photos[0];
const holds = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), { seed: 1, numRuns: 300 });

describe('an entry', () => {
  test('has its sub-scores clamped and its score rounded', () => {
    expect(entryWith({ face: 140, pose: -3, score: 84.5 })).toMatchObject({ face: 100, pose: 0, score: 85 });
  });

  test.each([
    ['single', 63],
    ['group', 66],
    ['landscape', 32],
    ['pet', 32],
    ['object', 32],
  ])('of type %s with no score gets the weighted mean', (contentType, score) => {
    const subScores = { face: 100, pose: 80, background: 60, technical: 40, impact: 0 };
    expect(entryWith({ ...subScores, contentType, score: undefined }).score).toBe(score);
  });

  test.each([
    [85, 'Great'],
    [84, 'Shareable'],
    [65, 'Shareable'],
    [64, 'Weak'],
    [45, 'Weak'],
    [44, 'Skip'],
  ])('that scores %i is %s, whatever the server calls it', (score, verdict) => {
    expect(entryWith({ score, verdict: 'Superb' }).verdict).toBe(verdict);
  });

  test('without people has no face or pose score', () => {
    expect(entryWith({ contentType: 'landscape' })).toMatchObject({ face: null, pose: null });
  });

  test('keeps what this release understands of newer flaws and evidence', () => {
    const subject = { person: 1, box: { x: 0, y: 0, width: 1, height: 1 }, eyes: 'open' };
    const newer = { flaws: ['red_eye', 'stranger'], subjects: [{ person: 2 }, subject], flawPlaces: 'here' };
    expect(entryWith(newer)).toMatchObject({
      flaws: ['stranger'],
      subjects: [subject],
      flawPlaces: undefined,
    });
  });

  test.each([{ reason: ' ' }, { contentType: 'food' }, { technical: null }, { impact: '80' }, { rank: 1.5 }])(
    'with %j is malformed',
    (change) => {
      expect(isAccepted(replyWith([change, {}]))).toBe(false);
    },
  );
});

describe('a reply', () => {
  test('needs exactly one entry a photo', () => {
    holds(fc.tuple(fc.integer({ min: 2, max: 9 }), fc.nat(10)), ([photoCount, entryCount]) => {
      expect(isAccepted(validReply(entryCount), photoCount)).toBe(entryCount === photoCount);
    });
  });

  test('is accepted just when its ranks are 1 to n', () => {
    holds(fc.array(fc.nat(4), { minLength: 2, maxLength: 3 }), (ranks) => {
      const isPermutation = ranks.toSorted().every((rank, index) => rank === index + 1);
      expect(isAccepted(replyWith(ranks.map((rank) => ({ rank }))), ranks.length)).toBe(isPermutation);
    });
  });

  test('yields whole scores from 0 to 100 for any numbers', () => {
    const number = fc.double({ noNaN: true, noDefaultInfinity: true });
    const entry = fc.record({
      ...Object.fromEntries(SUB_SCORES.map((name) => [name, number])),
      score: fc.option(number),
      contentType: fc.constantFrom(...CONTENT_TYPES),
    });
    holds(entry, (change) => {
      const parsed = entryWith(change);
      for (const name of [...SUB_SCORES, 'score']) expect(String(parsed[name])).toMatch(/^(\d\d?|100|null)$/);
      expect(parsed.score).not.toBeNull();
    });
  });

  test('with any JSON in any field is refused, or is cleaned to one that passes unchanged', () => {
    const field = fc.constantFrom(...Object.keys(validReply(2).photos[0]), 'subjects', 'flawPlaces');
    holds(fc.tuple(field, fc.jsonValue()), ([name, value]) => {
      expect(isAccepted(value)).toBe(false);
      const { data } = compareReplySchema(2).safeParse(replyWith([{ [name]: value }, {}]));
      expect(compareReplySchema(2).safeParse(data).data).toEqual(data);
    });
  });
});
