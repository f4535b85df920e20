import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { PhotoLayer, PhotoRegion } from '@/components/results/PhotoRegion';
import { useOriginal } from '@/hooks/usePhotoSource';
import type { ComparedPhoto } from '@/types';
import { WHOLE_BOX } from '@/utils/boxes';
import { fittedSize, photoRect, type Frame, type Zoom } from '@/utils/zoom';

interface ZoomedPhotoProps extends Pick<Frame, 'stage'> {
  photo: ComparedPhoto;
  zoom: SharedValue<Zoom>;
  isDetailed: boolean;
}

/** Pixels: the whole of a 12-megapixel photo, and the largest texture that every phone can draw. */
const DETAIL_SIDE = 4096;

/**
 * A photo in the middle of the stage, moved by the zoom. Phones decode an image at the size of its view,
 * so detail comes from a second, much larger view that is scaled down, and only while it is needed.
 */
export function ZoomedPhoto({ photo, stage, zoom, isDetailed }: ZoomedPhotoProps) {
  const original = useOriginal(photo);
  const originalUri = original.state === 'present' ? original.uri : undefined;
  const frame = { photo: { width: photo.width, height: photo.height }, stage };
  const fitted = fittedSize(frame);
  const growth = DETAIL_SIDE / (Math.max(fitted.width, fitted.height) * PixelRatio.get());

  const placement = useAnimatedStyle(() => {
    const { x, y, width, height } = photoRect(zoom.get(), frame);
    return {
      transform: [
        { translateX: x + (width - stage.width) / 2 },
        { translateY: y + (height - stage.height) / 2 },
        { scale: width / fitted.width },
      ],
    };
  });

  return (
    <Animated.View testID={`photo-${photo.rank}`} style={[fitted, placement]}>
      <PhotoRegion photo={photo} region={WHOLE_BOX} originalUri={originalUri} style={StyleSheet.absoluteFill}>
        {isDetailed && originalUri !== undefined && (
          <View
            style={{
              width: fitted.width * growth,
              height: fitted.height * growth,
              transform: [{ scale: 1 / growth }],
            }}
          >
            <PhotoLayer uri={originalUri} />
          </View>
        )}
      </PhotoRegion>
    </Animated.View>
  );
}
