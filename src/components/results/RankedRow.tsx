import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Pill, Tappable, Text, VerdictChip } from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';
import { useLocale } from '@/i18n';
import { computeCoverRegion } from '@/services/evidence/regions';
import { radius, space } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { openPhoto } from './links';
import { PhotoRegion } from './PhotoRegion';
import { usePhotoSummary } from './usePhotoSummary';

/** A list row for a photo ranked below the winner, with its reason. */
export function RankedRow({ photo, isMyPick }: { photo: ComparedPhoto; isMyPick: boolean }) {
  const { t } = useTranslation();
  const { format } = useLocale();
  const { isTextLarge } = useAppSize();
  const summary = usePhotoSummary(photo, isMyPick);
  const reason = (
    <Text variant="small" tone="textSecondary">
      {photo.reason}
    </Text>
  );

  return (
    <Tappable aria-label={summary} onPress={() => openPhoto(photo)} style={styles.item}>
      <View style={styles.row}>
        <View>
          <PhotoRegion photo={photo} region={computeCoverRegion(photo, 1)} style={styles.thumbnail} />
          <Pill small variant="badge" label={t('results.rank', { rank: photo.rank })} style={styles.rank} />
        </View>
        <View style={styles.details}>
          <View style={styles.rating}>
            <Text variant="subheading">{format.number(photo.score)}</Text>
            <VerdictChip small verdict={photo.verdict} />
            {isMyPick && <Icon name="heart" size={18} tone="accentText" />}
          </View>
          {!isTextLarge && reason}
        </View>
        <Icon name="chevron-forward" size={18} tone="textSecondary" />
      </View>
      {isTextLarge && reason}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.sm, padding: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { width: 80, height: 80, borderRadius: radius.tile },
  rank: { position: 'absolute', bottom: space.xs, start: space.xs },
  details: { flex: 1, gap: space.xs },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
