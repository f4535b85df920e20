import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { PhotoLayer, PhotoRegion } from '@/components/results/PhotoRegion';
import { useOriginal } from '@/hooks/usePhotoSource';
import type { ComparedPhoto, Size } from '@/types';
import { WHOLE_BOX } from '@/utils/boxes';
import { fittedSize, photoRect, type Zoom } from '@/utils/zoom';

interface ZoomedPhotoProps {
  photo: ComparedPhoto;
  stage: Size;
  zoom: SharedValue<Zoom>;
  isHighResolution: boolean;
  testID: string;
}

/** Pixels: a whole 12-megapixel photo (48 MB decoded), and the largest texture that every phone supports. */
const MAX_DECODED_SIDE = 4096;

/**
 * A photo centred on the stage and transformed by `zoom`. An image is decoded at the size of its view, so
 * `isHighResolution` adds a second, larger view and scales it down.
 */
export function ZoomedPhoto({ photo, stage, zoom, isHighResolution, testID }: ZoomedPhotoProps) {
  const original = useOriginal(photo);
  const originalUri = original.state === 'present' ? original.uri : undefined;
  const frame = { photo: { width: photo.width, height: photo.height }, stage };
  const fitted = fittedSize(frame);
  const decodedSide = Math.min(MAX_DECODED_SIDE, Math.max(photo.width, photo.height));
  const layerScale = decodedSide / (Math.max(fitted.width, fitted.height) * PixelRatio.get());

  const zoomStyle = useAnimatedStyle(() => {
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
    <Animated.View testID={testID} style={[fitted, zoomStyle]}>
      <PhotoRegion photo={photo} region={WHOLE_BOX} originalUri={originalUri} style={StyleSheet.absoluteFill}>
        {isHighResolution && layerScale > 1 && originalUri !== undefined && (
          <View
            style={{
              width: fitted.width * layerScale,
              height: fitted.height * layerScale,
              transform: [{ scale: 1 / layerScale }],
            }}
          >
            <PhotoLayer uri={originalUri} cachePolicy="none" />
          </View>
        )}
      </PhotoRegion>
    </Animated.View>
  );
}
