import { centre, distance, suppressOverlaps } from '../../geometry';
import type { Face } from '../faces';
import type { Pixels } from '../image';
import type { Hand, Skeleton } from './body';
import { readHand, type HandPlace } from './hand';

const SEEN_WRIST = 0.2;
const WINDOW_FACES = 2.3;

function wristPlaces({ head, sides }: Skeleton): HandPlace[] {
  return sides
    .filter(({ wrist }) => wrist.confidence >= SEEN_WRIST)
    .map(({ elbow, wrist }) => {
      const heading = Math.atan2(wrist.y - elbow.y, wrist.x - elbow.x);
      const ahead = 0.45 * head.width;
      return {
        centre: { x: wrist.x + Math.cos(heading) * ahead, y: wrist.y + Math.sin(heading) * ahead },
        side: WINDOW_FACES * head.width,
        heading,
      };
    });
}

export async function findHands(photo: Pixels, skeletons: Skeleton[], faces: Face[]): Promise<Hand[]> {
  const places = [
    ...skeletons.flatMap(wristPlaces),
    ...faces.map((face) => ({
      centre: face.points.mouth,
      side: WINDOW_FACES * face.box.width,
      heading: -Math.PI / 2,
    })),
  ];
  const hands = [];
  for (const place of places.slice(0, 2)) hands.push(await readHand(photo, place));
  return suppressOverlaps(
    hands.filter(({ confidence }) => confidence >= 0.5),
    0.4,
  );
}
