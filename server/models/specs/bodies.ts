import { fromHumanModels, fromMediaPipe, ZERO_TO_ONE, type ModelSpec } from '../spec';

/** Six people of 56 numbers each: 17 joints as y, x (0–1) and confidence, then a box and its confidence. */
export const POSES = {
  name: 'poses',
  weights: fromHumanModels('movenet-multipose', 'Google', 'Apache-2.0'),
  input: { channels: 'rgb', mean: [0], deviation: [1] },
  sizes: [
    { width: 256, height: 192 },
    { width: 192, height: 256 },
  ],
  outputs: { people: 'Identity' },
} satisfies ModelSpec;

export const HAND = {
  name: 'hand',
  weights: fromMediaPipe('handlandmark-lite'),
  input: ZERO_TO_ONE,
  sizes: [{ width: 224, height: 224 }],
  outputs: { points: 'Identity', presence: 'Identity_1' },
} satisfies ModelSpec;

export const PERSON_MASK = {
  name: 'person-mask',
  weights: fromMediaPipe('selfie'),
  input: ZERO_TO_ONE,
  sizes: [{ width: 256, height: 256 }],
  outputs: { mask: 'activation_10' },
} satisfies ModelSpec;
