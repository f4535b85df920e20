import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useTabBarClearance } from '@/components/tabs/TabBar';
import { Button, EmptyState } from '@/components/ui';
import { useHistoryActions } from '@/hooks/useHistoryActions';
import { size, space } from '@/theme';

import { HistoryRow } from './HistoryRow';

/** Each row reads from storage as it mounts, so small batches let the first thumbnails load sooner. */
const ROWS_PER_BATCH = 3;
/** The height of the mounted window, in viewports. */
const WINDOW_SIZE = 3;

export function HistoryList() {
  const { t } = useTranslation();
  const { ids, remove } = useHistoryActions();
  const paddingBottom = useTabBarClearance();

  return (
    <FlatList
      data={ids}
      keyExtractor={(id) => id}
      renderItem={({ item: id }) => (
        <View style={styles.row}>
          <HistoryRow id={id} onDelete={remove} />
        </View>
      )}
      initialNumToRender={ROWS_PER_BATCH}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListEmptyComponent={
        <EmptyState icon="time-outline" title={t('history.emptyTitle')} message={t('history.empty')}>
          <Button
            icon="images-outline"
            label={t('home.compare')}
            onPress={() => router.navigate('/picker')}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: size.pageMargin },
  row: { paddingTop: space.sm },
});
