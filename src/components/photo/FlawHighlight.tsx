import type { UnitBox } from '@winnow/contract';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Appear } from '@/components/ui';
import { radius, space, themedStyles } from '@/theme';
import { photoRect, type Frame, type Zoom } from '@/utils/zoom';

interface RingProps {
  box: UnitBox;
  frame: Frame;
  zoom: SharedValue<Zoom>;
}

/** Points between a ring and what it marks. */
const CLEARANCE = space.sm;

/** Rings around a flaw's places. They follow the zoom from outside it, so their line keeps its width. */
export function FlawHighlight({ places, ...view }: Omit<RingProps, 'box'> & { places: UnitBox[] }) {
  return (
    <Appear style={StyleSheet.absoluteFill}>
      {places.map((box, index) => (
        <Ring key={index} box={box} {...view} />
      ))}
    </Appear>
  );
}

function Ring({ box, frame, zoom }: RingProps) {
  const styles = useStyles();
  const placement = useAnimatedStyle(() => {
    const { x, y, width, height } = photoRect(zoom.get(), frame);
    return {
      width: box.width * width + 2 * CLEARANCE,
      height: box.height * height + 2 * CLEARANCE,
      transform: [
        { translateX: x + box.x * width - CLEARANCE },
        { translateY: y + box.y * height - CLEARANCE },
      ],
    };
  });
  return <Animated.View testID="flaw-place" style={[styles.ring, placement]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  ring: {
    position: 'absolute',
    top: 0,
    start: 0,
    borderWidth: 3,
    borderRadius: radius.dialog,
    borderColor: colors.accent,
    // A light line inside and a dark one outside keep the ring in sight on any photo.
    boxShadow: `inset 0 0 0 1.5px ${colors.photoPill}, 0 0 16px 2px ${colors.photoBadge}`,
  },
}));
