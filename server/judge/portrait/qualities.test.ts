import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NOISE_POINTS, VERDICT_FLOORS } from '@winnow/contract';

import { blurred, darkened, groupPhoto } from '../../../test/photos';
import { judgePhoto, measureWithEdit, PORTRAITS } from '../../../test/portraits.mjs';
import { createOverexposedCopy, createShiftedPair, createTiltedCopy } from '../../../test/sceneVariants';
import { sum } from '../../numbers';
import { PORTRAIT_CHECKS } from '../checks/portrait';

const { smiling, broadSmile, neutral, talking, lookingAway } = PORTRAITS;

const COMPARISONS = [
  { cause: 'weak_smile', description: 'a neutral face', worse: neutral, better: broadSmile },
  { cause: 'flat_mood', description: 'a neutral face', worse: neutral, better: broadSmile },
  { cause: 'mid_expression', description: 'a mouth caught talking', worse: talking, better: broadSmile },
  { cause: 'gaze_off', description: 'an averted gaze', worse: lookingAway, better: broadSmile },
  { cause: 'face_soft', description: 'slight blur', worse: await blurred(neutral, 1.2), better: neutral },
  { cause: 'face_light', description: 'dim light', worse: await darkened(smiling, 0.65), better: smiling },
  {
    cause: 'face_light',
    description: 'overexposed skin',
    worse: await createOverexposedCopy(smiling),
    better: smiling,
  },
  {
    cause: 'head_angle',
    description: 'a tilted head',
    worse: await createTiltedCopy(smiling, 20),
    better: smiling,
  },
];

for (const { cause, description, worse, better } of COMPARISONS) {
  test(`${cause} increases with ${description}`, async () => {
    const worsePoints = (await judgePhoto(worse, better)).getPoints(cause);
    const betterPoints = (await judgePhoto(better, worse)).getPoints(cause);
    assert.ok(worsePoints > betterPoints + 1, `Expected ${worsePoints} to exceed ${betterPoints} by over 1.`);
  });
}

test('mid_expression penalises an open mouth without a smile', async () => {
  const talking = await measureWithEdit(neutral, (face) => (face.expression.mouthGap = 0.25));
  assert.ok((await judgePhoto(talking)).getPoints('mid_expression') > 10);
});

test('mid_expression does not penalise an open smile', async () => {
  assert.equal((await judgePhoto(broadSmile)).getPoints('mid_expression'), 0);
});

test('a smile measured on a profile earns nothing', async () => {
  const getProfilePoints = async (photo) =>
    (await judgePhoto(await measureWithEdit(photo, (face) => (face.head.yaw = 65)))).getPoints('weak_smile');
  assert.equal(await getProfilePoints(broadSmile), await getProfilePoints(neutral));
});

test('a neutral portrait has a Shareable face sub-score', async () => {
  const { subScores } = await judgePhoto(neutral);
  assert.ok(subScores.face >= VERDICT_FLOORS.Shareable, `The face sub-score is ${subScores.face}.`);
});

for (const sampleNumber of [3, 4, 6]) {
  test(`shifted copies of sample ${sampleNumber} lose nearly the same score to the portrait checks`, async () => {
    const computeCost = async (photo, otherPhoto) => {
      const { shot, findings } = await judgePhoto(photo, otherPhoto);
      const causes = PORTRAIT_CHECKS.flatMap((check) => check(shot, [shot])).map(({ cause }) => cause);
      return sum(findings.filter(({ cause }) => causes.includes(cause)).map(({ cost }) => cost));
    };
    const [first, second] = await createShiftedPair(await groupPhoto(sampleNumber));
    const difference = Math.abs((await computeCost(first, second)) - (await computeCost(second, first)));
    assert.ok(difference < NOISE_POINTS / 2, `The costs differ by ${difference}.`);
  });
}
