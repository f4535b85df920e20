import type { Shot } from '../shot';
import { listRetakes, smoothAcrossRetakes } from './retakes';

/** Each detected background object adds this much, up to about one shelf of objects. */
const CLUTTER_PER_OBJECT = 0.01;
const MAX_OBJECT_COUNT = 10;
/** Handheld retakes of one scene differ by up to this much. */
const CLUTTER_NOISE = 0.07;

const computeFrameClutter = ({ bodies: { backdrop } }: Shot) =>
  backdrop ? backdrop.busyness + CLUTTER_PER_OBJECT * Math.min(MAX_OBJECT_COUNT, backdrop.things) : 0;

export const computeClutter = (shot: Shot, set: Shot[]): number =>
  smoothAcrossRetakes(
    computeFrameClutter(shot),
    listRetakes(shot, set).map(computeFrameClutter),
    CLUTTER_NOISE,
  );
