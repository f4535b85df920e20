import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { logFailure } from '@/utils/logFailure';

const FORMAT = 1;

/**
 * A store that is saved under `winnow/<name>` and read at launch. Each field of the schema has a `catch`,
 * which is its default, so that a damaged field costs only itself.
 */
export function createPersistedStore<State extends object>(name: string, schema: z.ZodType<State>) {
  return create<State>()(
    persist(() => schema.parse({}), {
      name: `winnow/${name}`,
      version: FORMAT,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (stored, current) => schema.safeParse(stored).data ?? current,
      onRehydrateStorage: () => (_state, error) => {
        if (error) logFailure(`Reading the stored ${name}`)(error);
      },
    }),
  );
}
