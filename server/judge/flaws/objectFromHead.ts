import { centre, overlap, type Box } from '../../geometry';
import { maxBy, ramp } from '../../numbers';
import type { Sprout } from '../../vision/bodies';
import type { DetectedObject, ObjectKind } from '../../vision/scene';
import { createSubjectCheck, type Detection } from '../bodies/detection';

const UPRIGHT_THINGS: ObjectKind[] = ['potted plant', 'vase', 'traffic light', 'stop sign', 'parking meter'];
/** Over a row of heads something always lines up, so it must stand out this much more for each head past two. */
const LEVELS_A_HEAD = 8;

/** Against a plain sky a faint post shows; among other lines, or with little of it in the frame, a bold one does not. */
function bandSign({ box, head, contrast, unevenness }: Sprout, people: number): Detection {
  const shortness = ramp(box.height / head.height, 0.8, 0.2);
  const standsOut = contrast - (0.6 + 2.4 * shortness) * unevenness - LEVELS_A_HEAD * Math.max(0, people - 2);
  return { evidence: ramp(standsOut, 10, 30), box };
}

/** A named thing about as wide as the head, which begins behind it and ends well above it. */
function thingSign({ box, confidence }: DetectedObject, head: Box): Detection {
  const evidence = Math.min(
    ramp(confidence, 0.3, 0.5),
    ramp(Math.abs(centre(box).x - centre(head).x) / head.width, 0.5, 0.25),
    ramp(box.width / head.width, 3, 2),
    ramp((head.y - box.y) / head.height, 0.9, 1.3),
    ramp((head.y - box.y - box.height) / head.height, 0.7, 0.4),
  );
  return { evidence, box };
}

export const checkObjectFromHead = createSubjectCheck(
  'object_from_head',
  32,
  ({ head }, { bodies, scene, cast }) => {
    const bands = bodies.sprouts.filter((sprout) => overlap(sprout.head, head) > 0.5);
    const things = scene.objects.filter(({ kind }) => UPRIGHT_THINGS.includes(kind));
    const signs = [
      ...bands.map((band) => bandSign(band, cast.subjects.length)),
      ...things.map((thing) => thingSign(thing, head)),
    ];
    return maxBy(signs, ({ evidence }) => evidence);
  },
);
