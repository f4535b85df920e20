import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import { FaceImage } from '@/components/faces/FaceImage';
import { Card, Icon, Tappable, Text } from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';
import { useFaceCrops } from '@/hooks/useFaceCrops';
import { firstFaces } from '@/services/evidence/faceGrid';
import { radius, size, space, themedStyles } from '@/theme';
import type { Comparison } from '@/types';

const FACES_SHOWN = 3;

/** The way into Faces side by side, for a comparison that has faces. */
export function FacesInvitation({ comparison: { id, photos } }: { comparison: Comparison }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTextLarge } = useAppSize();
  const shown = useMemo(() => firstFaces(photos, isTextLarge ? 1 : FACES_SHOWN), [photos, isTextLarge]);
  const crops = useFaceCrops(shown, PixelRatio.getPixelSizeForLayoutSize(size.touch));
  if (shown.length === 0) return null;

  return (
    <Tappable aria-label={t('faces.title')} onPress={() => router.navigate(`/faces/${id}`)}>
      <Card style={styles.card}>
        <View style={styles.faces}>
          {shown.flatMap((photo) =>
            photo.subjects.map((subject) => (
              <View key={`${photo.id} ${subject.person}`} style={styles.rim}>
                <FaceImage photo={photo} subject={subject} crops={crops} style={styles.face} />
              </View>
            )),
          )}
        </View>
        <View style={styles.words}>
          <Text weight="semibold">{t('faces.title')}</Text>
          <Text variant="small" tone="textSecondary">
            {t('faces.invitation')}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="textSecondary" />
      </Card>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  faces: { flexDirection: 'row', paddingStart: space.lg },
  rim: { marginStart: -space.lg, padding: 2, borderRadius: radius.pill, backgroundColor: colors.card },
  face: { width: 40, height: 40, borderRadius: radius.pill },
  words: { flex: 1 },
}));
