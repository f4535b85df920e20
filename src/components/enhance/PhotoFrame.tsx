import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectedView } from '@/components/ui';
import { radius } from '@/theme';
import type { Size } from '@/types';

/** With large text the page scrolls, rather than the photo shrinking below this. */
const LEAST_HEIGHT = 220;
/** A panorama or a long screenshot is shown cropped to this, so that the handle and the labels fit. */
const LONGEST_ASPECT = 2.2;

interface PhotoFrameProps {
  /** Width over height. */
  aspect: number;
  children: (width: number) => ReactNode;
}

/** The largest box of the photo's shape that the page has room for. */
export function PhotoFrame({ aspect, children }: PhotoFrameProps) {
  const [room, setRoom] = useState<Size>();
  const shape = Math.min(LONGEST_ASPECT, Math.max(1 / LONGEST_ASPECT, aspect));
  const width = room ? Math.min(room.width, room.height * shape) : 0;

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <DirectedView direction="ltr" style={[styles.frame, { width, height: width / shape }]}>
        {children(width)}
      </DirectedView>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: LEAST_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', borderRadius: radius.photo },
});
