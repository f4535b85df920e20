import type { Graph } from '../graph';
import type { SourceNode } from '../source';
import type { Forms, Value } from '../value';

export interface Step {
  graph: Graph;
  attr: SourceNode['attr'];
  inputs: Value[];
  output: Value;
  /** Which of the node's outputs is wanted. */
  outputIndex: number;
}

/** Writes one output of a TensorFlow operation in ONNX. */
export type Rule = (step: Step) => Forms;

export const relu6 = (graph: Graph, tensor: string): string =>
  graph.add('Clip', [tensor, graph.constant([0]), graph.constant([6])]);

/**
 * slope · x + (1 − slope) · relu(x), with each product written as a convolution. The runtime's own PRelu leaves
 * its vectorised layout, and takes longer than all the face models' convolutions.
 */
export function prelu(graph: Graph, planar: string, { numbers: slopes }: Value): string {
  const scale = (tensor: string, factors: number[]) =>
    graph.add('Conv', [tensor, graph.constant(factors, [factors.length, 1, 1, 1])], {
      group: factors.length,
    });
  const rest = slopes.map((slope) => 1 - slope);
  return graph.add('Add', [scale(planar, slopes), scale(graph.add('Relu', [planar]), rest)]);
}

/** Applies the activation that a fused convolution or matrix product carries. */
export function activate({ graph, attr, inputs }: Step, tensor: string): string {
  const activation = attr.fused_ops?.list?.s?.map(atob)[1];
  if (!activation) return tensor;
  if (activation === 'Relu6') return relu6(graph, tensor);
  return activation === 'Prelu' ? prelu(graph, tensor, inputs[3]) : graph.add(activation, [tensor]);
}
