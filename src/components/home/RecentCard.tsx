import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSummary } from '@/components/history/useSummary';
import { Pill, Tappable, Text, Thumbnail } from '@/components/ui';
import { useComparison } from '@/hooks/useComparison';
import { useLocale } from '@/i18n';
import { radius, space } from '@/theme';
import type { Comparison } from '@/types';

/** Points. From this height on, Home has room for upright photos. */
const TALL_SCREEN = 800;

const usePhotoStyle = () => [styles.photo, useWindowDimensions().height >= TALL_SCREEN && styles.upright];

export function RecentCard({ id, width }: { id: string; width: number }) {
  const { comparison } = useComparison(id);
  const photoStyle = usePhotoStyle();
  return (
    <View style={{ width }}>
      {comparison ? <Summary comparison={comparison} /> : <Thumbnail uri={undefined} style={photoStyle} />}
    </View>
  );
}

function Summary({ comparison }: { comparison: Comparison }) {
  const { format } = useLocale();
  const photoStyle = usePhotoStyle();
  const { cover, isMyPick, thumbnailUri, purpose, spoken, open } = useSummary(comparison);

  return (
    <Tappable testID="recent-card" aria-label={spoken} onPress={open}>
      <Thumbnail uri={thumbnailUri} style={photoStyle}>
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
  upright: { aspectRatio: 3 / 4 },
  count: { alignSelf: 'flex-end' },
});
