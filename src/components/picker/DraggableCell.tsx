import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useHaptics } from '@/components/ui';
import { useLocale } from '@/i18n';
import { duration, space } from '@/theme';

import { indexAt, placeOf, type Grid } from './gridLayout';

interface DraggableCellProps {
  slot: number;
  count: number;
  grid: Grid;
  /** Called as the cell passes over another slot, so that the rest make room while it is held. */
  onHover: (slot: number) => void;
  onDrop: (slot: number) => void;
  children: ReactNode;
}

/** Long enough to tell a hold from the start of a scroll. */
const HOLD_MS = 180;
const LIFT = 0.08;
const SETTLE = { duration: duration.quick };

export function DraggableCell({ slot, count, grid, onHover, onDrop, children }: DraggableCellProps) {
  const { tick } = useHaptics();
  const towardsEnd = useLocale().isRtl ? -1 : 1;
  const home = placeOf(slot, grid);
  const along = useSharedValue(home.along);
  const down = useSharedValue(home.down);
  const lift = useSharedValue(0);
  const heldOver = useSharedValue<number | null>(null);

  useEffect(() => {
    if (heldOver.get() !== null) return;
    along.set(withTiming(home.along, SETTLE));
    down.set(withTiming(home.down, SETTLE));
  }, [along, down, heldOver, home.along, home.down]);

  const dragging = (pan: PanGesture) =>
    pan
      .onStart(() => {
        'worklet';
        heldOver.set(slot);
        lift.set(withTiming(1, SETTLE));
        scheduleOnRN(tick);
      })
      .onChange(({ changeX, changeY }) => {
        'worklet';
        along.set(along.get() + changeX * towardsEnd);
        down.set(down.get() + changeY);
        const over = indexAt({ along: along.get(), down: down.get() }, grid, count);
        if (over === heldOver.get()) return;
        heldOver.set(over);
        scheduleOnRN(onHover, over);
      })
      .onEnd(() => {
        'worklet';
        const over = heldOver.get() ?? slot;
        const place = placeOf(over, grid);
        heldOver.set(null);
        along.set(withTiming(place.along, SETTLE));
        down.set(withTiming(place.down, SETTLE));
        lift.set(withTiming(0, SETTLE));
        scheduleOnRN(onDrop, over);
      });

  // A sideways pull cannot be a scroll, so it needs no hold.
  const drag = Gesture.Race(
    dragging(Gesture.Pan().activateAfterLongPress(HOLD_MS)),
    dragging(Gesture.Pan().activeOffsetX([-space.md, space.md])),
  );

  const position = useAnimatedStyle(() => ({
    zIndex: lift.get() > 0 ? 1 : 0,
    transform: [
      { translateX: along.get() * towardsEnd },
      { translateY: down.get() },
      { scale: 1 + lift.get() * LIFT },
    ],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.cell, { width: grid.side, height: grid.side }, position]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ cell: { position: 'absolute', top: 0, start: 0 } });
