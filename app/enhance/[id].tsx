import { Stack, useLocalSearchParams } from 'expo-router';

import { EnhanceGate } from '@/components/enhance/EnhanceGate';
import { ComparisonGone, WithComparison } from '@/components/results/WithComparison';
import { comparisonIdOf } from '@/services/comparison/assemble';

/** On iOS a drag of the slider would otherwise count as a swipe back, and discard the result. */
const NO_SWIPE_BACK = { gestureEnabled: false };

export default function EnhanceRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={NO_SWIPE_BACK} />
      <WithComparison id={comparisonIdOf(id)}>
        {({ photos }) => {
          const photo = photos.find((one) => one.id === id);
          return photo ? <EnhanceGate key={id} photo={photo} /> : <ComparisonGone />;
        }}
      </WithComparison>
    </>
  );
}
