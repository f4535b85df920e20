// Exports the production bundles, and fails if they contain development code, test code or a test key.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findBundleViolations } from './bundleViolations';

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'out/bundles');
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'out/bundles-cache');
const PLATFORMS = ['ios', 'android'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const readOutputFile = (relativePath: string) =>
  readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8');

function exportBundles() {
  const options = [
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--output-dir=${OUTPUT_DIRECTORY}`,
    '--source-maps',
    // Keeps the bundles searchable as text.
    '--no-bytecode',
  ];
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      // Metro caches `EXPO_PUBLIC_*` values under TMPDIR, and this URL must not reach a release build.
      TMPDIR: CACHE_DIRECTORY,
      EXPO_PUBLIC_API_URL: 'https://winnow.example',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}

exportBundles();
const { fileMetadata } = metadataSchema.parse(JSON.parse(readOutputFile('metadata.json')));

for (const platform of PLATFORMS) {
  const bundlePath = fileMetadata[platform].bundle;
  const { sources } = sourceMapSchema.parse(JSON.parse(readOutputFile(`${bundlePath}.map`)));
  const violations = findBundleViolations(readOutputFile(bundlePath), sources);
  console.log(`${platform}: ${sources.length} modules, ${violations.length} violations`);
  for (const violation of violations) console.error(`  ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}
