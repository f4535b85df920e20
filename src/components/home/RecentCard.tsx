import { StyleSheet, View } from 'react-native';

import { useSummary } from '@/components/history/useSummary';
import { Pill, Tappable, Text, Thumbnail } from '@/components/ui';
import { useComparison } from '@/hooks/useComparison';
import { useLocale } from '@/i18n';
import { radius, space } from '@/theme';
import type { Comparison } from '@/types';

export function RecentCard({ id, width }: { id: string; width: number }) {
  const { comparison } = useComparison(id);
  return (
    <View style={{ width }}>
      {comparison ? <Summary comparison={comparison} /> : <Thumbnail uri={undefined} style={styles.photo} />}
    </View>
  );
}

function Summary({ comparison }: { comparison: Comparison }) {
  const { format } = useLocale();
  const { cover, isMyPick, thumbnailUri, purpose, spoken, open } = useSummary(comparison);

  return (
    <Tappable testID="recent-card" aria-label={spoken} onPress={open}>
      <Thumbnail uri={thumbnailUri} style={styles.photo}>
        <Pill
          small
          variant="badge"
          icon="copy-outline"
          label={format.number(comparison.photoCount)}
          style={styles.count}
        />
        <Pill
          small
          variant="onPhoto"
          icon={isMyPick ? 'heart' : 'trophy'}
          label={format.number(cover.score)}
        />
      </Thumbnail>
      <Text variant="caption" weight="semibold" centered>
        {purpose}
      </Text>
      <Text variant="caption" weight="regular" tone="textSecondary" centered>
        {format.date(comparison.createdAt)}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  photo: {
    aspectRatio: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: space.xs,
    padding: space.sm,
    borderRadius: radius.sheet,
  },
  count: { alignSelf: 'flex-end' },
});
