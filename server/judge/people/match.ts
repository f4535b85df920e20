import { mean } from '../../numbers';
import type { Face } from '../../vision/faces';
import { likeness } from './likeness';

/** Sorts the faces of a set into people. Nobody is in one photo twice. */
export function matchPeople(photos: { faces: Face[] }[]): Face[][] {
  const people: Face[][] = [];
  for (const { faces } of photos) {
    const pairs = faces
      .flatMap((face) =>
        people.map((person) => ({ face, person, score: mean(person.map((one) => likeness(one, face))) })),
      )
      .sort((a, b) => b.score - a.score);
    const taken = new Set<Face | Face[]>();
    for (const { face, person, score } of pairs) {
      if (score <= 0 || taken.has(face) || taken.has(person)) continue;
      person.push(face);
      taken.add(face).add(person);
    }
    people.push(...faces.filter((face) => !taken.has(face)).map((face) => [face]));
  }
  return people;
}
