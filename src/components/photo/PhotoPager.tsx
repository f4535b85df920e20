import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { DirectedView } from '@/components/ui';
import { useLocale } from '@/i18n';
import { themedStyles } from '@/theme';
import type { Frame } from '@/utils/zoom';

import { FlawHighlight } from './FlawHighlight';
import { useStageGesture } from './useStageGesture';
import type { Viewer } from './useViewer';
import { ZoomedPhoto } from './ZoomedPhoto';

/** Points of dark between two photos during a swipe. */
const PAGE_GAP = 16;

/** The photo between its neighbours in rank, with its rival ready on top so that a flip is instant. */
export function PhotoPager({ viewer, frame }: { viewer: Viewer; frame: Frame }) {
  const styles = useStyles();
  const { photos, photo, rival, zoom, isZoomed, isFlipped, flaw, places } = viewer;
  const { rank } = photo;
  const pageStep = (frame.stage.width + PAGE_GAP) * (useLocale().isRtl ? -1 : 1);
  const rankInView = useSharedValue(rank);
  useEffect(() => rankInView.set(rank), [rankInView, rank]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -rankInView.get() * pageStep }] }));

  const gesture = useStageGesture({
    frame,
    zoom,
    rankInView,
    pageStep,
    rank,
    total: photos.length,
    onRank: viewer.showRank,
    onFlip: viewer.flip,
  });
  const page = [StyleSheet.absoluteFill, styles.page];

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <DirectedView direction="ltr" style={styles.layers}>
          <Animated.View style={[StyleSheet.absoluteFill, slide]}>
            {photos
              .filter((other) => Math.abs(other.rank - rank) <= 1)
              .map((near) => (
                <View key={near.id} style={[page, { transform: [{ translateX: near.rank * pageStep }] }]}>
                  <ZoomedPhoto
                    photo={near}
                    stage={frame.stage}
                    zoom={zoom}
                    isDetailed={isZoomed && near === photo}
                  />
                </View>
              ))}
          </Animated.View>
          <FlawHighlight key={flaw} places={places} frame={frame} zoom={zoom} />
          <View testID="rival" style={[page, { opacity: isFlipped ? 1 : 0 }]}>
            <ZoomedPhoto key={rival.id} photo={rival} stage={frame.stage} zoom={zoom} isDetailed={isZoomed} />
          </View>
        </DirectedView>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  layers: { flex: 1, pointerEvents: 'none' },
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.photoStage,
  },
}));
