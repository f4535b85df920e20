import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { ModelSpec } from './spec';

/** Found by folder, since a package's `exports` may hide its weights and its manifest. */
function packageFolder({ weights }: ModelSpec): string {
  const folder = createRequire(import.meta.url)
    .resolve.paths(weights.package)
    ?.map((modules) => path.join(modules, weights.package))
    .find(existsSync);
  if (!folder) throw new Error(`${weights.package} is not installed. Run npm ci.`);
  return folder;
}

export const weightsPath = (spec: ModelSpec): string => path.join(packageFolder(spec), spec.weights.file);

export const weightsVersion = (spec: ModelSpec): string =>
  JSON.parse(readFileSync(path.join(packageFolder(spec), 'package.json'), 'utf8')).version;
