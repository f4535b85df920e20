import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { APP_FOLDER, ROOT } from './folders';
import { API_PATH } from './site';

/**
 * Metro keeps its cache in the temporary folder, with `EXPO_PUBLIC_*` values baked in. These exports
 * have a cache to themselves and always the same values, so it stays warm and misleads no other build.
 */
const METRO_FOLDER = path.join(ROOT, 'out/metro');

/** Builds the browser preview, unless `E2E_REUSE` is set and this run has a previous build. */
export async function exportApp(): Promise<void> {
  if (process.env.E2E_REUSE && existsSync(path.join(APP_FOLDER, 'index.html'))) return;

  await mkdir(METRO_FOLDER, { recursive: true });
  const inheritedEnv = Object.entries(process.env).filter(([name]) => !name.startsWith('EXPO_PUBLIC_'));
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--max-workers', '2', '--output-dir', APP_FOLDER],
    {
      cwd: path.join(ROOT, 'dev'),
      env: {
        ...Object.fromEntries(inheritedEnv),
        TMPDIR: METRO_FOLDER,
        EXPO_PUBLIC_API_URL: API_PATH,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
}
