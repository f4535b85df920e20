import type { UnitBox } from '@winnow/contract';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { duration } from '@/theme';
import type { Size } from '@/types';
import { WHOLE_PHOTO, zoomedTo, type Zoom } from '@/utils/zoom';

/** Starts at full speed, so that an animation continues the movement of the finger that it follows. */
export const STAGE_TIMING = { duration: duration.calm, easing: Easing.out(Easing.cubic) };

export function animateZoom(target: Zoom): Zoom {
  'worklet';
  return withTiming({ ...target }, STAGE_TIMING);
}

/** One zoom shared by all photos on the stage, so that paging and flipping show the same region of each. */
export function useZoom({ width, height }: Size, initialFocus?: UnitBox) {
  const zoom = useSharedValue(WHOLE_PHOTO);
  const [stage, setStage] = useState<Size>();
  const [isZoomed, setIsZoomed] = useState(false);
  const photo = { width, height };
  const frame = stage && { photo, stage };

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsZoomed, current);
    },
  );

  return {
    zoom,
    /** Undefined until the stage has been laid out. */
    frame,
    isZoomed,
    measureStage({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // The zoom geometry divides by the stage size.
      if (layout.height === 0) return;
      const stageSize = { width: layout.width, height: layout.height };
      if (!stage && initialFocus) zoom.set(zoomedTo(initialFocus, { photo, stage: stageSize }));
      setStage(stageSize);
    },
    zoomToBox(box: UnitBox) {
      if (frame) zoom.set(animateZoom(zoomedTo(box, frame)));
    },
    resetZoom: () => zoom.set(animateZoom(WHOLE_PHOTO)),
  };
}
