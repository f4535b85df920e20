import { createHash } from 'node:crypto';

import { compareReplySchema, type JudgedPhoto } from '@winnow/contract';

import { compare, type CompareRequest } from '../../server/compare';
import { startEnhancers, startJudges } from '../../server/pool';
import type { Measurements } from '../../server/vision/measure';

export type Engine = ReturnType<typeof startEngine>;

/** CI runs the evaluation at idle priority, where a healthy task can exceed the server's timeout. */
const TASK_TIMEOUT_MS = 30 * 60_000;

/** Runs the server's worker pools and `compare` in this process, without HTTP. */
export function startEngine(workerCount: number) {
  const options = { count: workerCount, onWorkerError: console.error, taskTimeoutMs: TASK_TIMEOUT_MS };
  let judges: ReturnType<typeof startJudges> | undefined;
  let enhancers: ReturnType<typeof startEnhancers> | undefined;
  const measurementsByHash = new Map<string, Promise<Measurements>>();

  /** A photo measures the same in any set, so one that stands in several is measured once. */
  function measure(jpeg: Uint8Array): Promise<Measurements> {
    const key = createHash('sha256').update(jpeg).digest('hex');
    const result =
      measurementsByHash.get(key) ?? (judges ??= startJudges(options)).then((pool) => pool.run(jpeg));
    measurementsByHash.set(key, result);
    return result;
  }

  /** The reply's entries, in the order given. */
  async function judge(photos: Uint8Array[], request?: Partial<CompareRequest>): Promise<JudgedPhoto[]> {
    const reply = await compare({ photos, purpose: 'social', language: 'en', ...request }, measure);
    return compareReplySchema(photos.length).parse(reply).photos;
  }

  return {
    measure,
    judge,
    /** For a photo with no series. It is sent twice, so the set can tell nothing about it. */
    judgeAlone: async (jpeg: Uint8Array, request?: Partial<CompareRequest>) =>
      (await judge([jpeg, jpeg], request))[0],
    enhance: async (jpeg: Uint8Array) => (await (enhancers ??= startEnhancers(options))).run(jpeg),
    close: () => Promise.all([judges, enhancers].map(async (pool) => (await pool)?.close())),
  };
}
