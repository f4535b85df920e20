import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { isCloseCall, retakeTopic } from '@/services/evidence/honestCalls';
import type { ComparedPhoto } from '@/types';

/** Says so when the win is too narrow to mean anything, and when even the winner is not good enough. */
export function HonestCalls({ photos }: { photos: ComparedPhoto[] }) {
  const { t } = useTranslation();
  const topic = retakeTopic(photos);
  return (
    <>
      {topic && (
        <Notice icon="camera-outline" title={t('results.retakeTitle')} message={t(`tips.${topic}`)} />
      )}
      {isCloseCall(photos) && (
        <Notice icon="swap-horizontal" title={t('results.closeCallTitle')} message={t('results.closeCall')} />
      )}
    </>
  );
}
