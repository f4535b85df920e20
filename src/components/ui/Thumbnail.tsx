import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, themedStyles } from '@/theme';

import { Icon } from './Icon';

interface ThumbnailProps extends ViewProps {
  /** Undefined while it is looked up, and null if the file is lost. */
  uri: string | null | undefined;
  /** Fits the photo in the box, uncropped. */
  whole?: boolean;
}

/** Renders `uri` behind any children, or a placeholder icon if the file is missing or fails to decode. */
export function Thumbnail({ uri, whole, style, children, ...props }: ThumbnailProps) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isMissing = uri === null || uri === failedUri;

  return (
    <View {...props} style={[styles.frame, style]}>
      {isMissing && (
        <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
          <Icon name="image-outline" size={26} tone="textSecondary" />
        </View>
      )}
      {!isMissing && uri !== undefined && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          // The disk cache would keep a copy after the photo is deleted.
          cachePolicy="memory"
          // Without this, iOS decodes and caches an original at full resolution.
          enforceEarlyResizing
          contentFit={whole ? 'contain' : 'cover'}
          draggable={false}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.tile, backgroundColor: colors.fill },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
}));
