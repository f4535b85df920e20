import { describe, expect, test } from '@jest/globals';

import { createRankedPhotos } from '../../../test/comparedPhotos';
import { getBadges, listPeople } from './faceGrid';

const box = { x: 0.1, y: 0.1, width: 0.2, height: 0.2 };
const createSubject = (person, eyes = 'open') => ({ person, box, eyes });

describe('getBadges', () => {
  test.each([
    ['open', []],
    ['closed', ['blink']],
    ['unknown', ['unknown']],
  ])('maps the eye state %s to %j', (eyes, expected) => {
    const [photo] = createRankedPhotos({ subjects: [createSubject(1, eyes)] });
    expect(getBadges(photo, 1)).toEqual(expected);
  });

  test('marks a person who is not in the photo as absent', () => {
    const [photo] = createRankedPhotos({ subjects: [createSubject(1)] });
    expect(getBadges(photo, 2)).toEqual(['absent']);
  });

  test('attributes a flaw in a group only to the person that its box names', () => {
    const [photo] = createRankedPhotos({
      subjects: [createSubject(1), createSubject(2)],
      flaws: ['looking_away'],
      flawPlaces: [{ flaw: 'looking_away', box, person: 2 }],
    });
    expect([getBadges(photo, 1), getBadges(photo, 2)]).toEqual([[], ['away']]);
  });

  test('attributes every flaw to the only subject, most severe first', () => {
    const [photo] = createRankedPhotos({
      subjects: [createSubject(1)],
      flaws: ['face_blur', 'looking_away', 'eyes_closed'],
    });
    expect(getBadges(photo, 1)).toEqual(['blink', 'away', 'blur']);
  });

  test('never combines blink with unknown', () => {
    const [photo] = createRankedPhotos({ subjects: [createSubject(1, 'unknown')], flaws: ['eyes_closed'] });
    expect(getBadges(photo, 1)).toEqual(['blink']);
  });
});

describe('listPeople', () => {
  test('is empty for the plain reply', () => {
    expect(listPeople(createRankedPhotos({}, {}))).toEqual([]);
  });

  test('lists each person once, in numeric order', () => {
    const subjects = [createSubject(10), createSubject(2)];
    expect(listPeople(createRankedPhotos({ subjects }, { subjects }))).toEqual([2, 10]);
  });

  test('puts a person who blinks first', () => {
    const photos = createRankedPhotos({ subjects: [createSubject(1), createSubject(2, 'closed')] });
    expect(listPeople(photos)).toEqual([2, 1]);
  });

  test('puts a person who is in fewer photos last', () => {
    const photos = createRankedPhotos(
      { subjects: [createSubject(1), createSubject(2)] },
      { subjects: [createSubject(2)] },
    );
    expect(listPeople(photos)).toEqual([2, 1]);
  });
});
