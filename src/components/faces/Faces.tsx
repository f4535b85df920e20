import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { Button, EmptyState, goBack, Header, Note, Pill, Screen } from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';
import { useFaceCrops } from '@/hooks/useFaceCrops';
import { badgesOf, FACE_BADGES, peopleIn } from '@/services/evidence/faceGrid';
import { space } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { FaceGrid, faceSide } from './FaceGrid';
import { useBadgeLooks } from './useBadgeLooks';

export function Faces({ photos }: { photos: ComparedPhoto[] }) {
  const { t } = useTranslation();
  const looks = useBadgeLooks();
  const people = peopleIn(photos);
  const side = faceSide(useAppSize().width, photos.length, people.length);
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

  const inUse = new Set(photos.flatMap((photo) => people.flatMap((person) => badgesOf(photo, person))));
  const footer = (
    <>
      <View aria-hidden style={styles.legend}>
        {FACE_BADGES.filter((badge) => inUse.has(badge)).map((badge) => (
          <Pill key={badge} small {...looks[badge]} label={t(`faces.badges.${badge}`)} />
        ))}
      </View>
      {Object.values(crops).includes(null) ? (
        <Note icon="alert-circle-outline" text={t('faces.fromThumbnails')} centered />
      ) : (
        <Note icon="scan-outline" text={t('faces.hint')} centered />
      )}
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
