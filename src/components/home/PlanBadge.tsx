import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Pill, Tappable } from '@/components/ui';
import { useIsPremium } from '@/hooks/usePremium';
import { useQuota } from '@/hooks/useQuota';

/** Today's free comparisons, or the Premium badge. */
export function PlanBadge() {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { left, total } = useQuota();
  const quota = { count: left, total };

  return (
    <Tappable
      aria-label={isPremium ? t('premium.active') : t('home.quotaSpoken', quota)}
      onPress={() => router.navigate('/premium')}
      style={styles.badge}
    >
      {isPremium ? (
        <Pill variant="accent" icon="sparkles" label={t('common.premium')} />
      ) : (
        <Pill variant={left === 0 ? 'soft' : 'neutral'} icon="flash" label={t('home.quota', quota)} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '100%', justifyContent: 'center' } });
