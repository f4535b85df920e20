import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DirectedView } from '@/components/ui';
import { useLocale } from '@/i18n';
import { getFlawBoxes } from '@/services/evidence/regions';
import { space } from '@/theme';
import type { Frame } from '@/utils/zoom';

import { FlawHighlight } from './FlawHighlight';
import { useStageGesture } from './useStageGesture';
import type { Viewer } from './useViewer';
import { STAGE_TIMING } from './useZoom';
import { ZoomedPhoto } from './ZoomedPhoto';

const PAGE_GAP = space.lg;

/** Mounts only the current photo, its two neighbours and, hidden so that a flip is instant, its baseline. */
export function PhotoPager({ viewer, frame }: { viewer: Viewer; frame: Frame }) {
  const { photos, photo, baseline, zoom, isZoomed, isFlipped, highlightedFlaw } = viewer;
  const { rank } = photo;
  const { stage } = frame;
  const pageStride = (stage.width + PAGE_GAP) * (useLocale().isRtl ? -1 : 1);
  const pagePosition = useSharedValue(rank);
  useEffect(() => pagePosition.set(withTiming(rank, STAGE_TIMING)), [pagePosition, rank]);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pagePosition.get() * pageStride }],
  }));

  const gesture = useStageGesture({
    frame,
    zoom,
    pagePosition,
    pageStride,
    rank,
    photoCount: photos.length,
    onRankChange: viewer.showRank,
    onFlipChange: viewer.setFlipped,
  });

  const getPageStyle = (pageRank: number, isVisible: boolean) => [
    StyleSheet.absoluteFill,
    styles.page,
    { opacity: isVisible ? 1 : 0, transform: [{ translateX: pageRank * pageStride }] },
  ];
  const mountedPhotos = photos.filter((candidate) => Math.abs(candidate.rank - rank) <= 1);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <DirectedView direction="ltr" style={styles.layers}>
          <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
            {mountedPhotos.map((pagePhoto) => {
              const isCurrent = pagePhoto === photo;
              return (
                <View key={pagePhoto.id} style={getPageStyle(pagePhoto.rank, !(isCurrent && isFlipped))}>
                  <ZoomedPhoto
                    testID={`photo-${pagePhoto.rank}`}
                    photo={pagePhoto}
                    stage={stage}
                    zoom={zoom}
                    isHighResolution={isCurrent && isZoomed}
                  />
                  {isCurrent && highlightedFlaw && (
                    <FlawHighlight
                      key={highlightedFlaw}
                      boxes={getFlawBoxes(photo, highlightedFlaw)}
                      frame={frame}
                      zoom={zoom}
                    />
                  )}
                </View>
              );
            })}
            <View style={getPageStyle(rank, isFlipped)}>
              <ZoomedPhoto
                key={baseline.id}
                testID="baseline-photo"
                photo={baseline}
                stage={stage}
                zoom={zoom}
                isHighResolution={isZoomed}
              />
            </View>
          </Animated.View>
        </DirectedView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, pointerEvents: 'none' },
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
