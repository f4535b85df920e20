import type { Point } from '../../geometry';
import { degrees } from '../../numbers';
import type { HeadPose } from './face';
import { eyeCentre, mapLandmarks, type Landmarks, type Side } from './landmarks';
import { along, cross, length, middle, minus, times, unit } from './vector';

/** Where a head is and which way it points. Its unit of length is the span between the eyes' centres. */
export interface Head {
  pose: HeadPose;
  /** The roll, in radians. */
  angle: number;
  /** The eye span in photo pixels, as it would be if the head faced the lens. */
  span: number;
  /** In photo pixels. */
  seen: Landmarks;
  /** Turned to face the lens, in eye spans from between the eyes. */
  frontal: Landmarks;
  /** The photo's point for one given as in `frontal`. */
  place(x: number, y: number, z?: number): Point;
}

const bones = (side: Side) => middle([side.outerCorner, side.temple, side.ear, side.cheekbone]);

export function locateHead(seen: Landmarks): Head {
  const [left, right] = seen.sides;
  const across = unit(minus(bones(right), bones(left)));
  const back = unit(cross(across, minus(seen.midline.chin, seen.midline.forehead)));
  const down = cross(back, across);
  const origin = middle(seen.sides.map(eyeCentre));
  const span = length(minus(eyeCentre(right), eyeCentre(left)));
  const angle = Math.atan2(across.y, across.x);
  const backDownThePhoto = back.y * Math.cos(angle) - back.x * Math.sin(angle);

  return {
    pose: {
      yaw: degrees(Math.asin(across.z)),
      pitch: -degrees(Math.asin(backDownThePhoto)),
      roll: degrees(angle),
    },
    angle,
    span,
    seen,
    frontal: mapLandmarks(seen, (point) => {
      const offset = times(minus(point, origin), 1 / span);
      return { x: along(offset, across), y: along(offset, down), z: along(offset, back) };
    }),
    place: (x, y, z = 0) => ({
      x: origin.x + span * (x * across.x + y * down.x + z * back.x),
      y: origin.y + span * (x * across.y + y * down.y + z * back.y),
    }),
  };
}

export const faceCentre = (head: Head): Point => head.place(0, 0.45, 0.1);
