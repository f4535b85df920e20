import { isDeepStrictEqual } from 'node:util';

import { prelu, relu6, type Rule, type Step } from './rule';

/** Works in whichever layout the inputs already have, and leaves broadcasting to the runtime. */
const elementwise =
  (write: (tensors: string[], step: Step) => string): Rule =>
  (step) => {
    const { inputs, output } = step;
    const compact = inputs.map((input) => input.compact);
    const operands = compact.some(({ shape }) => isDeepStrictEqual(shape, output.shape)) ? compact : inputs;
    const form = output.shape.length === 4 && operands.some((one) => one.prefersPlanar) ? 'planar' : 'plain';
    return {
      [form]: write(
        operands.map((one) => one[form]),
        step,
      ),
    };
  };

const renamed = (opType: string) => elementwise((tensors, { graph }) => graph.add(opType, tensors));

const SAME_NAME =
  'Abs Add Cos Equal Exp Floor Greater Less Mul Neg Reciprocal Relu Sigmoid Sin Sqrt Sub Tanh';

export const ELEMENTWISE_RULES: Record<string, Rule> = {
  ...Object.fromEntries(SAME_NAME.split(' ').map((name) => [name, renamed(name)])),
  AddV2: renamed('Add'),
  GreaterEqual: renamed('GreaterOrEqual'),
  LessEqual: renamed('LessOrEqual'),
  LogicalAnd: renamed('And'),
  Maximum: renamed('Max'),
  Minimum: renamed('Min'),
  RealDiv: renamed('Div'),
  Select: renamed('Where'),
  SelectV2: renamed('Where'),
  Prelu: ({ graph, inputs: [x, slopes] }) => ({ planar: prelu(graph, x.planar, slopes) }),
  Identity: elementwise(([x]) => x),
  AddN: elementwise((tensors, { graph }) => tensors.reduce((total, x) => graph.add('Add', [total, x]))),
  Cast: elementwise(([x], { graph, output }) => graph.cast(x, output.type)),
  Relu6: elementwise(([x], { graph }) => relu6(graph, x)),
  LeakyRelu: elementwise((x, { graph, attr }) =>
    graph.add('LeakyRelu', x, { alpha: { float: attr.alpha?.f ?? 0.2 } }),
  ),
  Square: elementwise(([x], { graph }) => graph.add('Mul', [x, x])),
  Rsqrt: elementwise((x, { graph }) => graph.add('Reciprocal', [graph.add('Sqrt', x)])),
  NotEqual: elementwise((pair, { graph }) => graph.add('Not', [graph.add('Equal', pair)])),
  SquaredDifference: elementwise((pair, { graph }) => {
    const difference = graph.add('Sub', pair);
    return graph.add('Mul', [difference, difference]);
  }),
  // The integers divided are indexes, never negative, so truncating them floors them.
  FloorDiv: elementwise((pair, { graph, output }) => {
    const quotient = graph.add('Div', pair);
    return output.type === 'int32' ? quotient : graph.add('Floor', [quotient]);
  }),
  // By the half-angle formula, since ONNX has only Atan.
  Atan2: elementwise(([y, x], { graph }) => {
    const radius = graph.add('Sqrt', [
      graph.add('Add', [graph.add('Mul', [x, x]), graph.add('Mul', [y, y])]),
    ]);
    const half = graph.add('Atan', [graph.add('Div', [y, graph.add('Add', [radius, x])])]);
    return graph.add('Add', [half, half]);
  }),
};
