import { REQUEST_TIMEOUT_MS } from '@winnow/contract';
import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';

import { compare } from './compare';
import { createApp } from './http/app';
import { startEnhancers, startJudges } from './pool';
import { readSettings } from './settings';

/** Only Premium enhances, and one photo of a set at that. */
const JUDGES_PER_ENHANCER = 8;

const { settings, problems } = readSettings(process.env);
if (!settings) {
  console.error(problems.join('\n'));
  process.exit(1);
}

const log = pino({ level: settings.logLevel, redact: ['req'] });
const onWorkerError = (err: Error) => log.error({ err }, 'worker lost');

const [judges, enhancers] = await Promise.all([
  startJudges({ count: settings.workers, onWorkerError }),
  startEnhancers({ count: Math.ceil(settings.workers / JUDGES_PER_ENHANCER), onWorkerError }),
]);
const app = await createApp({ engine: { compare, judges, enhancers }, settings, log });

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;
let isDraining = false;
const shutdown = closeWithGrace(
  { delay: REQUEST_TIMEOUT_MS, logger: log, skip: [...STOP_SIGNALS] },
  async ({ err }) => {
    isDraining = true;
    if (err) log.fatal(err);
    else log.info('draining');
    await app.close();
    await Promise.all([judges.close(), enhancers.close()]);
  },
);
// One Ctrl-C is delivered by the terminal and again by each parent process. closeWithGrace would exit on the second.
for (const signal of STOP_SIGNALS) {
  process.on(signal, () => {
    if (!isDraining) shutdown.close();
  });
}

await app.listen({ port: settings.port, host: settings.host });
