import { isDeepStrictEqual } from 'node:util';

import * as tf from '@tensorflow/tfjs-core';

import { sum } from '../../../numbers';
import { FROM_PLANAR, TO_PLANAR, type Value } from '../value';
import type { Rule, Step } from './rule';

const reshape: Rule = ({ graph, inputs: [x], output }) => ({ plain: graph.reshape(x.plain, output.shape) });

const pad: Rule = ({ graph, inputs: [x, amounts, ...fill] }) => {
  const form = x.prefersPlanar ? 'planar' : 'plain';
  const axes = x.prefersPlanar ? TO_PLANAR : [...x.shape.keys()];
  const pads = [0, 1].flatMap((side) => axes.map((axis) => amounts.numbers[2 * axis + side]));
  return { [form]: graph.add('Pad', [x[form], graph.integers(pads), ...fill.map(({ plain }) => plain)]) };
};

const slice = ({ graph }: Step, x: Value, axis: number, start: number, length: number) =>
  graph.add('Slice', [x.plain, ...[start, start + length, axis].map((value) => graph.integers([value]))]);

const integer = ({ attr }: Step, name: string) => Number(attr[name]?.i ?? 0);

export const LAYOUT_RULES: Record<string, Rule> = {
  Reshape: reshape,
  Squeeze: reshape,
  ExpandDims: reshape,
  Pad: pad,
  PadV2: pad,

  Transpose({ graph, inputs: [x, { numbers: axes }] }) {
    if (isDeepStrictEqual(axes, TO_PLANAR)) return { plain: x.planar };
    return isDeepStrictEqual(axes, FROM_PLANAR)
      ? { planar: x.plain }
      : { plain: graph.transpose(x.plain, axes) };
  },

  BroadcastTo: ({ graph, inputs: [x], output }) => ({
    plain: graph.add('Expand', [x.plain, graph.integers(output.shape)]),
    repeats: x,
  }),

  Tile: ({ graph, inputs: [x, counts] }) => ({
    plain: graph.add('Tile', [x.plain, graph.integers(counts.numbers)]),
  }),

  ConcatV2({ graph, inputs }) {
    const parts = inputs.slice(0, -1);
    const [axis] = inputs[parts.length].numbers;
    return parts.some((part) => part.prefersPlanar)
      ? {
          planar: graph.add(
            'Concat',
            parts.map((part) => part.planar),
            { axis: FROM_PLANAR[(axis + 4) % 4] },
          ),
        }
      : {
          plain: graph.add(
            'Concat',
            parts.map((part) => part.plain),
            { axis },
          ),
        };
  },

  Pack(step) {
    const { graph, inputs } = step;
    const axis = integer(step, 'axis');
    const parts = inputs.map(({ plain }) => graph.add('Unsqueeze', [plain, graph.integers([axis])]));
    return { plain: graph.add('Concat', parts, { axis }) };
  },

  Unpack(step) {
    const { graph, inputs, output, outputIndex } = step;
    return {
      plain: graph.reshape(slice(step, inputs[0], integer(step, 'axis'), outputIndex, 1), output.shape),
    };
  },

  Split(step) {
    const [
      {
        numbers: [axis],
      },
      x,
    ] = step.inputs;
    const [length] = step.output.shape.slice(axis);
    return { plain: slice(step, x, axis, step.outputIndex * length, length) };
  },

  SplitV(step) {
    const [
      x,
      { numbers: lengths },
      {
        numbers: [axis],
      },
    ] = step.inputs;
    return {
      plain: slice(step, x, axis, sum(lengths.slice(0, step.outputIndex)), lengths[step.outputIndex]),
    };
  },

  StridedSlice(step) {
    const {
      graph,
      inputs: [x, from, to, by],
      output,
    } = step;
    const mask = (name: string) => integer(step, `${name}_mask`);
    const { begin, end, strides } = tf.slice_util.sliceInfo(
      x.shape,
      from.numbers,
      to.numbers,
      by.numbers,
      mask('begin'),
      mask('end'),
      mask('ellipsis'),
      mask('new_axis'),
      mask('shrink_axis'),
    );
    // Going backwards, TensorFlow's end of −1 lies before the first element; ONNX would count it from the last.
    const ends = end.map((value, axis) => (value < 0 ? -x.shape[axis] - 1 : value));
    const bounds = [begin, ends, [...begin.keys()], strides].map((values) => graph.integers(values));
    return { plain: graph.reshape(graph.add('Slice', [x.plain, ...bounds]), output.shape) };
  },

  GatherNd: ({ graph, inputs: [x, indexes] }) => ({
    plain: graph.add('GatherND', [x.plain, graph.cast(indexes.plain, 'int64')]),
  }),

  GatherV2: ({ graph, inputs: [x, indexes, axis], output }) => ({
    plain: graph.reshape(
      graph.add('Gather', [x.plain, indexes.plain], { axis: axis.numbers[0] }),
      output.shape,
    ),
  }),
};
