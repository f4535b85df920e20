import type { ContentType } from '@winnow/contract';

import { area } from '../geometry';
import type { Measurements } from '../vision/measure';
import type { Cast } from './people';

/** A thing that covers less of the photo than this is part of the view. */
const SUBJECT_SHARE = 0.08;

/** What each photo is of. */
export function contentTypes(photos: (Measurements & { cast: Cast })[]): ContentType[] {
  return photos.map((photo) => {
    const people = photo.cast.subjects.length;
    if (people > 0) return people > 1 ? 'group' : 'single';
    const subject = photo.scene.objects.find(({ box }) => area(box) > SUBJECT_SHARE * area(photo));
    if (!subject) return 'landscape';
    return subject.kind === 'cat' || subject.kind === 'dog' ? 'pet' : 'object';
  });
}
