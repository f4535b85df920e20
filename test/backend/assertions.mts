import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { errorReplySchema } from '@winnow/contract';

/** Long enough for the slowest machine. It only keeps a failing test from hanging. */
const PATIENCE_MS = 60_000;

/** Asserts that the reply is a refusal in the contract's shape, with nothing beside it. */
export async function assertRefusal(
  reply: Response | Promise<Response>,
  status: number,
  code: string,
  message = /\w/,
) {
  const response = await reply;
  const body = await response.json();
  const { error } = errorReplySchema.parse(body);
  assert.deepEqual([response.status, body], [status, { error: { code, message: error.message } }]);
  assert.match(error.message, message);
  assert.match(response.headers.get('content-type') ?? '', /^application\/json/);
}

export async function eventually(condition: () => unknown): Promise<void> {
  const signal = AbortSignal.timeout(PATIENCE_MS);
  while (!(await condition())) {
    assert.ok(!signal.aborted, `Never came true: ${condition}`);
    await sleep(10);
  }
}
