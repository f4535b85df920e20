import { COPY_SIDE, REQUEST_TIMEOUT_MS } from '@winnow/contract';
import PQueue, { TimeoutError } from 'p-queue';
import sharp from 'sharp';
import { Tinypool } from 'tinypool';

/** Warmed child processes that each work on one photo at a time. */
export interface Workers<Result> {
  count: number;
  /** Waits its turn. A photo whose `signal` has aborted by then is skipped. */
  run(jpeg: Uint8Array, signal?: AbortSignal): Promise<Result>;
  close(): Promise<void>;
}

export interface WorkerOptions {
  count: number;
  /** Called when an idle worker exits. A busy worker rejects its task instead. Both are respawned. */
  onWorkerError(error: Error): void;
  /** A task that exceeds this timeout restarts the pool's workers. */
  taskTimeoutMs?: number;
  /** Node options for each worker, in addition to the parent's. */
  nodeOptions?: string[];
}

const createBlankJpeg = () =>
  sharp({ create: { width: COPY_SIDE, height: COPY_SIDE, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();

function destroyPool(pool: Tinypool): Promise<void> {
  // tinypool unrefs idle workers, so the event loop could end before their exit events arrive.
  for (const worker of pool.threads) worker.ref?.();
  return pool.destroy();
}

/** Resolves once every worker has loaded `entry` and run its default export on a blank photo. */
export async function startWorkers<Result>(
  entry: URL,
  { count, onWorkerError, taskTimeoutMs = 2 * REQUEST_TIMEOUT_MS, nodeOptions = [] }: WorkerOptions,
): Promise<Workers<Result>> {
  const warmUpJpeg = await createBlankJpeg();
  const pool = new Tinypool({
    filename: entry.href,
    // Terminating a worker thread during inference would abort the whole process.
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: count,
    maxThreads: count,
    execArgv: [...process.execArgv, ...nodeOptions],
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
  });
  pool.on('error', (error: Error) => {
    onWorkerError(error);
    // tinypool respawns a worker that exited during start-up only for a new task, so queued tasks would hang.
    if (pool.threads.length === 0) pool.cancelPendingTasks();
  });

  // Tasks queue outside tinypool, which handles an abort signal by killing the worker.
  const queue = new PQueue({ concurrency: count, timeout: taskTimeoutMs });
  queue.on('error', (error) => {
    if (!(error instanceof TimeoutError)) return;
    // tinypool does not expose which worker runs a task, so all of them are restarted.
    for (const { threadId: pid } of pool.threads) process.kill(pid, 'SIGKILL');
  });

  try {
    await Promise.all(pool.threads.map(() => pool.run(warmUpJpeg)));
  } catch (cause) {
    await destroyPool(pool);
    throw new Error('A worker could not start.', { cause });
  }

  return {
    count,
    run: (jpeg, signal) =>
      queue.add((): Promise<Result> => {
        signal?.throwIfAborted();
        return pool.run(jpeg);
      }),
    close() {
      queue.clear();
      return destroyPool(pool);
    },
  };
}
