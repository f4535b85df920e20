import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Closes the steps of a comparison, so that Back never returns to one. Lands on its result, or on Home. */
export function LeaveFlow({ comparisonId }: { comparisonId?: string }) {
  useFocusEffect(
    useCallback(() => {
      router.dismissTo('/');
      if (comparisonId !== undefined) router.push(`/results/${comparisonId}`);
    }, [comparisonId]),
  );
  return null;
}
