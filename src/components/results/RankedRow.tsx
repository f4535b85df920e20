import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Pill, Tappable, Text, VerdictChip } from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';
import { useLocale } from '@/i18n';
import { coverRegion } from '@/services/evidence/places';
import { radius, space } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { openPhoto } from './links';
import { PhotoRegion } from './PhotoRegion';
import { usePhotoSummary } from './usePhotoSummary';

/** A photo that lost, and why. */
export function RankedRow({ photo, isMyPick }: { photo: ComparedPhoto; isMyPick: boolean }) {
  const { t } = useTranslation();
  const { format } = useLocale();
  const { isTextLarge } = useAppSize();
  const reason = (
    <Text variant="small" tone="textSecondary">
      {photo.reason}
    </Text>
  );

  return (
    <Tappable aria-label={usePhotoSummary(photo)} onPress={() => openPhoto(photo)} style={styles.item}>
      <View style={styles.row}>
        <View>
          <PhotoRegion photo={photo} region={coverRegion(photo, 1)} style={styles.thumbnail} />
          <Pill small variant="badge" label={t('results.rank', { rank: photo.rank })} style={styles.rank} />
        </View>
        <View style={styles.words}>
          <View style={styles.marks}>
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
  words: { flex: 1, gap: space.xs },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
