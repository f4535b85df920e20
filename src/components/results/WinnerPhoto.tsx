import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pill, Tappable, Text, VerdictChip } from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';
import { useOriginal } from '@/hooks/usePhotoSource';
import { useLocale } from '@/i18n';
import { computeCoverRegion } from '@/services/evidence/regions';
import { radius, size, space, themedStyles } from '@/theme';
import type { ComparedPhoto } from '@/types';
import { clamp } from '@/utils/boxes';

import { openPhoto } from './links';
import { PhotoRegion } from './PhotoRegion';
import { usePhotoSummary } from './usePhotoSummary';

/** Height in points of the header, the reason and the footer, which stay visible along with the photo. */
const RESERVED_HEIGHT = 330;
/** A wider panorama is cropped, because the pills would cover most of it. */
const MAX_ASPECT_RATIO = 16 / 9;
/** A phone camera's portrait format. A taller photo is cropped, so that the ranking starts on screen. */
const MIN_ASPECT_RATIO = 3 / 4;

export function WinnerPhoto({ winner, isMyPick }: { winner: ComparedPhoto; isMyPick: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { format } = useLocale();
  const screen = useAppSize();
  const insets = useSafeAreaInsets();
  const original = useOriginal(winner);
  const summary = usePhotoSummary(winner, isMyPick);

  const width = screen.width - 2 * size.pageMargin;
  const uncroppedHeight = (width * winner.height) / winner.width;
  const availableHeight = screen.height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const maxHeight = clamp(availableHeight, width, width / MIN_ASPECT_RATIO);
  const height = clamp(uncroppedHeight, width / MAX_ASPECT_RATIO, maxHeight);

  return (
    <Tappable aria-label={summary} onPress={() => openPhoto(winner)} style={[styles.container, { height }]}>
      <PhotoRegion
        photo={winner}
        region={computeCoverRegion(winner, width / height)}
        originalUri={original.state === 'present' ? original.uri : undefined}
        style={[StyleSheet.absoluteFill, styles.photo]}
      />
      <View style={styles.pillRow}>
        <Pill small={screen.isTextLarge} variant="accent" icon="trophy" label={t('results.winner')} />
        {isMyPick && (
          <Pill small={screen.isTextLarge} variant="onPhoto" icon="heart" label={t('results.myPick')} />
        )}
      </View>
      <View style={styles.pillRow}>
        <VerdictChip small={screen.isTextLarge} verdict={winner.verdict} />
        <View style={styles.score}>
          <Text variant="heading" tone="onAccent">
            {format.number(winner.score)}
          </Text>
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  container: { justifyContent: 'space-between', padding: space.md },
  photo: { borderTopStartRadius: radius.photo, borderTopEndRadius: radius.photo },
  pillRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  score: {
    minHeight: space.xxxl,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.photoPill,
  },
}));
