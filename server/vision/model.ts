import { readFile } from 'node:fs/promises';

import { openSession, Tensor } from '../models/runtime';
import { builtFileName, type ModelSpec } from '../models/spec';
import type { Pixels } from './image';

const BUILT_MODELS = new URL('../models/built/', import.meta.url);

interface Model<Output extends string> {
  run(pixels: Pixels): Promise<Record<Output, Float32Array>>;
}

/** Opens one inference session for each input size in `spec`. */
export async function loadModel<Output extends string>(spec: ModelSpec<Output>): Promise<Model<Output>> {
  const variants = await Promise.all(
    spec.sizes.map(async (size) => ({
      ...size,
      session: await openSession(await readFile(new URL(builtFileName(spec, size), BUILT_MODELS)), {
        graphOptimizationLevel: spec.loadsAsBuilt ? 'disabled' : 'all',
      }),
    })),
  );

  async function runInference({ width, height, rgb }: Pixels) {
    const variant = variants.find((size) => spec.anySize || (size.width === width && size.height === height));
    if (!variant) throw new Error(`Model ${spec.name} is not built for input size ${width}×${height}.`);
    const results = await variant.session.run({ pixels: new Tensor('uint8', rgb, [1, height, width, 3]) });
    const outputs = Object.entries(results).map(([name, { data }]) => [name, data]);
    return Object.fromEntries(outputs) as Record<Output, Float32Array>;
  }

  return { run: runInference };
}
