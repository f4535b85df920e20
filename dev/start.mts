import path from 'node:path';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';
import { lanNetwork } from 'lan-network';
import waitOn from 'wait-on';

import { makeSamples } from './samples/make.mjs';

const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
const { PORT = '8787', APP_PORT = '8081' } = process.env;

const host = phone ? (await lanNetwork()).address : '127.0.0.1';
const serverUrl = `http://${host}:${PORT}`;
const appUrl = `http://localhost:${APP_PORT}`;

const READY = phone
  ? `Winnow is ready. In the development build on your phone, open http://${host}:${APP_PORT}`
  : `Winnow is ready at ${appUrl}\n  Sample photos are beside the app, or at ${appUrl}/#tools in a narrow window.`;

await makeSamples();

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm run --silent server',
      env: {
        PORT,
        HOST: host,
        CORS_ORIGINS: `${appUrl},http://127.0.0.1:${APP_PORT}`,
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
      },
    },
    {
      name: 'app',
      command: `expo start dev --port ${APP_PORT} ${phone ? '--dev-client' : '--web'}`,
      env: {
        EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? serverUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        // Expo calls out unless all three are set.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  ],
  { cwd: path.dirname(import.meta.dirname), killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

async function announce() {
  await waitOn({
    resources: [`${serverUrl}/health`, `${appUrl}/status`].map((url) => url.replace('http:', 'http-get:')),
    proxy: false,
  });
  console.log(`\n  ${READY}\n  Ctrl-C stops the app and the server.\n`);
}

void announce();
// The commands have printed their own errors. Exiting also ends the wait for one that never came up.
await result.then(
  () => process.exit(0),
  () => process.exit(1),
);
