import { rmSync } from 'node:fs';
import path from 'node:path';

import { bundleServer } from './bundle';

const folder = path.join(import.meta.dirname, '../dist/server');

rmSync(folder, { recursive: true, force: true });
await bundleServer(folder);
console.log('Built dist/server. Wherever you copy it, start it with: npm ci && node .');
