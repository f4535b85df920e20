import { degrees, mean } from '../../numbers';
import type { Head } from './head';
import { eyeCentre } from './landmarks';
import { visibleSides } from './patches';

/** The line of sight, from head pose and iris offset together, in degrees from the camera. */
export interface Gaze {
  /** Positive to the photo's right. */
  yaw: number;
  /** Positive downwards. The eyelids follow the iris, so it is less sensitive than `yaw`. */
  pitch: number;
}

/** In eye spans: a 12 mm eyeball radius, of a 63 mm span. */
const EYEBALL_RADIUS = 0.19;
/**
 * The eye corners lie in front of the eyeball's centre, so under eye contact the iris shifts against a head
 * rotation. These fractions of the head angle cancel that shift on the front views of the London set.
 */
const HEAD_YAW_WEIGHT = 0.6;
const HEAD_PITCH_WEIGHT = 0.15;
/** In eye spans: the median height of the iris above the eye corners in the same front views. */
const IRIS_REST_HEIGHT = 0.028;

export function measureGaze(head: Head): Gaze {
  const eyes = visibleSides(head).map((side) => head.seen.sides[side]);
  const offsetX = mean(eyes.map((eye) => eye.iris.x - eyeCentre(eye).x)) / head.span;
  const offsetY = mean(eyes.map((eye) => eye.iris.y - eyeCentre(eye).y)) / head.span;
  const horizontalOffset = offsetX * Math.cos(head.angle) + offsetY * Math.sin(head.angle);
  const verticalOffset = offsetY * Math.cos(head.angle) - offsetX * Math.sin(head.angle) + IRIS_REST_HEIGHT;
  return {
    yaw: degrees(horizontalOffset / EYEBALL_RADIUS) + HEAD_YAW_WEIGHT * head.pose.yaw,
    pitch: degrees(verticalOffset / EYEBALL_RADIUS) + HEAD_PITCH_WEIGHT * head.pose.pitch,
  };
}
