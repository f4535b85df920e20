import type { PhotoHint } from '@winnow/contract';

import { ramp } from '../../numbers';
import type { Measurements } from '../../vision/measure';
import type { PhotoPeople, Subject } from './types';
import { matchPeople } from './match';

export type { PhotoPeople, PhotoPeople as Cast, Subject } from './types';
export { identifyPeople as castSet };

/** Works out who is in each photo of a set. */
export function identifyPeople(photos: Measurements[], _hints?: PhotoHint[]): PhotoPeople[] {
  const people = matchPeople(photos);
  return photos.map(({ faces }) => {
    const bystanders = faces.filter((face) => face.box.width < 0.45 * faces[0].box.width);
    const subjects = faces
      .filter((face) => !bystanders.includes(face))
      .sort((a, b) => a.box.x - b.box.x)
      .map((face): Subject => {
        const index = people.findIndex((frames) => frames.includes(face));
        const blink = ramp(face.eyes.opening, 0.17, 0.05);
        return {
          person: index + 1,
          face,
          frames: people[index],
          blink,
          eyes: blink >= 0.5 ? 'closed' : 'open',
        };
      });
    return { subjects, bystanders, missing: [] };
  });
}
