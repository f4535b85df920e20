import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoLayer } from '@/components/results/PhotoRegion';
import { Pill } from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';
import { useThumbnail } from '@/hooks/usePhotoSource';
import { getFacesBox } from '@/services/evidence/regions';
import { space, themedStyles } from '@/theme';
import { centreOf, clamp } from '@/utils/boxes';
import { STEP_SCALE } from '@/utils/zoom';

import { PhotoPager } from './PhotoPager';
import { StageButton } from './StageButton';
import type { Viewer } from './useViewer';
import { animateZoom } from './useZoom';

/** Fractions of the screen height that leave space to zoom into a panorama, and for tags below a portrait. */
const MIN_HEIGHT_FRACTION = 0.3;
const MAX_HEIGHT_FRACTION = 0.46;
/** Enough to remove all detail from a 256 px thumbnail. */
const BACKDROP_BLUR_RADIUS = 40;

/** Stays fixed while the details scroll, so that a highlight or a flip is always visible. */
export function PhotoStage({ viewer }: { viewer: Viewer }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const screen = useAppSize();
  const { photos, photo, visiblePhoto, frame, zoom, isZoomed, isExpanded } = viewer;
  // Always the winner's, so that only the photo changes during a flip.
  const backdropUri = useThumbnail(photos[0]);
  const { rank } = visiblePhoto;
  const maxPhotoHeight = Math.max(...photos.map(({ width, height }) => (screen.width * height) / width));
  const height = Math.round(
    clamp(maxPhotoHeight, MIN_HEIGHT_FRACTION * screen.height, MAX_HEIGHT_FRACTION * screen.height),
  );
  const zoomToFaces = () => zoom.set(animateZoom({ scale: STEP_SCALE, ...centreOf(getFacesBox(photo)) }));

  return (
    <View onLayout={viewer.measureStage} style={[styles.stage, isExpanded ? styles.expanded : { height }]}>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        {backdropUri ? <PhotoLayer uri={backdropUri} blurRadius={BACKDROP_BLUR_RADIUS} /> : null}
      </View>
      <View accessible role="img" aria-label={t('photo.image', { rank })} style={StyleSheet.absoluteFill}>
        {frame && <PhotoPager viewer={viewer} frame={frame} />}
      </View>
      {rank === 1 && (
        <Pill small variant="accent" icon="trophy" label={t('results.winner')} style={styles.winner} />
      )}
      <View style={styles.buttons}>
        <StageButton
          icon={isZoomed ? 'remove' : 'search'}
          label={isZoomed ? t('photo.zoomOut') : t('photo.zoomIn')}
          onPress={isZoomed ? viewer.resetZoom : zoomToFaces}
        />
        <StageButton
          icon={isExpanded ? 'contract' : 'expand'}
          label={isExpanded ? t('photo.showDetails') : t('photo.hideDetails')}
          onPress={() => viewer.setIsExpanded(!isExpanded)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { overflow: 'hidden', backgroundColor: colors.photoStage },
  // The margin clears the gradient above the footer.
  expanded: { flex: 1, marginBottom: space.sm },
  backdrop: { opacity: 0.5 },
  winner: { position: 'absolute', top: space.md, start: space.lg, pointerEvents: 'none' },
  buttons: { position: 'absolute', bottom: space.xs, end: space.sm, flexDirection: 'row' },
}));
