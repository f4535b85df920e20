import type { ModelSpec } from '../spec';
import type { Graph } from './graph';
import { TO_PLANAR } from './value';

const LUMA_WEIGHTS = [0.299, 0.587, 0.114];

/** Turns the input's RGB bytes into the planar numbers that the model expects, so no caller has to. */
export function normalisedInput(graph: Graph, { channels, mean, deviation }: ModelSpec['input']): string {
  const perChannel = (values: number[]) => graph.constant(values, [1, values.length, 1, 1]);
  let planes = graph.transpose(graph.input, TO_PLANAR);
  if (channels === 'bgr') planes = graph.add('Gather', [planes, graph.integers([2, 1, 0])], { axis: 1 });
  planes = graph.cast(planes, 'float32');
  if (channels === 'grey') planes = graph.add('Conv', [planes, perChannel(LUMA_WEIGHTS)]);
  const centred = graph.add('Sub', [planes, perChannel(mean)]);
  return graph.add('Mul', [centred, perChannel(deviation.map((value) => 1 / value))]);
}

/** For each planar tensor in turn, the mean of every channel and then its deviation. */
export function channelStats(graph: Graph, tensors: string[]): string {
  const square = (x: string) => graph.add('Mul', [x, x]);
  const average = (x: string) => graph.add('GlobalAveragePool', [x]);
  const parts = tensors.flatMap((tensor) => {
    const mean = average(tensor);
    const variance = graph.add('Relu', [graph.add('Sub', [average(square(tensor)), square(mean)])]);
    return [mean, graph.add('Sqrt', [variance])];
  });
  return graph.add('Concat', parts, { axis: 1 });
}
