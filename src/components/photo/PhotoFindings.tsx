import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EnhanceRow } from '@/components/results/EnhanceRow';
import { PhotoOrigin } from '@/components/results/PhotoOrigin';
import { ShareActions } from '@/components/results/ShareActions';
import { ListGroup, Note, Text, VerdictChip } from '@/components/ui';
import { useLocale } from '@/i18n';
import { space } from '@/theme';

import { MyPickToggle } from './MyPickToggle';
import { PhotoTags } from './PhotoTags';
import { SubScores } from './SubScores';
import type { Viewer } from './useViewer';

/** The scrolling part of Photo Detail: one photo's scores, feedback and actions. */
export function PhotoFindings({ viewer, isMyPick }: { viewer: Viewer; isMyPick: boolean }) {
  const { t } = useTranslation();
  const { format } = useLocale();
  const { photos, photo, baseline } = viewer;

  return (
    <>
      <View style={styles.section}>
        <View style={styles.headline}>
          <View style={styles.score}>
            <Text variant="display" accessibilityLabel={t('photo.score', { score: photo.score })}>
              {format.number(photo.score)}
            </Text>
            <VerdictChip verdict={photo.verdict} />
          </View>
          <MyPickToggle photo={photo} isMyPick={isMyPick} />
        </View>
        <Text weight="medium">{photo.reason}</Text>
        <PhotoTags viewer={viewer} />
        {photo.notes.map((note) => (
          <Note key={note} icon="information-circle-outline" text={note} />
        ))}
      </View>
      <SubScores photo={photo} baseline={baseline} />
      <Note icon="hand-left-outline" text={t('photo.gestures', { rank: baseline.rank })} />
      <ShareActions photo={photo} label={t('results.sharePhoto')} />
      <ListGroup>
        <EnhanceRow photo={photo} />
      </ListGroup>
      <PhotoOrigin photo={photo} total={photos.length} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingBottom: space.xs,
  },
  score: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: space.sm },
});
