import type { ServerProcess } from '../../backend/serverProcess.mjs';
import { ROOT } from './folders';

export type RealServer = ServerProcess;

/** Runs `npm run server` on a free port, and waits until its models are loaded. */
export async function startRealServer(): Promise<RealServer> {
  // Playwright loads this file as CommonJS, which can reach an ES module only this way.
  const { startServer } = await import('../../backend/serverProcess.mjs');
  return startServer({
    command: ['npm', 'run', 'server'],
    cwd: ROOT,
    env: { npm_config_update_notifier: 'false' },
  });
}
