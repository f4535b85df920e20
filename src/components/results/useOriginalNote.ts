import { useTranslation } from 'react-i18next';

import { useOriginal } from '@/hooks/usePhotoSource';
import type { ComparedPhoto } from '@/types';

/** Says why the original cannot be used. Undefined while it can. */
export function useOriginalNote(photo: ComparedPhoto): string | undefined {
  const { t } = useTranslation();
  const { state } = useOriginal(photo);
  if (state === 'missing') return t('results.originalMissing');
  return state === 'unknown' ? t('results.originalUnreachable') : undefined;
}
