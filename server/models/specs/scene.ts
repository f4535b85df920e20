import { fromHumanModels, type ModelSpec } from '../spec';

const node = (name: string) => `PartitionedCall/onnx_tf_prefix_${name}`;

/**
 * Takes any multiple of 32 a side. At strides of 8, 16 and 32 px it gives 80 planes of class probabilities
 * and 44 planes of edge logits, 11 for each side of the box.
 */
export const OBJECTS = {
  name: 'objects',
  weights: fromHumanModels('nanodet', 'RangiLyu', 'Apache-2.0'),
  input: { channels: 'bgr', mean: [103.53, 116.28, 123.675], deviation: [57.375, 57.12, 58.395] },
  sizes: [{ width: 416, height: 416 }],
  anySize: true,
  outputs: {
    classes8: node('Sigmoid_154'),
    edges8: node('Split_153:1'),
    classes16: node('Sigmoid_165'),
    edges16: node('Split_164:1'),
    classes32: node('Sigmoid_176'),
    edges32: node('Split_175:1'),
    /** The layer that opens each stage of the backbone, and the finest head's. */
    textures: { channelStatsOf: [14, 29, 44, 151].map((id) => node(`LeakyRelu_${id}`)) },
    /** The layers from which the two coarser heads name things. */
    things: { channelStatsOf: [162, 173].map((id) => node(`LeakyRelu_${id}`)) },
  },
} satisfies ModelSpec;
