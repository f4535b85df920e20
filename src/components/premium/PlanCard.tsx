import { MAX_PHOTOS } from '@winnow/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GlowCard } from '@/components/art/GlowCard';
import { WinnerArt } from '@/components/art/WinnerArt';
import { Icon, Text } from '@/components/ui';
import { space } from '@/theme';

const BENEFITS = [
  { name: 'unlimited', icon: 'infinite' },
  { name: 'photos', icon: 'albums-outline' },
  { name: 'enhance', icon: 'color-wand-outline' },
  { name: 'noAds', icon: 'eye-off-outline' },
] as const;

export function PlanCard({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation();
  return (
    <GlowCard style={styles.card}>
      <WinnerArt abundant style={styles.art} />
      <Text role="heading" variant="title" centered>
        {t(isActive ? 'premium.active' : 'premium.name')}
      </Text>
      <View style={styles.benefits}>
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} style={styles.benefit}>
            <Icon name={isActive ? 'checkmark-circle' : icon} tone={isActive ? 'success' : 'accentText'} />
            <Text weight="medium" style={styles.label}>
              {t(`premium.benefits.${name}`, { count: MAX_PHOTOS })}
            </Text>
          </View>
        ))}
      </View>
    </GlowCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.xl },
  art: { flexGrow: 1, minHeight: 96, maxHeight: 200 },
  benefits: { maxWidth: '100%', alignSelf: 'center', gap: space.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flexShrink: 1 },
});
