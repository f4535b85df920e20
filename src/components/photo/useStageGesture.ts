import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/utils/boxes';
import { confined, photoPointAt, pinned, STEP_SCALE, WHOLE_PHOTO, type Frame, type Zoom } from '@/utils/zoom';

import { animateZoom, STAGE_TIMING } from './useZoom';

interface StageGestureOptions {
  frame: Frame;
  zoom: SharedValue<Zoom>;
  /** The rank at the centre of the stage, fractional during a swipe. */
  pagePosition: SharedValue<number>;
  /** Offset in points from one rank's page to the next, negative in a right-to-left layout. */
  pageStride: number;
  rank: number;
  photoCount: number;
  onRankChange: (rank: number) => void;
  onFlipChange: (isFlipped: boolean) => void;
}

/** Half of the system's long-press duration, because a flip is repeated many times in a row. */
const LONG_PRESS_MS = 250;
/** Android's touch slop in points, rounded up. */
const TAP_SLOP = 10;
/** Width in points of the screen edges where the system's back gesture starts. */
const BACK_GESTURE_INSET = 20;
/** A released pan continues for this long at its final velocity; about half of the animation's duration. */
const FLING_SECONDS = 0.15;
/** Fraction of a page that a pan, including its fling, must cover to change the rank. */
const SWIPE_THRESHOLD = 0.25;
/** Fraction of a page by which the first and last pages overscroll. */
const OVERSCROLL = 0.12;
/** A pinch that ends below this scale resets, because the photo looks unzoomed but would block swipes. */
const MIN_ZOOMED_SCALE = 1.1;

/**
 * Pinch and double tap zoom. Pan and tap move a zoomed photo; on an unzoomed one, pan changes the rank.
 * A long press flips to the baseline until it ends.
 */
export function useStageGesture({
  frame,
  zoom,
  pagePosition,
  pageStride,
  rank,
  photoCount,
  onRankChange,
  onFlipChange,
}: StageGestureOptions) {
  /** The photo point that stays under the fingers. */
  const anchor = useSharedValue({ x: 0, y: 0 });
  /** A pinch sets `none`, because on iOS an active pan continues when a second finger touches down. */
  const panTarget = useSharedValue<'pager' | 'photo' | 'none'>('none');

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => {
      panTarget.set('none');
      anchor.set(photoPointAt({ x: focalX, y: focalY }, zoom.get(), frame));
    })
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      zoom.set(pinned(anchor.get(), { x: focalX, y: focalY }, zoom.get().scale * scaleChange, frame));
    })
    .onEnd(() => {
      if (zoom.get().scale < MIN_ZOOMED_SCALE) zoom.set(animateZoom(WHOLE_PHOTO));
    });

  const pan = Gesture.Pan()
    .withTestId('stage-pan')
    .maxPointers(1)
    .hitSlop({ horizontal: -BACK_GESTURE_INSET })
    .onBegin(() => panTarget.set(zoom.get().scale === 1 ? 'pager' : 'photo'))
    .onStart(({ x, y }) => {
      if (panTarget.get() === 'photo') anchor.set(photoPointAt({ x, y }, zoom.get(), frame));
    })
    .onUpdate(({ x, y, translationX }) => {
      if (panTarget.get() === 'pager') {
        pagePosition.set(clamp(rank - translationX / pageStride, 1 - OVERSCROLL, photoCount + OVERSCROLL));
      } else if (panTarget.get() === 'photo') {
        zoom.set(pinned(anchor.get(), { x, y }, zoom.get().scale, frame));
      }
    })
    .onEnd(({ x, y, translationX, velocityX, velocityY }, isSuccess) => {
      if (isSuccess && panTarget.get() === 'photo') {
        const flingEnd = { x: x + velocityX * FLING_SECONDS, y: y + velocityY * FLING_SECONDS };
        zoom.set(animateZoom(pinned(anchor.get(), flingEnd, zoom.get().scale, frame)));
        return;
      }
      const pageDelta = -(translationX + velocityX * FLING_SECONDS) / pageStride;
      const isSwipe = isSuccess && panTarget.get() === 'pager' && Math.abs(pageDelta) > SWIPE_THRESHOLD;
      const nextRank = isSwipe ? clamp(rank + Math.sign(pageDelta), 1, photoCount) : rank;
      pagePosition.set(withTiming(nextRank, STAGE_TIMING));
      if (nextRank !== rank) scheduleOnRN(onRankChange, nextRank);
    });

  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    // Android also applies `maxDistance` after activation, where a drifting finger would end the flip.
    .maxDistance(frame.stage.width)
    .onStart(() => scheduleOnRN(onFlipChange, true))
    .onEnd(() => scheduleOnRN(onFlipChange, false));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const zoomedIn = pinned(photoPointAt({ x, y }, zoom.get(), frame), { x, y }, STEP_SCALE, frame);
      zoom.set(animateZoom(zoom.get().scale > 1 ? WHOLE_PHOTO : zoomedIn));
    });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => {
      const tappedPoint = photoPointAt({ x, y }, zoom.get(), frame);
      zoom.set(animateZoom(confined({ ...tappedPoint, scale: zoom.get().scale }, frame)));
    });

  return Gesture.Race(Gesture.Simultaneous(pinch, pan), longPress, Gesture.Exclusive(doubleTap, tap));
}
