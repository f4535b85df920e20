import type { ContentType } from '@winnow/contract';

import { area } from '../geometry';
import { maxBy, mean } from '../numbers';
import type { Measurements } from '../vision/measure';
import type { PhotoPeople } from './people';
import { findClearestCopy, listSceneFrames } from './scene/sameScene';

type Photo = Measurements & { people: PhotoPeople };

const TYPES_WITHOUT_PEOPLE = ['landscape', 'pet', 'object'] as const;

/** Nearly all person detections with this confidence are real. */
const MIN_PERSON_CONFIDENCE = 0.5;
/** A person without a visible face who covers less of the photo than this is part of the scenery. */
const MIN_PERSON_AREA_FRACTION = 0.06;
/** The weight of the whole set's mean content score. It decides ambiguous photos and no clear ones. */
const SET_WEIGHT = 0.4;

function countPeople(photo: Photo): number {
  const { subjects, missing } = photo.people;
  if (subjects.length > 0) return subjects.length + missing.length;
  const bodies = photo.scene.objects.filter(
    ({ kind, box, confidence }) =>
      kind === 'person' &&
      confidence >= MIN_PERSON_CONFIDENCE &&
      area(box) >= MIN_PERSON_AREA_FRACTION * area(photo),
  );
  return bodies.length;
}

function classifyPhoto(photo: Photo, set: Photo[]): ContentType {
  const personCount = countPeople(photo);
  if (personCount > 0) return personCount > 1 ? 'group' : 'single';
  const sceneFrames = listSceneFrames(photo, set);
  return (
    maxBy(TYPES_WITHOUT_PEOPLE, (type) => {
      const getScore = (frame: Photo) => findClearestCopy(frame, set).scene.contentScores[type];
      return mean(sceneFrames.map(getScore)) + SET_WEIGHT * mean(set.map(getScore));
    }) ?? 'object'
  );
}

/** The content type of each photo. A blurred or dark frame takes the type of its clearest copy. */
export const classifyContentTypes = (photos: Photo[]): ContentType[] =>
  photos.map((photo) => classifyPhoto(findClearestCopy(photo, photos), photos));
