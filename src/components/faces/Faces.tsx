import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { Button, EmptyState, goBack, Header, Note, Pill, Screen } from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';
import { useFaceCrops } from '@/hooks/useFaceCrops';
import { FACE_BADGES, getBadges, listPeople } from '@/services/evidence/faceGrid';
import { space } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { computeCellSide } from './cellSize';
import { FaceGrid } from './FaceGrid';
import { useBadgeStyles } from './useBadgeStyles';

export function Faces({ photos }: { photos: ComparedPhoto[] }) {
  const { t } = useTranslation();
  const badgeStyles = useBadgeStyles();
  const { width, isTextLarge } = useAppSize();
  const people = listPeople(photos);
  const side = computeCellSide(width, photos.length, people.length);
  const crops = useFaceCrops(photos, PixelRatio.getPixelSizeForLayoutSize(side));
  const header = <Header title={t('faces.title')} />;

  if (people.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon="people-outline" title={t('faces.emptyTitle')} message={t('faces.empty')}>
          <Button label={t('common.back')} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const usedBadges = new Set(photos.flatMap((photo) => people.flatMap((person) => getBadges(photo, person))));
  const hasThumbnailFallback = Object.values(crops).includes(null);
  const footer = (
    <>
      <View aria-hidden style={styles.legend}>
        {FACE_BADGES.filter((badge) => usedBadges.has(badge)).map((badge) => (
          <Pill key={badge} small {...badgeStyles[badge]} label={t(`faces.badges.${badge}`)} />
        ))}
      </View>
      {hasThumbnailFallback && <Note icon="alert-circle-outline" text={t('faces.fromThumbnails')} centered />}
      {!hasThumbnailFallback && !isTextLarge && <Note icon="scan-outline" text={t('faces.hint')} centered />}
    </>
  );

  return (
    <Screen layout="fixed" header={header} footer={footer}>
      <FaceGrid photos={photos} people={people} crops={crops} side={side} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
