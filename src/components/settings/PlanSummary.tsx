import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GlowCard } from '@/components/art/GlowCard';
import { Icon, InfoItem, Tappable } from '@/components/ui';
import { useIsPremium } from '@/hooks/usePremium';
import { radius } from '@/theme';

export function PlanSummary() {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <Tappable onPress={() => router.navigate('/premium')}>
      <GlowCard style={styles.card}>
        <View style={styles.words}>
          <InfoItem
            strong
            icon="sparkles"
            title={t(isPremium ? 'premium.active' : 'settings.freePlan')}
            text={t(isPremium ? 'premium.thanks' : 'settings.upgrade')}
          />
        </View>
        <Icon name="chevron-forward" size={18} tone="textSecondary" />
      </GlowCard>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.list },
  words: { flex: 1 },
});
