import type { FlawCode } from '@winnow/contract';

import { judgeSet } from '../../../../server/judge';
import { CAUSES } from '../../../../server/judge/causes';
import { sum } from '../../../../server/numbers';
import { blurred, darkened } from '../../../../test/photos';
import { shareOf } from '../../figures';
import { listFrontPortraits } from '../../selection';
import type { Context, Row, Suite } from '../../suite';
import { hasAnyFlaw, judgeEachPhoto } from '../portrait/judgedPhotos';
import labels from './labels.json';
import { selectPhotos } from './photos';

const BODY_FLAWS: FlawCode[] = [
  'posture',
  'awkward_hands',
  'cropped_limbs',
  'cluttered_bg',
  'object_from_head',
  'stranger',
];
const BODY_PENALTIES: string[] = [...BODY_FLAWS, 'uneasy_pose', 'busy_background'];
/** Model-labelled: the burst frames in which a hand really covers a face or a passer-by enters. */
const CHANGED_FRAMES = {
  'group-bursts':
    'gp01-008 gp01-030 gp01-054 gp01-102 s01-005 s01-006 s02-001 s02-003 s02-004 s02-005 s02-006 s03-000',
};
/** In points of the overall score. A smaller difference cannot outweigh an expression or a blink. */
const TOLERANCE = 1;
const COPIES_PER_FLAW = 5;

/** For each photo of a set, the points of the overall score that its pose and background findings cost. */
async function computeBodyCosts({ engine }: Context, jpegs: Uint8Array[]): Promise<number[]> {
  const judgements = judgeSet(await Promise.all(jpegs.map(engine.measure)), [], 'social');
  return judgements
    .sort((first, second) => first.index - second.index)
    .map(({ findings }) =>
      findings.filter(({ cause }) => BODY_PENALTIES.includes(CAUSES[cause].flaw ?? cause)),
    )
    .map((findings) => sum(findings.map(({ cost }) => cost)));
}

async function judgeAsTiles({ engine }: Context, photos: { name: string; jpeg: Uint8Array }[]) {
  const results = await engine.judge(photos.map(({ jpeg }) => jpeg));
  return photos.map(({ name, jpeg }, index) => ({ caption: name, jpeg, result: results[index] }));
}

/** The fraction of `sets` whose body costs satisfy `isAcceptable`. The other sets go on a contact sheet. */
async function evaluateSets(
  context: Context,
  measure: string,
  sets: { name: string; jpeg: Uint8Array }[][],
  isAcceptable: (costs: number[]) => boolean,
): Promise<Row> {
  const outcomes = await Promise.all(
    sets.map(async (set) =>
      isAcceptable(
        await computeBodyCosts(
          context,
          set.map(({ jpeg }) => jpeg),
        ),
      ),
    ),
  );
  const failures = await Promise.all(
    sets.filter((_, index) => !outcomes[index]).map((set) => judgeAsTiles(context, set)),
  );
  await context.sheet(measure, failures.flat());
  return { measure, ...shareOf(outcomes) };
}

function evaluateBursts(context: Context): Promise<Row> {
  const { data } = context;
  const changedNames = selectPhotos(data, CHANGED_FRAMES).map(({ name }) => name);
  const bursts = [...data.series('group-bursts'), ...data.series('blink-bursts')].map((burst) =>
    burst.filter(({ name }) => !changedNames.includes(name)),
  );
  return evaluateSets(
    context,
    'Bursts whose pose and background vary by under 1 point',
    bursts,
    (costs) => Math.max(...costs) - Math.min(...costs) < TOLERANCE,
  );
}

async function evaluateDegradedCopies(context: Context): Promise<Row> {
  const photos = Object.values(labels.flaws).flatMap(({ positive }) =>
    selectPhotos(context.data, positive).slice(-COPIES_PER_FLAW),
  );
  const pairs = await Promise.all(
    photos.flatMap((photo) =>
      [blurred, darkened].map(async (degrade) => [photo, { ...photo, jpeg: await degrade(photo.jpeg) }]),
    ),
  );
  return evaluateSets(
    context,
    'Blurred or dark copies that gain under 1 point by hiding a flaw',
    pairs,
    ([originalCost, copyCost]) => originalCost - copyCost < TOLERANCE,
  );
}

async function evaluateCleanPortraits(context: Context): Promise<Row> {
  const photos = [...listFrontPortraits(context.data), ...context.data.photos('blink-bursts')];
  const tiles = await judgeEachPhoto(context, photos);
  const outcomes = tiles.map((tile) => hasAnyFlaw(tile, BODY_FLAWS));
  await context.sheet(
    'false flags',
    tiles.filter((_, index) => outcomes[index]),
  );
  return {
    measure: 'London and blink-bursts photos with a pose or background flag',
    ...shareOf(outcomes),
    lowerIsBetter: true,
  };
}

export const STABILITY_SUITE: Suite = {
  name: 'body-stability',
  run: async (context) => [
    { ...(await evaluateBursts(context)), floor: 0.95 },
    { ...(await evaluateDegradedCopies(context)), floor: 0.95 },
    { ...(await evaluateCleanPortraits(context)), target: 0.03, floor: 0.01 },
  ],
};
