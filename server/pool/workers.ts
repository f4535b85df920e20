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
  /** Told when an idle worker dies. A busy one fails its photo instead. Both are replaced. */
  onLost(error: Error): void;
  /** A photo that takes this long has hung its worker. */
  stuckAfterMs?: number;
}

const blankPhoto = () =>
  sharp({ create: { width: COPY_SIDE, height: COPY_SIDE, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();

/** Resolves once every worker has loaded `entry` and run its default export on a blank photo. */
export async function startWorkers<Result>(
  entry: URL,
  { count, onLost, stuckAfterMs = 2 * REQUEST_TIMEOUT_MS }: WorkerOptions,
): Promise<Workers<Result>> {
  const blank = await blankPhoto();
  const pool = new Tinypool({
    filename: entry.href,
    // Ending a thread during an inference would abort the whole server.
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: count,
    maxThreads: count,
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
  });
  pool.on('error', (error: Error) => {
    onLost(error);
    // A replacement that dies while loading is only replaced for a new photo, so none may wait for it.
    if (pool.threads.length === 0) pool.cancelPendingTasks();
  });

  // Photos wait here: tinypool would answer an abort by killing a warmed worker.
  const queue = new PQueue({ concurrency: count, timeout: stuckAfterMs });
  queue.on('error', (error) => {
    if (!(error instanceof TimeoutError)) return;
    // tinypool does not tell which worker holds a photo, so all start afresh.
    for (const { threadId: pid } of pool.threads) process.kill(pid, 'SIGKILL');
  });

  try {
    await Promise.all(pool.threads.map(() => pool.run(blank)));
  } catch (cause) {
    await pool.destroy();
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
      return pool.destroy();
    },
  };
}
