import { CholeskyDecomposition, Matrix } from 'ml-matrix';

import { dot, mean } from '../../server/numbers';
import type { LinearModel } from '../../server/vision/scene/linearModel';

export interface Example {
  features: ArrayLike<number>;
  target: number;
  /** Defaults to 1. */
  weight?: number;
}

/** The L2 penalty on the weights of the standardised features: one value for all, or one per feature. */
type Penalty = number | number[];

/** Returns one column per feature, with zero mean and unit variance, and a last column of ones for the bias. */
function standardiseFeatures(examples: Example[]) {
  const statistics = Array.from(examples[0].features, (_, featureIndex) => {
    const values = Float64Array.from(examples, ({ features }) => features[featureIndex]);
    const average = mean(values);
    const deviation = Math.sqrt(mean(values.map((value) => (value - average) ** 2))) || 1;
    return { average, deviation, column: values.map((value) => (value - average) / deviation) };
  });
  const columns = [...statistics.map(({ column }) => column), new Float64Array(examples.length).fill(1)];

  function createModel(coefficients: number[]): LinearModel {
    const weights = statistics.map(({ deviation }, index) => coefficients[index] / deviation);
    const averages = statistics.map(({ average }) => average);
    return { bias: coefficients[weights.length] - dot(weights, averages), weights };
  }
  return { columns, createModel };
}

/** Solves the penalised, weighted normal equations. The last column is not penalised. */
function solveLeastSquares(columns: Float64Array[], targets: number[], weights: number[], penalty: Penalty) {
  const gram = new Matrix(columns.length, columns.length);
  const weightedColumns = columns.map((column) => column.map((value, index) => value * weights[index]));
  for (let row = 0; row < columns.length; row++) {
    for (let column = 0; column <= row; column++) {
      const product = dot(weightedColumns[row], columns[column]);
      gram.set(row, column, product).set(column, row, product);
    }
  }
  for (let index = 0; index < columns.length - 1; index++) {
    gram.set(index, index, gram.get(index, index) + (Array.isArray(penalty) ? penalty[index] : penalty));
  }
  const targetColumn = Float64Array.from(targets);
  const moments = Matrix.columnVector(weightedColumns.map((column) => dot(column, targetColumn)));
  return new CholeskyDecomposition(gram).solve(moments).to1DArray();
}

export function fitRidgeRegression(examples: Example[], penalty: Penalty): LinearModel {
  const { columns, createModel } = standardiseFeatures(examples);
  const targets = examples.map(({ target }) => target);
  const weights = examples.map(({ weight = 1 }) => weight);
  return createModel(solveLeastSquares(columns, targets, weights, penalty));
}
