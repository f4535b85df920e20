import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, StateArt, Text } from '@/components/ui';
import { useColumns } from '@/hooks/useColumns';
import { useHistory } from '@/hooks/useHistory';
import { radius, space } from '@/theme';

import { RecentCard } from './RecentCard';

const RECENT_COUNT = 3;

export function RecentComparisons() {
  const { t } = useTranslation();
  const { ids } = useHistory();
  const { onLayout, cellWidth } = useColumns({ maxColumns: RECENT_COUNT, gap: space.sm, hasText: true });

  if (ids.length === 0) {
    return (
      <Card style={styles.empty}>
        <StateArt icon="time-outline" small />
        <View style={styles.emptyText}>
          <Text role="heading" weight="semibold">
            {t('history.emptyTitle')}
          </Text>
          <Text variant="small" tone="textSecondary">
            {t('home.empty')}
          </Text>
        </View>
      </Card>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="subheading">
          {t('home.recent')}
        </Text>
        <Button
          compact
          variant="plain"
          label={t('home.seeAll')}
          onPress={() => router.navigate('/history')}
        />
      </View>
      <View onLayout={onLayout} style={styles.cards}>
        {cellWidth > 0 &&
          ids.slice(0, RECENT_COUNT).map((id) => <RecentCard key={id} id={id} width={cellWidth} />)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexDirection: 'row', alignItems: 'center', gap: space.lg, borderRadius: radius.photo },
  emptyText: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -space.sm,
  },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
