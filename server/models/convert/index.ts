import type { Size } from '../../geometry';
import type { ModelSpec, Output } from '../spec';
import { channelStats, normalisedInput } from './ends';
import { Graph } from './graph';
import { ALGEBRA_RULES } from './ops/algebra';
import { ELEMENTWISE_RULES } from './ops/elementwise';
import { LAYOUT_RULES } from './ops/layout';
import { SPATIAL_RULES } from './ops/spatial';
import { loadSource, tensorName } from './source';
import { trace } from './trace';
import { Value } from './value';

const RULES = { ...ELEMENTWISE_RULES, ...SPATIAL_RULES, ...LAYOUT_RULES, ...ALGEBRA_RULES };

const tensorsOf = (output: Output) =>
  (typeof output === 'string' ? [output] : output.channelStatsOf).map(tensorName);

/** Writes a TensorFlow.js graph as an ONNX model that takes RGB bytes. */
export async function convert(spec: ModelSpec, size: Size): Promise<Uint8Array> {
  const source = await loadSource(spec, size);
  const { steps, tensors } = trace(source, Object.values(spec.outputs).flatMap(tensorsOf));
  source.model.dispose();

  const graph = new Graph();
  const values = Object.fromEntries([...tensors].map(([name, traced]) => [name, new Value(graph, traced)]));
  const imageForm = source.input.channelsFirst ? 'plain' : 'planar';
  values[source.input.name].forms[imageForm] = graph.cast(
    normalisedInput(graph, spec.input),
    source.input.dtype,
  );

  for (const name of steps) {
    const { op, attr, input } = source.nodeOf(name);
    if (!(op in RULES)) throw new Error(`${spec.name} uses ${op}, which has no conversion rule.`);
    const output = values[name];
    const inputs = input.map((used) => values[used]);
    output.forms = RULES[op]({ graph, attr, inputs, output, outputIndex: Number(name.split(':')[1]) });
  }

  return graph.encode(
    spec.anySize ? [1, 'height', 'width', 3] : [1, size.height, size.width, 3],
    Object.entries(spec.outputs).map(([name, output]) => {
      const parts = tensorsOf(output).map((tensor) => values[tensor]);
      return [
        name,
        typeof output === 'string'
          ? parts[0].plain
          : channelStats(
              graph,
              parts.map((part) => part[imageForm]),
            ),
      ];
    }),
  );
}
