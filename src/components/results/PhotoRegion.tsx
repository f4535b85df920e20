import type { UnitBox } from '@winnow/contract';
import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DirectedView, Icon } from '@/components/ui';
import { useThumbnail } from '@/hooks/usePhotoSource';
import { duration, themedStyles } from '@/theme';
import type { ComparedPhoto } from '@/types';

interface PhotoRegionProps extends ViewProps {
  photo: ComparedPhoto;
  /** The part to show, which must have the shape of this view. */
  region: UnitBox;
  /** Drawn over the thumbnail once it has loaded. */
  originalUri?: string;
}

/** A part of a compared photo. What holds it says what it is, so it has no label of its own. */
export function PhotoRegion({ photo, region, originalUri, style, children, ...props }: PhotoRegionProps) {
  const styles = useStyles();
  const thumbnailUri = useThumbnail(photo);

  return (
    <DirectedView {...props} direction="ltr" style={[styles.window, style]}>
      {thumbnailUri === null && <Icon name="image-outline" size={28} tone="textSecondary" />}
      <View
        style={{
          position: 'absolute',
          start: `${(-100 * region.x) / region.width}%`,
          top: `${(-100 * region.y) / region.height}%`,
          width: `${100 / region.width}%`,
          height: `${100 / region.height}%`,
        }}
      >
        {thumbnailUri ? <PhotoLayer uri={thumbnailUri} /> : null}
        {originalUri ? <PhotoLayer uri={originalUri} /> : null}
      </View>
      {children}
    </DirectedView>
  );
}

interface PhotoLayerProps extends Pick<ImageProps, 'blurRadius'> {
  uri: string;
  /** Never the disk cache, where a copy would outlive a deleted comparison. */
  cachePolicy?: 'memory' | 'none';
}

/** A decorative image that fills its parent. */
export function PhotoLayer({ uri, cachePolicy = 'memory', blurRadius }: PhotoLayerProps) {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy={cachePolicy}
      blurRadius={blurRadius}
      // Without this, iOS decodes and caches a file at full size: 48 MB for each 12-megapixel original.
      enforceEarlyResizing
      transition={duration.quick}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.fill,
  },
}));
