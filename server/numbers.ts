export const clamp = (value: number, low = 0, high = 1): number => Math.min(high, Math.max(low, value));

/** 0 at `from`, 1 at `to` and straight between them. `to` may be the smaller. */
export const ramp = (value: number, from: number, to: number): number => clamp((value - from) / (to - from));

export const sigmoid = (value: number): number => 1 / (1 + Math.exp(-value));

export const degrees = (radians: number): number => (radians * 180) / Math.PI;

export function sum(values: ArrayLike<number>): number {
  let total = 0;
  for (let i = 0; i < values.length; i++) total += values[i];
  return total;
}

export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let total = 0;
  for (let i = 0; i < a.length; i++) total += a[i] * b[i];
  return total;
}

/** `dot` for hot loops. V8 runs it several times faster, because it only ever receives one array type. */
export function computeFloat32Dot(first: Float32Array, second: Float32Array): number {
  let total = 0;
  for (let index = 0; index < first.length; index++) total += first[index] * second[index];
  return total;
}

/** 0 for no values. */
export const mean = (values: ArrayLike<number>): number => values.length && sum(values) / values.length;

/** Returns the linearly interpolated quantile of `values` at `fraction` (0–1), or 0 if `values` is empty. */
export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  if (values.length === 0) return 0;
  const sorted = new Float64Array(values).sort();
  const index = fraction * (sorted.length - 1);
  const lowerIndex = Math.floor(index);
  return sorted[lowerIndex] + (sorted[Math.ceil(index)] - sorted[lowerIndex]) * (index - lowerIndex);
}

export const median = (values: ArrayLike<number>): number => computeQuantile(values, 0.5);

/** The first item with the highest value. */
export function maxBy<T>(items: readonly T[], value: (item: T) => number): T | undefined {
  const values = items.map(value);
  return items[values.indexOf(Math.max(...values))];
}
