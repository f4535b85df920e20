import * as tf from '@tensorflow/tfjs-core';

import type { Source } from './source';

export interface TracedTensor {
  shape: number[];
  dtype: tf.DataType;
  /** Present where the tensor is the same for every photo. */
  data?: tf.TypedArray;
}

interface Trace {
  /** The tensors that are computed from the photo, each after its inputs. */
  steps: string[];
  tensors: Map<string, TracedTensor>;
}

const READS_SHAPE_ONLY = new Set(['Shape', 'Size', 'ZerosLike']);

/** The retouch graph's tensors do not fit in WebAssembly's memory all at once; this many do. */
const TENSORS_A_RUN = 400;

/** The tensors that `outputs` need, each after its inputs. */
function inOrder({ nodeOf }: Source, outputs: string[]): string[] {
  const done = new Set<string>();
  const pending = [...outputs];
  for (let name = pending.pop(); name; name = pending.pop()) {
    const needed = nodeOf(name).input.filter((input) => !done.has(input));
    if (needed.length > 0) pending.push(name, ...needed);
    else done.add(name);
  }
  return [...done];
}

/** Runs the graph once to learn every shape, and so folds all that depends on shapes alone into constants. */
export function trace(source: Source, outputs: string[]): Trace {
  const { model, nodeOf, input } = source;
  const order = inOrder(source, outputs).filter((name) => name !== input.name);
  const varying = new Set([input.name]);
  const lastUse = new Map<string, number>();
  order.forEach((name, index) => {
    const node = nodeOf(name);
    for (const used of node.input) lastUse.set(used, index);
    if (!READS_SHAPE_ONLY.has(node.op) && node.input.some((used) => varying.has(used))) {
      varying.add(name);
    }
  });
  lastUse.set(input.name, Infinity);
  // TensorFlow.js can be fed only one tensor of a node, so a node with several is run again instead.
  const branching = new Set(order.filter((name) => !name.endsWith(':0')).map(nodeOf));

  const tensors: Trace['tensors'] = new Map([[input.name, input]]);
  const live = new Map([[input.name, tf.zeros(input.shape, input.dtype)]]);
  for (let end = TENSORS_A_RUN; end - TENSORS_A_RUN < order.length; end += TENSORS_A_RUN) {
    const names = order.slice(end - TENSORS_A_RUN, end);
    const results = tf.tidy(() =>
      [model.execute(Object.fromEntries(live), names)].flat().map((result) => tf.clone(result)),
    );
    results.forEach((result, index) => {
      const name = names[index];
      const data = varying.has(name) ? undefined : result.dataSync();
      tensors.set(name, { shape: result.shape, dtype: result.dtype, data });
      live.set(name, result);
    });
    for (const [name, tensor] of live) {
      if ((lastUse.get(name) ?? 0) >= end && !branching.has(nodeOf(name))) continue;
      tensor.dispose();
      live.delete(name);
    }
  }
  tf.dispose([...live.values()]);
  return { steps: order.filter((name) => varying.has(name)), tensors };
}
