import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { globSync } from 'glob';

import { MODELS } from './list';
import { builtFileName, type ModelSpec } from './spec';
import { weightsVersion } from './weights';

const BUILT = path.join(import.meta.dirname, 'built');

const converterSource = globSync('convert/**/*.ts', { cwd: import.meta.dirname, absolute: true })
  .sort()
  .map((file) => readFileSync(file, 'utf8'));

/** Changes with the weights, the spec and the converter. */
const buildKey = (spec: ModelSpec) =>
  createHash('sha256')
    .update(JSON.stringify([weightsVersion(spec), spec, converterSource]))
    .digest('hex');

const isBuilt = (file: string, key: string) =>
  existsSync(file) && existsSync(`${file}.key`) && readFileSync(`${file}.key`, 'utf8') === key;

/** Folds constants now, in ways that suit any processor, so that workers start sooner. */
async function writeSimplified(model: Uint8Array, file: string) {
  const { openSession } = await import('./runtime');
  // By way of a draft: an interrupted build, or two at once, leave no half-written model.
  const draft = `${file}.${process.pid}.draft`;
  const session = await openSession(model, {
    graphOptimizationLevel: 'basic',
    optimizedModelFilePath: draft,
  });
  await session.release();
  renameSync(draft, file);
}

const missing = MODELS.flatMap((spec) =>
  spec.sizes.map((size) => ({
    spec,
    size,
    file: path.join(BUILT, builtFileName(spec, size)),
    key: buildKey(spec),
  })),
).filter(({ file, key }) => !isBuilt(file, key));

mkdirSync(BUILT, { recursive: true });
for (const [index, { spec, size, file, key }] of missing.entries()) {
  console.log(`Building model ${index + 1} of ${missing.length}: ${spec.name}`);
  // TensorFlow.js is slow to load, and most starts have nothing to build.
  const { convert } = await import('./convert');
  await writeSimplified(await convert(spec, size), file);
  writeFileSync(`${file}.key`, key);
}
