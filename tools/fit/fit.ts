import type { Data } from '../eval/data';

/** One set of shipped weights and how to reproduce it. */
export interface Fit {
  name: string;
  /** The JSON file that the server imports, relative to the repository root. */
  outputPath: string;
  /** Must be deterministic, and read only the data sets that allow fitting. */
  computeWeights(data: Data): Promise<object>;
}
