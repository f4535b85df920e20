import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, confirm, IconButton, Pill, Tappable, Text, Thumbnail, VerdictChip } from '@/components/ui';
import { useComparison } from '@/hooks/useComparison';
import { space } from '@/theme';
import type { Comparison } from '@/types';

import { SwipeToDelete } from './SwipeToDelete';
import { useSummary } from './useSummary';

interface Deletable {
  onDelete: (id: string) => Promise<void>;
}

/** Memoized, because the list renders again for each batch of rows that it mounts. */
export const HistoryRow = memo(function HistoryRow({ id, onDelete }: Deletable & { id: string }) {
  const { comparison } = useComparison(id);
  if (comparison) return <Summary comparison={comparison} onDelete={onDelete} />;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Thumbnail uri={undefined} style={styles.photo} />
      </View>
    </Card>
  );
});

function Summary({ comparison, onDelete }: Deletable & { comparison: Comparison }) {
  const { t } = useTranslation();
  const { cover, isMyPick, thumbnailUri, purpose, date, spoken, open } = useSummary(comparison);

  async function askToDelete() {
    const isSure = await confirm({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('history.delete'),
      destructive: true,
    });
    if (isSure) await onDelete(comparison.id);
  }

  return (
    <SwipeToDelete onDelete={() => onDelete(comparison.id)}>
      <Card testID="history-row" style={styles.card}>
        <Tappable aria-label={spoken} onPress={open} style={styles.summary}>
          <Thumbnail uri={thumbnailUri} style={styles.photo} />
          <View style={styles.words}>
            <Text weight="semibold">{purpose}</Text>
            <Text variant="small" tone="textSecondary">
              {date}
            </Text>
            <View style={styles.pills}>
              {isMyPick ? (
                <Pill small variant="soft" icon="heart" label={t('results.myPick')} />
              ) : (
                <VerdictChip small verdict={cover.verdict} />
              )}
              <Pill small label={t('common.photos', { count: comparison.photoCount })} />
            </View>
          </View>
        </Tappable>
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('history.deleteOne', { date })}
          onPress={askToDelete}
        />
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingEnd: 0,
  },
  photo: { width: 80, height: 80 },
  words: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.xs },
});
