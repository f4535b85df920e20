import { useTranslation } from 'react-i18next';

import type { ComparedPhoto } from '@/types';

/** The accessibility label of a photo: its rank, verdict, score and reason, and whether the user picked it. */
export function usePhotoSummary({ rank, verdict, score, reason }: ComparedPhoto, isMyPick = false): string {
  const { t } = useTranslation();
  const summary = t('results.summary', { rank, verdict: t(`verdict.${verdict}`), score, reason });
  return isMyPick ? `${summary} ${t('results.myPick')}` : summary;
}
