import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useThumbnail } from '@/hooks/usePhotoSource';
import { useLocale } from '@/i18n';
import type { Comparison } from '@/types';

/** What Home and History show of a comparison. Its cover is the user's own pick, or else the winner. */
export function useSummary({ id, photos, myPickPhotoId, photoCount, purpose, createdAt }: Comparison) {
  const { t } = useTranslation();
  const { format } = useLocale();
  const myPick = photos.find((photo) => photo.id === myPickPhotoId);
  const cover = myPick ?? photos[0];
  const words = { purpose: t(`purposes.${purpose}`), date: format.dateTime(createdAt) };

  return {
    ...words,
    cover,
    isMyPick: myPick !== undefined,
    thumbnailUri: useThumbnail(cover),
    spoken: t(myPick ? 'history.summaryWithPick' : 'history.summary', {
      ...words,
      count: photoCount,
      score: cover.score,
    }),
    open: () => router.navigate(`/results/${id}`),
  };
}
