import type { UnitBox } from '@winnow/contract';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Appear } from '@/components/ui';
import { radius, space, themedStyles } from '@/theme';
import { projectBox, type Frame, type Zoom } from '@/utils/zoom';

interface OutlineProps {
  box: UnitBox;
  frame: Frame;
  zoom: SharedValue<Zoom>;
}

const OUTLINE_PADDING = space.sm;

/** Outlines a flaw's `boxes`. They are drawn outside the scaled view, so their stroke width is constant. */
export function FlawHighlight({ boxes, frame, zoom }: Omit<OutlineProps, 'box'> & { boxes: UnitBox[] }) {
  return (
    <Appear style={StyleSheet.absoluteFill}>
      {boxes.map((box, index) => (
        <Outline key={index} box={box} frame={frame} zoom={zoom} />
      ))}
    </Appear>
  );
}

function Outline({ box, frame, zoom }: OutlineProps) {
  const styles = useStyles();
  const boundsStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = projectBox(box, OUTLINE_PADDING, zoom.get(), frame);
    return { width, height, transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View testID="flaw-outline" style={[styles.outline, boundsStyle]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  outline: {
    position: 'absolute',
    top: 0,
    start: 0,
    borderWidth: 3,
    borderRadius: radius.dialog,
    borderColor: colors.accent,
    // A light inner stroke and a dark outer shadow give contrast on any photo.
    boxShadow: `inset 0 0 0 1.5px ${colors.photoPill}, 0 0 16px 2px ${colors.photoBadge}`,
  },
}));
