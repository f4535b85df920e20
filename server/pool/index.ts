import { extname } from 'node:path';

import type { Measurements } from '../vision/measure';
import { startWorkers, type WorkerOptions } from './workers';

/** A worker's file sits beside this one: as TypeScript in the checkout, as JavaScript in the build. */
const workerFile = (name: string) => new URL(name + extname(import.meta.url), import.meta.url);

/** Workers that measure a photo. */
export const startJudges = (options: WorkerOptions) =>
  startWorkers<Measurements>(workerFile('judgeWorker'), options);

/** Workers that return a photo enhanced, as a JPEG. */
export const startEnhancers = (options: WorkerOptions) =>
  startWorkers<Uint8Array>(workerFile('enhanceWorker'), options);
