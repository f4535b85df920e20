import { isDeepStrictEqual } from 'node:util';

import type { Graph } from '../graph';
import type { Value } from '../value';
import { activate, type Rule } from './rule';

const reduction =
  (opType: string): Rule =>
  ({ graph, attr, inputs: [x, axes] }) => ({
    plain: graph.add(opType, [x.plain, graph.integers(axes.numbers)], {
      keepdims: attr.keep_dims?.b ? 1 : 0,
    }),
  });

function swapLastAxes(graph: Graph, { plain, shape }: Value): string {
  const axes = [...shape.keys()];
  return graph.transpose(plain, [...axes.slice(0, -2), ...axes.slice(-2).reverse()]);
}

const matrixProduct: Rule = (step) => {
  const {
    graph,
    attr,
    inputs: [a, b, bias],
  } = step;
  const product = graph.add('MatMul', [
    (attr.transpose_a ?? attr.adj_x)?.b ? swapLastAxes(graph, a) : a.plain,
    (attr.transpose_b ?? attr.adj_y)?.b ? swapLastAxes(graph, b) : b.plain,
  ]);
  return { plain: activate(step, bias ? graph.add('Add', [product, bias.plain]) : product) };
};

export const ALGEBRA_RULES: Record<string, Rule> = {
  Sum: reduction('ReduceSum'),
  Max: reduction('ReduceMax'),
  Min: reduction('ReduceMin'),
  MatMul: matrixProduct,
  _FusedMatMul: matrixProduct,
  BatchMatMulV2: matrixProduct,

  Mean(step) {
    const {
      graph,
      inputs: [x, axes],
      output,
    } = step;
    if (!x.prefersPlanar || !isDeepStrictEqual(axes.numbers, [1, 2])) return reduction('ReduceMean')(step);
    return { plain: graph.reshape(graph.add('GlobalAveragePool', [x.planar]), output.shape) };
  },

  // The runtime's MatMul is much faster than its Einsum.
  Einsum({ graph, attr, inputs: [a, b] }) {
    const equation = atob(attr.equation?.s ?? '');
    if (equation === 'abcg,gf->abcf') return { plain: graph.add('MatMul', [a.plain, b.plain]) };
    if (equation === 'abgd,gf->abdf')
      return { plain: graph.add('MatMul', [swapLastAxes(graph, a), b.plain]) };
    return { plain: graph.add('Einsum', [a.plain, b.plain], { equation }) };
  },

  Softmax: ({ graph, inputs: [x] }) => ({ plain: graph.add('Softmax', [x.plain]) }),

  ArgMax: ({ graph, inputs: [x, axis] }) => ({
    plain: graph.cast(graph.add('ArgMax', [x.plain], { axis: axis.numbers[0], keepdims: 0 }), 'int32'),
  }),

  TopKV2: ({ graph, inputs: [x, count], output, outputIndex }) => ({
    plain: graph.cast(
      graph.addWithOutputs(2, 'TopK', [x.plain, graph.integers(count.numbers)])[outputIndex],
      output.type,
    ),
  }),
};
