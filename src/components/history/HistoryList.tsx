import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useTabBarClearance } from '@/components/tabs/TabBar';
import { Button, EmptyState } from '@/components/ui';
import { useHistoryActions } from '@/hooks/useHistoryActions';
import { size, space } from '@/theme';

import { HistoryRow } from './HistoryRow';

/** Rows are read from storage as they mount, so few go in the first frame and few stand off screen. */
const FIRST_ROWS = 3;
const SCREENS_MOUNTED = 3;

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
          <HistoryRow id={id} onDelete={() => remove(id)} />
        </View>
      )}
      initialNumToRender={FIRST_ROWS}
      windowSize={SCREENS_MOUNTED}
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
