import { useEffect, useState } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLocale } from '@/i18n';
import { duration } from '@/theme';

const MIDDLE = 0.5;
const STEP = 0.1;
/** Points that a finger moves sideways before it drags, so that the page can still scroll. */
const DRAG_SLOP = 4;

/**
 * The line between before and after, moved by a drag, a tap, the arrow keys or a screen reader.
 * `share` is how much of the width shows the original, which lies on the side where reading starts.
 */
export function useDivider(width: number) {
  const { isRtl } = useLocale();
  const share = useSharedValue(1);
  const [settled, setSettled] = useState(MIDDLE);
  useEffect(() => share.set(withTiming(MIDDLE, { duration: duration.slow })), [share]);

  function moveTo(place: number) {
    setSettled(clamp(place, 0, 1));
    share.set(withTiming(clamp(place, 0, 1), { duration: duration.quick }));
  }

  function shareAt(x: number) {
    'worklet';
    return clamp(isRtl ? 1 - x / width : x / width, 0, 1);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
      .onUpdate(({ x }) => share.set(shareAt(x)))
      .onEnd(({ x }) => scheduleOnRN(moveTo, shareAt(x))),
    Gesture.Tap().onEnd(({ x }) => scheduleOnRN(moveTo, shareAt(x))),
  );

  const rightwards = isRtl ? -STEP : STEP;
  const places: Partial<Record<string, number>> = {
    ArrowRight: settled + rightwards,
    ArrowLeft: settled - rightwards,
    ArrowUp: settled + STEP,
    ArrowDown: settled - STEP,
    Home: 0,
    End: 1,
  };

  const controls = {
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      moveTo(settled + (nativeEvent.actionName === 'increment' ? STEP : -STEP)),
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      const place = places[event.nativeEvent.key];
      if (place === undefined) return;
      event.preventDefault();
      moveTo(place);
    },
  };

  return { share, percent: Math.round(settled * 100), gesture, controls };
}
