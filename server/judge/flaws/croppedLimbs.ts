import { boundsOf, distance, padded, type Point, type Size } from '../../geometry';
import { maxBy, ramp } from '../../numbers';
import type { Side } from '../../vision/bodies';
import { areSeen } from '../bodies/anatomy';
import { posersOf, type Poser } from '../bodies/posers';
import { personFlaw, type Sign } from '../bodies/steady';
import type { Shot } from '../shot';

const roomAround = ({ x, y }: Point, { width, height }: Size) => Math.min(x, y, width - x, height - y);

/** Where the person's outline meets the frame, nearest to a point. */
const exitNear = (point: Point, { bodies }: Shot) => maxBy(bodies.exits, (exit) => -distance(exit, point));

const worseSide =
  (read: (side: Side, faceWidth: number, shot: Shot) => Sign | undefined) =>
  ({ skeleton, head }: Poser, shot: Shot) =>
    maxBy(
      skeleton?.sides.flatMap((side) => read(side, head.width, shot) ?? []) ?? [],
      ({ evidence }) => evidence,
    );

/** The frame ends between the knee and the sole. Above the knee it is an ordinary portrait. */
export const cutFoot = personFlaw(
  'foot_cut',
  24,
  worseSide(({ shoulder, hip, knee, ankle }, faceWidth, shot) => {
    const exit = exitNear(areSeen(ankle) ? ankle : knee, shot);
    if (!exit || !areSeen(hip, knee)) return undefined;
    const thigh = distance(hip, knee) || 1;
    // A row of people is often framed at the knees, so there the cut must be lower.
    const lowest = posersOf(shot).length > 2 ? 0.45 : -0.15;
    const evidence = Math.min(
      // Of a knee just outside the frame, the model guesses one at the edge, on too short a thigh.
      ramp((thigh + roomAround(knee, shot)) / distance(shoulder, hip), 0.45, 0.65),
      ramp(distance(knee, exit) / thigh, lowest, lowest + 0.2),
      // A foot takes up a fifth of a thigh's length below the ankle.
      areSeen(ankle)
        ? ramp(distance(ankle, exit) / thigh, 0.3, 0.15)
        : ramp(distance(knee, exit) / thigh, 1.2, 0.9),
    );
    return { evidence, box: padded(boundsOf([knee, exit]), faceWidth / 2) };
  }),
);

/** The whole forearm shows, and the hand does not. An arm that leaves nearer the elbow is an ordinary portrait or selfie. */
export const cutHand = personFlaw(
  'hand_cut',
  20,
  worseSide(({ shoulder, elbow, wrist }, faceWidth, shot) => {
    const exit = exitNear(wrist, shot);
    if (!exit || !areSeen(shoulder, elbow, wrist)) return undefined;
    const forearm = distance(elbow, wrist) || 1;
    // The knuckles lie a third of a forearm past the wrist.
    const knuckles = { x: wrist.x + (wrist.x - elbow.x) / 3, y: wrist.y + (wrist.y - elbow.y) / 3 };
    const evidence = Math.min(
      ramp(elbow.confidence, 0.3, 0.5),
      ramp(forearm / Math.max(distance(shoulder, elbow), faceWidth), 0.6, 0.8),
      ramp(roomAround(knuckles, shot) / forearm, 0, -0.15),
      ramp(distance(wrist, exit) / forearm, 0.5, 0.3),
    );
    return { evidence, box: padded(boundsOf([wrist, exit]), faceWidth / 2) };
  }),
);
