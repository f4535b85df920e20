import '@tensorflow/tfjs-backend-cpu';
import '@tensorflow/tfjs-backend-wasm';

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadGraphModel, registerOp, type GraphModel } from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';

import type { Size } from '../../geometry';
import type { ModelSpec } from '../spec';
import { weightsPath } from '../weights';

interface Attribute {
  i?: string;
  f?: number;
  b?: boolean;
  /** Base 64. */
  s?: string;
  type?: string;
  list?: { i?: string[]; s?: string[] };
  shape?: { dim: { size: string }[] };
}

export interface SourceNode {
  name: string;
  op: string;
  /** Tensor names, each `node:index`. */
  input: string[];
  attr: Partial<Record<string, Attribute>>;
}

/** A TensorFlow.js graph, loaded for one input size. */
export interface Source {
  model: GraphModel;
  nodeOf(tensor: string): SourceNode;
  input: { name: string; shape: number[]; dtype: 'float32' | 'int32'; channelsFirst: boolean };
}

export const tensorName = (name: string): string => (name.includes(':') ? name : `${name}:0`);

// The WebAssembly backend has no Einsum. Ours all contract one axis of two tensors, which is a matrix product.
registerOp('Einsum', ({ inputs: [a, b], attrs }) =>
  tf.tidy(() => {
    const [left, right, result] = String(attrs.equation)
      .split(/,|->/)
      .map((axes) => [...axes]);
    const arrange = (tensor: tf.Tensor, from: string[], to: string[]) =>
      tf.transpose(
        tensor,
        to.map((axis) => from.indexOf(axis)),
      );
    const [keptLeft, keptRight] = [left, right].map((axes) => axes.filter((axis) => result.includes(axis)));
    const summed = left.filter((axis) => !result.includes(axis));
    const rows = arrange(a, left, [...keptLeft, ...summed]);
    const columns = arrange(b, right, [...summed, ...keptRight]);
    const [depth, ...columnShape] = columns.shape;
    const product = tf.matMul(tf.reshape(rows, [-1, depth]), tf.reshape(columns, [depth, -1]));
    const unfolded = tf.reshape(product, [...rows.shape.slice(0, -1), ...columnShape]);
    return arrange(unfolded, [...keptLeft, ...keptRight], result);
  }),
);

// Silences the advice to install a native backend.
tf.enableProdMode();

export async function loadSource(spec: ModelSpec, { width, height }: Size): Promise<Source> {
  await tf.setBackend(spec.tracedOn ?? 'wasm');
  const file = weightsPath(spec);
  const {
    modelTopology,
    weightsManifest,
  }: {
    modelTopology: { node: (Pick<SourceNode, 'name' | 'op'> & Partial<SourceNode>)[] };
    weightsManifest: tf.io.WeightsManifestConfig;
  } = JSON.parse(readFileSync(file, 'utf8'));

  const placeholder = modelTopology.node.find(({ op }) => op === 'Placeholder');
  const declared = placeholder?.attr?.shape?.shape;
  if (!declared) throw new Error(`${spec.name} declares no input.`);
  const channels = spec.input.channels === 'grey' ? 1 : 3;
  const channelsFirst = Number(declared.dim[1].size) === channels;
  const shape = channelsFirst ? [1, channels, height, width] : [1, height, width, channels];
  declared.dim = shape.map((size) => ({ size: String(size) }));
  const dtype = placeholder.attr?.dtype?.type === 'DT_INT32' ? 'int32' : 'float32';

  for (const { name, op, attr, input } of modelTopology.node) {
    // A tensor fed to a node is checked against `T`, which for a comparison is the type of its inputs.
    if (/Less|Greater|Equal/.test(op)) delete attr?.T;
    if (input?.length) input[0] = spec.shortcuts?.[name] ?? input[0];
  }

  const weightData = weightsManifest
    .flatMap(({ paths }) => paths)
    .map((shard) => new Uint8Array(readFileSync(path.join(path.dirname(file), shard))).buffer);
  const weightSpecs = weightsManifest.flatMap(({ weights }) => weights);
  const model = await loadGraphModel(tf.io.fromMemory({ modelTopology, weightSpecs, weightData }));

  const nodes = new Map<string, SourceNode>();
  for (const { name, op, input = [], attr = {} } of modelTopology.node) {
    // A leading ^ marks an ordering edge, which carries no data.
    nodes.set(name, { name, op, attr, input: input.filter((one) => !one.startsWith('^')).map(tensorName) });
  }
  return {
    model,
    input: { name: tensorName(placeholder.name), shape, dtype, channelsFirst },
    nodeOf(tensor) {
      const node = nodes.get(tensor.split(':')[0]);
      if (!node) throw new Error(`${spec.name} has no node ${tensor}.`);
      return node;
    },
  };
}
