// Runs the server and Expo's development server together. `--phone` serves both on the local network.
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';
import waitOn from 'wait-on';

import { makeSamples } from './samples/make.mjs';

// lan-network exports only a `require` condition.
const require = createRequire(import.meta.url);
const { lanNetwork }: typeof import('lan-network') = require('lan-network');

const { phone: isPhone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
const PORT = process.env.PORT ?? '8787';
const APP_PORT = process.env.APP_PORT ?? '8081';

const host = isPhone ? (process.env.LAN_HOST ?? (await lanNetwork()).address) : '127.0.0.1';
const serverUrl = `http://${host}:${PORT}`;
const appUrl = `http://${isPhone ? host : 'localhost'}:${APP_PORT}`;

/** Without this check, another process on `port` would pass the readiness probes below. */
async function exitIfPortUnavailable(variableName: string, port: string) {
  const probe = createServer();
  try {
    await once(probe.listen(Number(port), host), 'listening');
    await once(probe.close(), 'close');
  } catch (error) {
    console.error(
      `Cannot listen on port ${port}. Free it, or set ${variableName} to another port.\n${error}`,
    );
    process.exit(1);
  }
}

async function printUrlWhenReady() {
  await waitOn({
    resources: [`http-get://${host}:${PORT}/health`, `http-get://${host}:${APP_PORT}/status`],
    proxy: false,
  });
  const instructions = isPhone
    ? 'Enter this address in the development build on your phone.'
    : `Sample photos are beside the app, or at ${appUrl}/#tools in a narrow window.`;
  console.log(
    `\n  Winnow is ready at ${appUrl}\n  ${instructions}\n  Ctrl-C stops the app and the server.\n`,
  );
}

await exitIfPortUnavailable('PORT', PORT);
await exitIfPortUnavailable('APP_PORT', APP_PORT);
await makeSamples();

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm run --silent server',
      env: {
        PORT,
        HOST: host,
        CORS_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
      },
    },
    {
      name: 'app',
      command: `expo start dev --port ${APP_PORT} ${isPhone ? '--dev-client' : '--web --localhost'}`,
      env: {
        EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? serverUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        // Expo makes network requests unless all three are set.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  ],
  { cwd: path.dirname(import.meta.dirname), killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

void printUrlWhenReady();
// The commands print their own errors. `process.exit` also ends a `waitOn` that is still pending.
await result.then(
  () => process.exit(0),
  () => process.exit(1),
);
