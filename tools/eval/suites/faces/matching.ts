import sharp from 'sharp';

import { asCopy } from '../../../../test/photos';
import type { LabelledPhoto } from '../../data';
import { shareOf } from '../../figures';
import { listFrontPortraits } from '../../selection';
import type { Tile } from '../../sheet';
import type { Context, Row, Suite } from '../../suite';

/** Bursts in which everyone keeps their position, so that left-to-right order gives the identities. Model-labelled. */
const FIXED_ORDER_SERIES = /^(gp01|u1|s01)/;

type PhotoPair = [LabelledPhoto, LabelledPhoto];
type Expectation = (firstPeople: number[], secondPeople: number[]) => boolean;

const isSameOrder: Expectation = (first, second) => first.length > 0 && first.join() === second.join();
const isReversedOrder: Expectation = (first, second) => isSameOrder(first, second.toReversed());
const isDisjoint: Expectation = (first, second) => !first.some((person) => second.includes(person));

const pairNeighbours = (photos: LabelledPhoto[]): PhotoPair[] =>
  photos.slice(1).map((photo, index) => [photos[index], photo]);

/** Pairs each photo of the first half with its counterpart in the second, which was taken much later. */
function pairHalves(photos: LabelledPhoto[]): PhotoPair[] {
  const pairCount = Math.floor(photos.length / 2);
  return photos.slice(0, pairCount).map((photo, index) => [photo, photos[index + pairCount]]);
}

const mirrorSecondPhoto = async ([first, second]: PhotoPair): Promise<PhotoPair> => [
  first,
  { ...second, jpeg: await asCopy(sharp(second.jpeg).flop()) },
];

async function measureMatching(
  { engine, sheet }: Context,
  name: string,
  pairs: PhotoPair[],
  isExpected: Expectation,
) {
  const outcomes: boolean[] = [];
  const misses: Tile[] = [];
  for (const pair of pairs) {
    const results = await engine.judge(pair.map(({ jpeg }) => jpeg));
    const [firstPeople, secondPeople] = results.map(({ subjects = [] }) =>
      subjects.map(({ person }) => person),
    );
    const isCorrect = isExpected(firstPeople, secondPeople);
    outcomes.push(isCorrect);
    if (!isCorrect)
      misses.push(
        ...pair.map(({ jpeg, name: caption }, index) => ({ jpeg, caption, result: results[index] })),
      );
  }
  await sheet(name, misses);
  return { measure: `Matching: ${name}`, ...shareOf(outcomes) };
}

/** Pairs with different face counts are left out, since order does not give their identities. */
async function listGroupPairs({ data, engine }: Context): Promise<PhotoPair[]> {
  const bursts = data.series('group-bursts').filter(([{ label }]) => FIXED_ORDER_SERIES.test(label.series));
  const pairs: PhotoPair[] = [];
  for (const pair of bursts.flatMap(pairNeighbours)) {
    const [first, second] = await Promise.all(pair.map(({ jpeg }) => engine.measure(jpeg)));
    if (first.faces.length === second.faces.length) pairs.push(pair);
  }
  return pairs;
}

async function evaluateMatching(context: Context): Promise<Row[]> {
  const { data } = context;
  const groupPairs = await listGroupPairs(context);
  const mirroredPairs = await Promise.all(groupPairs.map(mirrorSecondPhoto));
  const shootPairs = pairHalves(data.photos('portrait-rankings'));
  const studioPairs = pairNeighbours(listFrontPortraits(data));
  const onePersonPairs = studioPairs.filter(([first, second]) => first.label.person === second.label.person);
  const twoPeoplePairs = studioPairs.filter((pair) => !onePersonPairs.includes(pair));
  const unrelatedPairs = pairNeighbours(
    data.photos('content-type').filter(({ label }) => label.content_type === 'single'),
  );
  return [
    {
      ...(await measureMatching(context, 'a whole group in two frames', groupPairs, isSameOrder)),
      floor: 0.85,
    },
    {
      ...(await measureMatching(
        context,
        'a whole group, one frame mirrored',
        mirroredPairs,
        isReversedOrder,
      )),
      floor: 0.5,
    },
    {
      ...(await measureMatching(context, 'one person across a shoot', shootPairs, isSameOrder)),
      floor: 0.84,
    },
    {
      ...(await measureMatching(context, 'one person, neutral and smiling', onePersonPairs, isSameOrder)),
      floor: 0.95,
    },
    {
      ...(await measureMatching(
        context,
        'two people in the same spot and T-shirt',
        twoPeoplePairs,
        isDisjoint,
      )),
      floor: 0.78,
    },
    {
      ...(await measureMatching(context, 'two people in unrelated photos', unrelatedPairs, isDisjoint)),
      floor: 0.9,
    },
  ];
}

export const MATCHING_SUITE: Suite = { name: 'face-matching', run: evaluateMatching };
