import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Pill, Tappable, Text, VerdictChip } from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';
import { useOriginal } from '@/hooks/usePhotoSource';
import { useLocale } from '@/i18n';
import { coverRegion } from '@/services/evidence/places';
import { radius, size, space, themedStyles } from '@/theme';
import type { ComparedPhoto, Comparison } from '@/types';

import { EnhanceRow } from './EnhanceRow';
import { openPhoto } from './links';
import { PhotoOrigin } from './PhotoOrigin';
import { PhotoRegion } from './PhotoRegion';
import { usePhotoSummary } from './usePhotoSummary';

/** Points of the screen that the header, the reason and the Share button need around the photo. */
const ROOM_AROUND_PHOTO = 380;
const WIDEST_ASPECT = 16 / 9;

export function WinnerCard({ comparison }: { comparison: Comparison }) {
  const styles = useStyles();
  const [winner] = comparison.photos;
  return (
    <Card style={styles.card}>
      <WinnerPhoto winner={winner} isMyPick={comparison.myPickPhotoId === winner.id} />
      <View style={styles.words}>
        <Text variant="subheading">{winner.reason}</Text>
        <PhotoOrigin photo={winner} total={comparison.photoCount} />
      </View>
      <View style={styles.divider} />
      <EnhanceRow photo={winner} />
    </Card>
  );
}

function WinnerPhoto({ winner, isMyPick }: { winner: ComparedPhoto; isMyPick: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { format } = useLocale();
  const app = useAppSize();
  const original = useOriginal(winner);
  const width = app.width - 2 * size.pageMargin;
  const uncropped = (width * winner.height) / winner.width;
  const height = Math.max(
    width / WIDEST_ASPECT,
    Math.min(uncropped, Math.max(width, app.height - ROOM_AROUND_PHOTO)),
  );

  return (
    <Tappable
      aria-label={usePhotoSummary(winner)}
      onPress={() => openPhoto(winner)}
      style={[styles.cover, { height }]}
    >
      <PhotoRegion
        photo={winner}
        region={coverRegion(winner, width / height)}
        originalUri={original.state === 'present' ? original.uri : undefined}
        style={[StyleSheet.absoluteFill, styles.photo]}
      />
      <View style={styles.corners}>
        <Pill variant="accent" icon="trophy" label={t('results.winner')} />
        {isMyPick && <Pill variant="onPhoto" icon="heart" label={t('results.myPick')} />}
      </View>
      <View style={styles.corners}>
        <VerdictChip verdict={winner.verdict} />
        <View style={styles.score}>
          <Text variant="title" tone="onAccent">
            {format.number(winner.score)}
          </Text>
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: 0, gap: 0, borderRadius: radius.photo },
  cover: { justifyContent: 'space-between', padding: space.md },
  photo: { borderTopStartRadius: radius.photo, borderTopEndRadius: radius.photo },
  corners: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  score: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.photoPill,
  },
  words: { gap: space.sm, padding: space.lg },
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: space.lg, backgroundColor: colors.divider },
}));
