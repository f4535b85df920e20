import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../../..');

/** Runs with different `E2E_RUN` names can go on at once: each has this folder, and takes free ports. */
export const RUN_FOLDER = path.join(ROOT, 'out/e2e', process.env.E2E_RUN ?? 'default');

export const APP_FOLDER = path.join(RUN_FOLDER, 'app');
