import { centre, contains, distance, type Box } from '../../geometry';
import { maxBy } from '../../numbers';

/** In a tight group a face lies in several person boxes, and belongs to the one whose top is nearest. */
export const findPersonBox = (faceBox: Box, personBoxes: Box[]): Box | undefined =>
  maxBy(
    personBoxes.filter((box) => contains(box, centre(faceBox))),
    (box) => -distance(centre(faceBox), { x: centre(box).x, y: box.y }),
  );
