import type { Comparison } from '@/types';
import { logFailure } from '@/utils/logFailure';

import type { Files } from '../types';
import { ORIGINALS, THUMBNAILS } from './paths';
import { listRecords, readRecord } from './records';

/** Room for about a hundred 12-megapixel photos. */
const ORIGINALS_CAP_BYTES = 400 * 1024 * 1024;

/** Deletes the files that no stored record names. */
export async function removeOrphans(files: Files): Promise<void> {
  const ids = new Set((await listRecords()).map(({ id }) => id));
  for (const folder of [THUMBNAILS, ORIGINALS]) {
    for (const id of await files.list(folder)) {
      if (!ids.has(id)) await files.remove(`${folder}/${id}`);
    }
  }
}

/** Winners and the user's own picks, newest first, and then the losers. */
function copiesByWorth(newestFirst: Comparison[]): string[] {
  const chosenIds = new Set(newestFirst.flatMap((one) => [one.winnerPhotoId, one.myPickPhotoId]));
  const copies = newestFirst.flatMap(({ photos }) => photos).filter(({ assetId }) => assetId === null);
  const chosen = copies.filter(({ id }) => chosenIds.has(id));
  const losers = copies.filter(({ id }) => !chosenIds.has(id));
  // The latest set stays whole even among old winners: the user is looking at it.
  const latest = copies.filter(({ comparisonId }) => comparisonId === newestFirst[0].id);
  return [...new Set([...latest, ...chosen, ...losers])].map(({ assetUri }) => assetUri);
}

/** Deletes copies of originals, the least wanted first, until they fit the cap. */
export async function capOriginals(files: Files): Promise<void> {
  const keys = await listRecords();
  const withCopies = new Set(await files.list(ORIGINALS));
  const records = await Promise.all(
    keys
      .filter(({ id }) => withCopies.has(id))
      .map((key) => readRecord(key).catch(logFailure('Reading a comparison'))),
  );
  let bytes = 0;
  for (const path of copiesByWorth(records.filter((record) => record !== undefined))) {
    const file = await files.locate(path);
    if (!file) continue;
    bytes += file.bytes;
    if (bytes > ORIGINALS_CAP_BYTES) await files.remove(path);
  }
  // An empty folder would have its record read again each time.
  for (const id of withCopies) {
    if ((await files.list(`${ORIGINALS}/${id}`)).length === 0) await files.remove(`${ORIGINALS}/${id}`);
  }
}
