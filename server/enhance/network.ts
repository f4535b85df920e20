import { dot } from '../numbers';

export interface Neuron {
  bias: number;
  weights: number[];
}

/** A multilayer perceptron with one ReLU hidden layer and linear outputs. */
export interface Network {
  hidden: Neuron[];
  output: Neuron[];
}

export function runNetwork({ hidden, output }: Network, features: ArrayLike<number>): number[] {
  const activations = hidden.map(({ bias, weights }) => Math.max(0, bias + dot(weights, features)));
  return output.map(({ bias, weights }) => bias + dot(weights, activations));
}
