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

/** Applies the activation that a fused convolution or matrix product carries. */
export function activate({ graph, attr, inputs }: Step, tensor: string): string {
  const activation = attr.fused_ops?.list?.s?.map(atob)[1];
  if (!activation) return tensor;
  if (activation === 'Relu6') return relu6(graph, tensor);
  return activation === 'Prelu'
    ? graph.add('PRelu', [tensor, inputs[3].planar])
    : graph.add(activation, [tensor]);
}
