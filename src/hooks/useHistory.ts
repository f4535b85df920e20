import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/services/context';
import { pruneHistory, removeComparison, useHistoryStore } from '@/store/historyStore';
import { changeSettings } from '@/store/settingsStore';

/** The ids of the stored comparisons, newest first. Each action rejects if it could not be saved. */
export function useHistory() {
  const { files } = useServices();
  const ids = useHistoryStore(
    useShallow(({ keys, records }) => keys.map(({ id }) => id).filter((id) => records[id] !== null)),
  );
  return {
    ids,
    remove: useCallback((id: string) => removeComparison(files, id), [files]),
    clear: () => pruneHistory(files, 0),
    async setLimit(historyLimit: number) {
      await changeSettings({ historyLimit });
      await pruneHistory(files, historyLimit);
    },
  };
}
