import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Comparison } from '@/types';

import { decodeRecord, encodeRecord } from './format';

/**
 * A record's key holds its id and its place in the order of saving. So the keys alone list the history,
 * there is no index to fall out of step, and a wrong clock cannot make a new record the oldest.
 */
export interface RecordKey {
  sequence: number;
  id: string;
}

const KEY_PATTERN = /^winnow\/comparison\/(\d+)\/(.+)$/;
const keyText = ({ sequence, id }: RecordKey) => `winnow/comparison/${sequence}/${id}`;

/** Newest first. */
export async function listRecords(): Promise<RecordKey[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .map((key) => KEY_PATTERN.exec(key))
    .filter((match) => match !== null)
    .map(([, sequence, id]) => ({ sequence: Number(sequence), id }))
    .sort((a, b) => b.sequence - a.sequence);
}

export async function readRecord(key: RecordKey): Promise<Comparison> {
  const text = await AsyncStorage.getItem(keyText(key));
  if (text === null) throw new Error('The record is gone.');
  return decodeRecord(text);
}

export const writeRecord = (key: RecordKey, comparison: Comparison): Promise<void> =>
  AsyncStorage.setItem(keyText(key), encodeRecord(comparison));

export const removeRecords = (keys: RecordKey[]): Promise<void> =>
  AsyncStorage.multiRemove(keys.map(keyText));
