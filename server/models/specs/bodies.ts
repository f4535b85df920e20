import { fromHumanModels, fromMediaPipe, ZERO_TO_ONE, type ModelSpec } from '../spec';

const moveNet = (node: string) => `StatefulPartitionedCall/${node}`;

/** Stops at the heatmaps, which hold everyone's joints. The rest of the graph would keep one person. */
export const POSES = {
  name: 'poses',
  weights: fromHumanModels('movenet-lightning', 'Google', 'Apache-2.0'),
  input: { channels: 'rgb', mean: [0], deviation: [1] },
  sizes: [{ width: 192, height: 192 }],
  anySize: true,
  shortcuts: { [moveNet('sub')]: moveNet('Cast') },
  outputs: {
    centres: moveNet('Sigmoid_1'),
    steps: moveNet('kpt_regress_0/conv2d_6/BiasAdd'),
    joints: moveNet('Sigmoid'),
    offsets: moveNet('kpt_offset_0/conv2d_7/BiasAdd'),
  },
} satisfies ModelSpec;

/** 21 points as x, y, z: `points` in pixels of the input, `shape` in metres. */
export const HAND = {
  name: 'hand',
  weights: fromMediaPipe('handlandmark-lite'),
  input: ZERO_TO_ONE,
  sizes: [{ width: 224, height: 224 }],
  outputs: { points: 'Identity', presence: 'Identity_1', shape: 'Identity_3' },
} satisfies ModelSpec;

export const PERSON_MASK = {
  name: 'person-mask',
  weights: fromMediaPipe('selfie'),
  input: ZERO_TO_ONE,
  sizes: [{ width: 256, height: 256 }],
  outputs: { mask: 'activation_10' },
} satisfies ModelSpec;
