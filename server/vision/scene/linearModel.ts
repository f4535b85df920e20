import { dot } from '../../numbers';

/** Predicts `bias + dot(weights, features)` from raw, unstandardised features. */
export interface LinearModel {
  bias: number;
  weights: number[];
}

export const predictLinear = ({ bias, weights }: LinearModel, features: ArrayLike<number>): number =>
  bias + dot(weights, features);
