import { predictLinear, type LinearModel } from '../vision/scene/linearModel';

export type Neuron = LinearModel;

/** A multilayer perceptron with one ReLU hidden layer and linear outputs. */
export interface Network {
  hidden: Neuron[];
  output: Neuron[];
}

export function runNetwork({ hidden, output }: Network, features: ArrayLike<number>): number[] {
  const activations = hidden.map((neuron) => Math.max(0, predictLinear(neuron, features)));
  return output.map((neuron) => predictLinear(neuron, activations));
}
