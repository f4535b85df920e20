import type { ContentType } from '@winnow/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EnhanceRow } from '@/components/results/EnhanceRow';
import { PhotoOrigin } from '@/components/results/PhotoOrigin';
import { ShareActions } from '@/components/results/ShareActions';
import { ListGroup, Note, Text, VerdictChip, type IconName } from '@/components/ui';
import { useLocale } from '@/i18n';
import { space } from '@/theme';

import { FlawTags } from './FlawTags';
import { MyPickToggle } from './MyPickToggle';
import { SubScores } from './SubScores';
import type { Viewer } from './useViewer';

const CONTENT_ICONS: Record<ContentType, IconName> = {
  single: 'person-outline',
  group: 'people-outline',
  landscape: 'image-outline',
  pet: 'paw-outline',
  object: 'cube-outline',
};

/** All that Winnow found in one photo, and what the user can do with it. */
export function PhotoFindings({ viewer, isMyPick }: { viewer: Viewer; isMyPick: boolean }) {
  const { t } = useTranslation();
  const { format } = useLocale();
  const { photos, photo, rival } = viewer;

  return (
    <>
      <View style={styles.lines}>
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
        <FlawTags viewer={viewer} />
        {photo.notes.map((note) => (
          <Note key={note} icon="information-circle-outline" text={note} />
        ))}
      </View>
      <SubScores photo={photo} rival={rival} />
      <ShareActions photo={photo} label={t('results.sharePhoto')} />
      <ListGroup>
        <EnhanceRow photo={photo} />
      </ListGroup>
      <View style={styles.lines}>
        <Note icon={CONTENT_ICONS[photo.contentType]} text={t(`contentTypes.${photo.contentType}`)} />
        <PhotoOrigin photo={photo} total={photos.length} />
        <Note icon="hand-left-outline" text={t('photo.gestures', { rank: rival.rank })} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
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
