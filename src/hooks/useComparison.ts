import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { loadComparison, useHistoryStore } from '@/store/historyStore';
import type { Comparison } from '@/types';

type ComparisonLookup =
  | { status: 'loading' | 'missing'; comparison?: undefined }
  | { status: 'ready'; comparison: Comparison; isSaved: boolean };

/** Reads a comparison from the history. A deleted or damaged one is `missing`. */
export function useComparison(id: string): ComparisonLookup {
  useEffect(() => {
    void loadComparison(id);
  }, [id]);

  return useHistoryStore(
    useShallow(({ keys, records, unsaved }): ComparisonLookup => {
      if (unsaved?.comparison.id === id)
        return { status: 'ready', comparison: unsaved.comparison, isSaved: false };
      const comparison = keys.some((key) => key.id === id) ? records[id] : null;
      if (comparison) return { status: 'ready', comparison, isSaved: true };
      return { status: comparison === null ? 'missing' : 'loading' };
    }),
  );
}
