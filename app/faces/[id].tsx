import { useLocalSearchParams } from 'expo-router';

import { Faces } from '@/components/faces/Faces';
import { WithComparison } from '@/components/results/WithComparison';

export default function FacesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithComparison id={id}>{({ photos }) => <Faces photos={photos} />}</WithComparison>;
}
