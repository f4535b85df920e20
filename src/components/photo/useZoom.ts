import type { UnitBox } from '@winnow/contract';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { duration } from '@/theme';
import type { Size } from '@/types';
import { WHOLE_PHOTO, zoomedTo, type Zoom } from '@/utils/zoom';

export function glide(to: Zoom): Zoom {
  'worklet';
  return withTiming({ ...to }, { duration: duration.calm });
}

/** One zoom for every photo on the stage, so that stepping or flipping shows the same part of each. */
export function useZoom({ width, height }: Size, firstFocus?: UnitBox) {
  const zoom = useSharedValue(WHOLE_PHOTO);
  const [stage, setStage] = useState<Size>();
  const [isZoomed, setIsZoomed] = useState(false);
  const photo = { width, height };
  const frame = stage && { photo, stage };

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (now, before) => {
      if (now !== before) scheduleOnRN(setIsZoomed, now);
    },
  );

  return {
    zoom,
    /** Undefined until the stage has been laid out. */
    frame,
    isZoomed,
    measureStage({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // A browser reports no size while another screen covers this one.
      if (layout.height === 0) return;
      const measured = { width: layout.width, height: layout.height };
      if (!stage && firstFocus) zoom.set(zoomedTo(firstFocus, { photo, stage: measured }));
      setStage(measured);
    },
    /** Glides to a place on the photo or, with none, back to the whole of it. */
    focusOn: (box?: UnitBox) => zoom.set(glide(box && frame ? zoomedTo(box, frame) : WHOLE_PHOTO)),
  };
}
