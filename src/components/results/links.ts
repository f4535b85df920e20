import { router } from 'expo-router';

import type { ComparedPhoto } from '@/types';

/** Opens Photo Detail, zoomed to the face of `person` if one is named. */
export const openPhoto = ({ id }: ComparedPhoto, person?: number): void =>
  router.navigate({ pathname: '/photo/[id]', params: { id, person } });
