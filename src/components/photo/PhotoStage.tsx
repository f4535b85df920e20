import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Pill } from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';
import { facesBox } from '@/services/evidence/places';
import { space, themedStyles } from '@/theme';
import { centreOf, clamp } from '@/utils/boxes';
import { STEP_SCALE, WHOLE_PHOTO } from '@/utils/zoom';

import { PhotoPager } from './PhotoPager';
import type { Viewer } from './useViewer';
import { glide } from './useZoom';

/** Shares of the screen's height: room to zoom into a panorama, and room for the flaws under a portrait. */
const LEAST_HEIGHT = 0.3;
const MOST_HEIGHT = 0.46;

/** Keeps its place while the details scroll, so that a highlight or a flip is always in sight. */
export function PhotoStage({ viewer }: { viewer: Viewer }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const app = useAppSize();
  const { photos, photo, inView, frame, zoom, isZoomed, isExpanded } = viewer;
  const { rank } = inView;
  const tallest = Math.max(...photos.map(({ width, height }) => (app.width * height) / width));
  const height = Math.round(clamp(tallest, LEAST_HEIGHT * app.height, MOST_HEIGHT * app.height));
  const closer = { scale: STEP_SCALE, ...centreOf(facesBox(photo)) };

  return (
    <View onLayout={viewer.measureStage} style={[styles.stage, isExpanded ? styles.filling : { height }]}>
      <View accessible role="img" aria-label={t('photo.image', { rank })} style={StyleSheet.absoluteFill}>
        {frame && <PhotoPager viewer={viewer} frame={frame} />}
      </View>
      {rank === 1 && (
        <Pill variant="accent" icon="trophy" label={t('results.winner')} style={styles.winner} />
      )}
      <View style={styles.buttons}>
        <IconButton
          variant="onPhoto"
          icon={isZoomed ? 'remove' : 'search'}
          label={isZoomed ? t('photo.zoomOut') : t('photo.zoomIn')}
          onPress={() => zoom.set(glide(isZoomed ? WHOLE_PHOTO : closer))}
        />
        <IconButton
          variant="onPhoto"
          icon={isExpanded ? 'contract-outline' : 'expand-outline'}
          label={isExpanded ? t('photo.showDetails') : t('photo.hideDetails')}
          onPress={() => viewer.setIsExpanded(!isExpanded)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { overflow: 'hidden', backgroundColor: colors.photoStage },
  filling: { flex: 1 },
  winner: { position: 'absolute', top: space.md, start: space.lg, pointerEvents: 'none' },
  buttons: { position: 'absolute', bottom: space.sm, end: space.lg, flexDirection: 'row', gap: space.sm },
}));
