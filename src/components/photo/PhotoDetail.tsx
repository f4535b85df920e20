import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ShareIconButton } from '@/components/results/ShareIconButton';
import { usePhotoSummary } from '@/components/results/usePhotoSummary';
import { Header, Screen, useAnnouncement } from '@/components/ui';
import { size, space } from '@/theme';
import type { ComparedPhoto, Comparison } from '@/types';

import { FlipTable } from './FlipTable';
import { PhotoFindings } from './PhotoFindings';
import { PhotoStage } from './PhotoStage';
import { StageControls } from './StageControls';
import { useViewer } from './useViewer';

interface PhotoDetailProps {
  comparison: Comparison;
  photo: ComparedPhoto;
  /** The photo opens zoomed to this person, if they are in it. */
  person?: number;
}

export function PhotoDetail({ comparison, photo, person }: PhotoDetailProps) {
  const { t } = useTranslation();
  const viewer = useViewer(comparison.photos, photo, person);
  const { visiblePhoto } = viewer;
  useAnnouncement(usePhotoSummary(visiblePhoto));

  const header = (
    <Header
      title={t('photo.title', { rank: visiblePhoto.rank, total: comparison.photoCount })}
      action={<ShareIconButton photo={visiblePhoto} label={t('photo.share', { rank: visiblePhoto.rank })} />}
    />
  );

  return (
    <Screen layout="fixed" header={header} footer={<StageControls viewer={viewer} />}>
      <PhotoStage viewer={viewer} />
      {!viewer.isExpanded && (
        <View style={styles.details}>
          <ScrollView style={viewer.isFlipped && styles.hidden} contentContainerStyle={styles.content}>
            <PhotoFindings viewer={viewer} isMyPick={comparison.myPickPhotoId === photo.id} />
          </ScrollView>
          {viewer.isFlipped && (
            <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
              <FlipTable photo={photo} baseline={viewer.baseline} />
            </ScrollView>
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
  hidden: { display: 'none' },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: size.pageMargin,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
