import { Stack, useLocalSearchParams } from 'expo-router';

import { PhotoDetail } from '@/components/photo/PhotoDetail';
import { ComparisonGone, WithComparison } from '@/components/results/WithComparison';
import { comparisonIdOf } from '@/services/comparison/assemble';

/** From iOS 26 a swipe anywhere goes back, which would take the swipe to the previous rank. */
const BACK_FROM_EDGE_ONLY = { fullScreenGestureEnabled: false };

export default function PhotoRoute() {
  const { id, person } = useLocalSearchParams<{ id: string; person?: string }>();
  return (
    <>
      <Stack.Screen options={BACK_FROM_EDGE_ONLY} />
      <WithComparison id={comparisonIdOf(id)}>
        {(comparison) => {
          const photo = comparison.photos.find((one) => one.id === id);
          return photo ? (
            <PhotoDetail comparison={comparison} photo={photo} person={Number(person)} />
          ) : (
            <ComparisonGone />
          );
        }}
      </WithComparison>
    </>
  );
}
