import { useLocalSearchParams } from 'expo-router';

import { Results } from '@/components/results/Results';
import { WithComparison } from '@/components/results/WithComparison';

export default function ResultsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithComparison id={id}>
      {(comparison, isSaved) => <Results comparison={comparison} isSaved={isSaved} />}
    </WithComparison>
  );
}
