import { clamp, degrees, mean } from '../../numbers';
import type { Head } from './head';
import { eyeCentre, type Side } from './landmarks';
import { visibleSides } from './patches';

/** The line of sight from head pose and iris offset, in degrees from the camera axis. */
export interface Gaze {
  /** Positive to the photo's right. */
  yaw: number;
  /** Positive downwards. */
  pitch: number;
}

/** In eye spans: the iris turns about a point 12 mm behind it and 5 mm behind the corners, of a 63 mm span. */
const IRIS_RADIUS = 0.19;
const PIVOT_DEPTH = 0.08;
/** In eye spans: how far above the line of the corners an iris sits when it looks straight ahead. */
const IRIS_REST = 0.025;

function computeEyeGaze(eye: Side, { angle, span, pose }: Head): Gaze {
  const centre = eyeCentre(eye);
  const x = (eye.iris.x - centre.x) / span;
  const y = (eye.iris.y - centre.y) / span;
  const computeAngle = (offset: number, headAngle: number) =>
    degrees(Math.asin(clamp((offset + PIVOT_DEPTH * Math.sin(headAngle / degrees(1))) / IRIS_RADIUS, -1, 1)));
  return {
    yaw: computeAngle(x * Math.cos(angle) + y * Math.sin(angle), pose.yaw),
    pitch: computeAngle(y * Math.cos(angle) - x * Math.sin(angle) + IRIS_REST, pose.pitch),
  };
}

export function measureGaze(head: Head): Gaze {
  const gazes = visibleSides(head).map((side) => computeEyeGaze(head.seen.sides[side], head));
  return { yaw: mean(gazes.map(({ yaw }) => yaw)), pitch: mean(gazes.map(({ pitch }) => pitch)) };
}
