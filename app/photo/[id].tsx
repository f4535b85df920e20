import { useLocalSearchParams } from 'expo-router';

import { PhotoDetail } from '@/components/photo/PhotoDetail';
import { ComparisonGone, WithComparison } from '@/components/results/WithComparison';
import { comparisonIdOf } from '@/services/comparison/assemble';

export default function PhotoRoute() {
  const { id, person } = useLocalSearchParams<{ id: string; person?: string }>();
  return (
    <WithComparison id={comparisonIdOf(id)}>
      {(comparison) => {
        const photo = comparison.photos.find((candidate) => candidate.id === id);
        return photo ? (
          <PhotoDetail comparison={comparison} photo={photo} person={person ? Number(person) : undefined} />
        ) : (
          <ComparisonGone />
        );
      }}
    </WithComparison>
  );
}
