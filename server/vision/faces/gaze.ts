import { degrees, mean } from '../../numbers';
import type { Head } from './head';
import { eyeCentre, type Side } from './landmarks';
import { visibleSides } from './patches';

/** The line of sight, from head pose and iris offset together, in degrees from the camera. */
export interface Gaze {
  /** Positive to the photo's right. */
  yaw: number;
  /** Positive downwards. The eyelids follow the iris, so it is less sensitive than `yaw`. */
  pitch: number;
  /** The likely error: large for a small face, and where glare or hair misplaces one iris. */
  uncertainty: number;
}

/** In eye spans: a 12 mm eyeball radius, of a 63 mm span. */
const EYEBALL_RADIUS = 0.19;
/**
 * The eye corners lie in front of the eyeball's centre, so under eye contact the iris shifts against a head
 * rotation. These fractions of the head angle about cancel that shift on the London set's front views.
 */
const HEAD_YAW_WEIGHT = 0.6;
const HEAD_PITCH_WEIGHT = 0.15;
/** In eye spans: the median height of the iris above the eye corners in the same front views. */
const IRIS_REST_HEIGHT = 0.028;
/** In pixels: the typical error of an iris landmark. */
const IRIS_POSITION_ERROR = 0.25;
/** In degrees: how far one eye normally measures from the mean of both. */
const MAX_YAW_DIVERGENCE = 10;
const MAX_PITCH_DIVERGENCE = 3;

function computeEyeAngles(eye: Side, { angle, span, pose }: Head): Pick<Gaze, 'yaw' | 'pitch'> {
  const offsetX = (eye.iris.x - eyeCentre(eye).x) / span;
  const offsetY = (eye.iris.y - eyeCentre(eye).y) / span;
  const horizontalOffset = offsetX * Math.cos(angle) + offsetY * Math.sin(angle);
  const verticalOffset = offsetY * Math.cos(angle) - offsetX * Math.sin(angle) + IRIS_REST_HEIGHT;
  return {
    yaw: degrees(horizontalOffset / EYEBALL_RADIUS) + HEAD_YAW_WEIGHT * pose.yaw,
    pitch: degrees(verticalOffset / EYEBALL_RADIUS) + HEAD_PITCH_WEIGHT * pose.pitch,
  };
}

export function measureGaze(head: Head): Gaze {
  const eyes = visibleSides(head).map((side) => computeEyeAngles(head.seen.sides[side], head));
  const yaw = mean(eyes.map((eye) => eye.yaw));
  const pitch = mean(eyes.map((eye) => eye.pitch));
  const resolutionError = degrees(IRIS_POSITION_ERROR / (EYEBALL_RADIUS * head.span));
  const excessDivergence =
    Math.max(0, Math.abs(eyes[0].yaw - yaw) - MAX_YAW_DIVERGENCE) +
    Math.max(0, Math.abs(eyes[0].pitch - pitch) - MAX_PITCH_DIVERGENCE);
  return { yaw, pitch, uncertainty: resolutionError + excessDivergence };
}
