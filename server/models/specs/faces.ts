import { fromHumanModels, fromMediaPipe, MINUS_ONE_TO_ONE, ZERO_TO_ONE, type ModelSpec } from '../spec';

const head = (name: string) => `StatefulPartitionedCall/model/d2sp_${name}_4/d2sp_${name}_4`;

/**
 * Takes any multiple of 32 a side. For each 4 px cell, row by row: one logit, and 16 offsets in pixels from
 * the cell's centre (the box's x, y, width and height, then six points, the eyes first).
 */
export const FACE_FINDER = {
  name: 'face-finder',
  weights: fromMediaPipe('facemesh-detection-full'),
  input: MINUS_ONE_TO_ONE,
  sizes: [{ width: 192, height: 192 }],
  anySize: true,
  outputs: { logits: head('classifier_face'), offsets: head('regressor_face') },
} satisfies ModelSpec;

/** Points in input pixels: x, y and depth for the mesh, x and y for the finer lips, eyes and irises. */
export const FACE_MESH = {
  name: 'face-mesh',
  weights: fromMediaPipe('facemesh-attention'),
  input: ZERO_TO_ONE,
  sizes: [{ width: 192, height: 192 }],
  tracedOn: 'cpu',
  outputs: {
    presence: 'Identity',
    presenceLogit: 'StatefulPartitionedCall/functional_1/conv_faceflag/BiasAdd',
    mesh: 'Identity_4',
    lips: 'Identity_3',
    leftEye: 'Identity_1',
    rightEye: 'Identity_5',
    leftIris: 'Identity_2',
    rightIris: 'Identity_6',
  },
} satisfies ModelSpec;

export const EXPRESSION = {
  name: 'expression',
  weights: fromHumanModels('emotion', 'Octavio Arriaga', 'MIT'),
  input: { ...MINUS_ONE_TO_ONE, channels: 'grey' },
  sizes: [{ width: 64, height: 64 }],
  outputs: { probabilities: 'Identity' },
} satisfies ModelSpec;
