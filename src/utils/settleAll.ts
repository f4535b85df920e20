/** `Promise.all` that rejects only after every task has settled, so that cleanup cannot race a running task. */
export async function settleAll<Result>(tasks: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
