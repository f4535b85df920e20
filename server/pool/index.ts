import { extname } from 'node:path';

import type { Measurements } from '../vision/measure';
import { startWorkers, type WorkerOptions } from './workers';

/** A worker's file sits beside this one: as TypeScript in the checkout, as JavaScript in the build. */
const workerFile = (name: string) => new URL(name + extname(import.meta.url), import.meta.url);

/** With V8's default heap, pixel buffers trigger a full collection per photo, and each discards optimised code. */
const JUDGE_NODE_OPTIONS = ['--initial-old-space-size=64', '--min-semi-space-size=16'];

/** Starts the workers that measure a photo. */
export const startJudges = (options: WorkerOptions) =>
  startWorkers<Measurements>(workerFile('judgeWorker'), { ...options, nodeOptions: JUDGE_NODE_OPTIONS });

/** Workers that return a photo enhanced, as a JPEG. */
export const startEnhancers = (options: WorkerOptions) =>
  startWorkers<Uint8Array>(workerFile('enhanceWorker'), options);
