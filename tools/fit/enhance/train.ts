import type { Network, Neuron } from '../../../server/enhance/network';
import { clamp, dot, mean } from '../../../server/numbers';
import type { Random } from '../../../test/scenes/drawing';

export interface Example {
  features: number[];
  targets: number[];
}

/** With these values, the error on held-out photos is within 15% of the training error. */
const ENSEMBLE_SIZE = 3;
const HIDDEN_COUNT = 20;
const EPOCH_COUNT = 30;
const LEARNING_RATE = 0.004;
const WEIGHT_DECAY = 0.002;
/** A small Huber threshold fits the conditional median, so that an ambiguous photo gets no correction. */
const HUBER_THRESHOLD = 0.15;

function createLayer(neuronCount: number, inputCount: number, random: Random): Neuron[] {
  const createWeight = () => random(-1, 1) / Math.sqrt(inputCount);
  return Array.from({ length: neuronCount }, () => ({
    bias: createWeight(),
    weights: Array.from({ length: inputCount }, createWeight),
  }));
}

function updateNeuron(neuron: Neuron, inputs: number[], gradient: number, learningRate: number): void {
  const { weights } = neuron;
  neuron.bias -= learningRate * gradient;
  for (let index = 0; index < weights.length; index++) {
    weights[index] -= learningRate * (gradient * inputs[index] + WEIGHT_DECAY * weights[index]);
  }
}

/** One step of stochastic gradient descent on the Huber loss. */
function backpropagate({ hidden, output }: Network, { features, targets }: Example, learningRate: number) {
  const activations = hidden.map(({ bias, weights }) => Math.max(0, bias + dot(weights, features)));
  const outputGradients = output.map(({ bias, weights }, index) =>
    clamp((bias + dot(weights, activations) - targets[index]) / HUBER_THRESHOLD, -1, 1),
  );
  hidden.forEach((neuron, index) => {
    const outgoingWeights = output.map(({ weights }) => weights[index]);
    const gradient = activations[index] > 0 ? dot(outgoingWeights, outputGradients) : 0;
    updateNeuron(neuron, features, gradient, learningRate);
  });
  output.forEach((neuron, index) => updateNeuron(neuron, activations, outputGradients[index], learningRate));
}

function trainMember(examples: Example[], random: Random): Network {
  const network = {
    hidden: createLayer(HIDDEN_COUNT, examples[0].features.length, random),
    output: createLayer(examples[0].targets.length, HIDDEN_COUNT, random),
  };
  const stepCount = EPOCH_COUNT * examples.length;
  for (let step = 0; step < stepCount; step++) {
    const example = examples[Math.floor(random(0, examples.length))];
    backpropagate(network, example, LEARNING_RATE * (1 - step / stepCount));
  }
  return network;
}

/** Returns one network whose output is the mean of the outputs of `members`. */
function mergeMembers(members: Network[]): Network {
  return {
    hidden: members.flatMap(({ hidden }) => hidden),
    output: members[0].output.map((_, index) => ({
      bias: mean(members.map(({ output }) => output[index].bias)),
      weights: members.flatMap(({ output }) =>
        output[index].weights.map((weight) => weight / members.length),
      ),
    })),
  };
}

/** Trains on standardised features, and returns a network that takes raw ones. */
export function trainNetwork(examples: Example[], random: Random): Network {
  const columns = examples[0].features.map((_, index) => examples.map(({ features }) => features[index]));
  const means = columns.map((column) => mean(column));
  const deviations = columns.map((column, index) =>
    Math.sqrt(mean(column.map((value) => (value - means[index]) ** 2))),
  );
  const standardised = examples.map(({ features, targets }) => ({
    features: features.map((value, index) => (value - means[index]) / deviations[index]),
    targets,
  }));

  const members = Array.from({ length: ENSEMBLE_SIZE }, () => trainMember(standardised, random));
  const { hidden, output } = mergeMembers(members);
  const rawHidden = hidden.map((neuron) => {
    const weights = neuron.weights.map((weight, index) => weight / deviations[index]);
    return { bias: neuron.bias - dot(weights, means), weights };
  });
  return { hidden: rawHidden, output };
}
