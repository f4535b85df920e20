import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { duration } from '@/theme';
import { clamp } from '@/utils/boxes';
import { confined, photoPointAt, pinned, STEP_SCALE, WHOLE_PHOTO, type Frame, type Zoom } from '@/utils/zoom';

import { glide } from './useZoom';

interface StageGestureOptions {
  frame: Frame;
  zoom: SharedValue<Zoom>;
  /** The rank in the middle of the stage, with a fraction during a swipe. */
  rankInView: SharedValue<number>;
  /** Points from one rank's photo to the next, negative where the next lies to the left. */
  pageStep: number;
  rank: number;
  total: number;
  onRank: (rank: number) => void;
  onFlip: (isFlipped: boolean) => void;
}

/** Half of the systems' long press, because a flip is repeated many times in a row. */
const HOLD_MS = 250;
/** Points that a finger may slip during a tap: Android's touch slop, rounded up. */
const TAP_SLOP = 10;
/** A swipe counts once it has gone, or in this many seconds would go, this share of the stage. */
const COAST_SECONDS = 0.15;
const SWIPE_SHARE = 0.25;
/** The first and last photos give way by this share, to show that nothing lies beyond. */
const END_GIVE = 0.12;

/** Pinch and double tap zoom. A drag moves a zoomed photo, as a tap does, and otherwise changes rank. A hold flips. */
export function useStageGesture({
  frame,
  zoom,
  rankInView,
  pageStep,
  rank,
  total,
  onRank,
  onFlip,
}: StageGestureOptions) {
  const grip = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => grip.set(photoPointAt({ x: focalX, y: focalY }, zoom.get(), frame)))
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // As one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      zoom.set(pinned(grip.get(), { x: focalX, y: focalY }, zoom.get().scale * scaleChange, frame));
    });

  const drag = Gesture.Pan()
    .maxPointers(1)
    .onStart(({ x, y }) => grip.set(photoPointAt({ x, y }, zoom.get(), frame)))
    .onUpdate(({ x, y, translationX }) => {
      const { scale } = zoom.get();
      if (scale > 1) zoom.set(pinned(grip.get(), { x, y }, scale, frame));
      else rankInView.set(clamp(rank - translationX / pageStep, 1 - END_GIVE, total + END_GIVE));
    })
    .onEnd(({ translationX, velocityX }, isComplete) => {
      const travel = -(translationX + velocityX * COAST_SECONDS) / pageStep;
      const isSwipe = isComplete && zoom.get().scale === 1 && Math.abs(travel) > SWIPE_SHARE;
      const next = isSwipe ? clamp(rank + Math.sign(travel), 1, total) : rank;
      rankInView.set(
        withTiming(next, { duration: duration.quick }, (isFinished) => {
          if (isFinished && next !== rank) scheduleOnRN(onRank, next);
        }),
      );
    });

  const hold = Gesture.LongPress()
    .minDuration(HOLD_MS)
    .maxDistance(frame.stage.width)
    .onStart(() => scheduleOnRN(onFlip, true))
    .onEnd(() => scheduleOnRN(onFlip, false));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const closer = pinned(photoPointAt({ x, y }, zoom.get(), frame), { x, y }, STEP_SCALE, frame);
      zoom.set(glide(zoom.get().scale > 1 ? WHOLE_PHOTO : closer));
    });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => {
      const tapped = photoPointAt({ x, y }, zoom.get(), frame);
      zoom.set(glide(confined({ ...tapped, scale: zoom.get().scale }, frame)));
    });

  return Gesture.Race(Gesture.Simultaneous(pinch, drag), hold, Gesture.Exclusive(doubleTap, tap));
}
