import { useTranslation } from 'react-i18next';

import type { ComparedPhoto } from '@/types';

/** What a screen reader says of a photo: its rank, verdict, score and reason. */
export function usePhotoSummary({ rank, verdict, score, reason }: ComparedPhoto): string {
  const { t } = useTranslation();
  return t('results.summary', { rank, verdict: t(`verdict.${verdict}`), score, reason });
}
