import { boundsOf, type Point } from '../../geometry';
import { HAND } from '../../models/specs/bodies';
import { clamp, degrees, dot } from '../../numbers';
import type { Pixels } from '../image';
import { loadModel } from '../model';
import { resampleWindow, toPhoto } from '../window';
import type { Hand } from './body';

const model = await loadModel(HAND);
const [SIZE] = HAND.sizes;

const POINTS = 21;
const WRIST = 0;
const KNUCKLES = [5, 9, 13, 17];
const TO_TIP = 3;

/** A square crop for the hand model. `heading` is the direction of the fingers, in radians. */
export interface HandWindow {
  centre: Point;
  side: number;
  heading: number;
}

export async function readHand(photo: Pixels, { centre, side, heading }: HandWindow): Promise<Hand> {
  const window = { centre, width: side, height: side, angle: heading + Math.PI / 2 };
  const { points: flat, presence, shape } = await model.run(resampleWindow(photo, window, SIZE));
  const place = toPhoto(window, SIZE);
  const points = Array.from({ length: POINTS }, (_, i) => place(flat[3 * i], flat[3 * i + 1]));

  const bone = (from: number, to: number) =>
    [0, 1, 2].map((axis) => shape[3 * to + axis] - shape[3 * from + axis]);
  const length = (vector: number[]) => Math.hypot(...vector) || Number.EPSILON;
  const reach = KNUCKLES.map(
    (knuckle) => length(bone(WRIST, knuckle + TO_TIP)) / length(bone(WRIST, knuckle)),
  );
  const [index, , , little] = KNUCKLES.map((knuckle) => bone(knuckle, knuckle + TO_TIP));
  const spread = degrees(Math.acos(clamp(dot(index, little) / length(index) / length(little), -1, 1)));
  return { box: boundsOf(points), confidence: presence[0], points, reach, spread };
}
