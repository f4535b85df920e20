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

/** A photo cropped to its box, under any children. One that is lost or unreadable shows an icon. */
export function Thumbnail({ uri, whole, style, children, ...props }: ThumbnailProps) {
  const styles = useStyles();
  const [unreadable, setUnreadable] = useState<string | null>(null);
  const isLost = uri === null || uri === unreadable;

  return (
    <View {...props} style={[styles.frame, style]}>
      {isLost && (
        <View style={[StyleSheet.absoluteFill, styles.lost]}>
          <Icon name="image-outline" size={26} tone="textSecondary" />
        </View>
      )}
      {!isLost && uri !== undefined && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          // The disk cache would keep a copy after the photo is deleted.
          cachePolicy="memory"
          contentFit={whole ? 'contain' : 'cover'}
          draggable={false}
          onError={() => setUnreadable(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.tile, backgroundColor: colors.fill },
  lost: { alignItems: 'center', justifyContent: 'center' },
}));
