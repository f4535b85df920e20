import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconButton, Tappable, Text } from '@/components/ui';
import { computeCoverRegion } from '@/services/evidence/regions';
import { radius, space } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { openPhoto } from './links';
import { PhotoRegion } from './PhotoRegion';
import { usePhotoShare } from './usePhotoShare';

/** The user's own pick, where it is not the winner. It stands above the ranking, which stays as it was. */
export function MyPickCard({ photo }: { photo: ComparedPhoto }) {
  const { t } = useTranslation();
  const { unavailableReason, shareOriginal } = usePhotoShare(photo);

  return (
    <Card style={styles.card}>
      <Tappable onPress={() => openPhoto(photo)} style={styles.link}>
        <PhotoRegion photo={photo} region={computeCoverRegion(photo, 1)} style={styles.thumbnail} />
        <View style={styles.words}>
          <View style={styles.title}>
            <Icon name="heart" size={16} tone="accentText" />
            <Text weight="semibold" style={styles.words}>
              {t('results.myPick')}
            </Text>
          </View>
          <Text variant="small" tone="textSecondary">
            {unavailableReason ?? t('results.myPickRank', { rank: photo.rank })}
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon="share-outline"
        label={t('results.shareMyPick')}
        disabled={unavailableReason !== undefined}
        onPress={shareOriginal}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { width: 56, height: 56, borderRadius: radius.tile },
  words: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
