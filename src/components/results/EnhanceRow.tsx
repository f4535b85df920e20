import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow } from '@/components/ui';
import { useIsPremium } from '@/hooks/usePremium';
import type { ComparedPhoto } from '@/types';

import { useOriginalNote } from './useOriginalNote';

/** Opens Enhance, or shows its lock and opens Premium. Without the original it is off, as Share is. */
export function EnhanceRow({ photo }: { photo: ComparedPhoto }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isGone = useOriginalNote(photo) !== undefined;
  const row = { icon: 'color-wand-outline', label: t('results.enhance'), disabled: isGone } as const;

  return isPremium ? (
    <ListRow {...row} onPress={() => router.navigate(`/enhance/${photo.id}`)} />
  ) : (
    <ListRow
      {...row}
      value={t('common.premium')}
      accessory={<Icon name="lock-closed" size={18} tone="accentText" />}
      onPress={() => router.navigate('/premium')}
    />
  );
}
