import type { ContentType } from '@winnow/contract';

import { area, overlap } from '../geometry';
import { maxBy, mean, median, ramp, sum } from '../numbers';
import type { Measurements } from '../vision/measure';
import type { DetectedObject } from '../vision/scene';
import type { PhotoPeople } from './people';
import { findClearestCopy, listSeriesFrames } from './scene/sameScene';
import { ANIMAL_KINDS } from './scene/subject';

type Photo = Measurements & { people: PhotoPeople };

const TYPES_WITHOUT_PEOPLE = ['landscape', 'pet', 'object'] as const;

/** People are the subject from this prominence, on a scale of 0–1. */
const MIN_PROMINENCE = 0.5;
/** The square root of the faces' fraction of the photo: a distant tourist, and a full-length portrait. */
const FACE_SIZE_RANGE = [0.02, 0.05] as const;
/** The same two cases, as a person box's fraction of the photo. */
const BODY_AREA_RANGE = [0.01, 0.09] as const;
/** Towers and statues are detected as people at the first confidence, and seldom at the second. */
const BODY_CONFIDENCE_RANGE = [0.4, 0.62] as const;
/** Added to the confidence where the pose model also finds a body. */
const SKELETON_CONFIDENCE_BONUS = 0.1;
/** A person box this close to the top edge, in photo heights, has its head out of frame. */
const HEADLESS_MARGIN = 0.015;
/** A headless person smaller than this is incidental, such as a diner behind a plate. */
const MIN_HEADLESS_AREA_FRACTION = 0.35;
/** Above this object score, a person detection without a skeleton is a hand that holds the object. */
const CLEAR_OBJECT_SCORE = 0.7;
/** Weaker detections of animals other than cats and dogs are mostly rocks and clouds. */
const MIN_RARE_ANIMAL_CONFIDENCE = 0.35;
/** Two detections with this intersection over union and this confidence ratio are rival labels for one object. */
const SAME_OBJECT_OVERLAP = 0.5;
const RIVAL_CONFIDENCE_RATIO = 0.9;
/** The weight of the whole set's mean content score. It decides ambiguous photos and no clear ones. */
const SET_WEIGHT = 0.4;

function computeFaceProminence(photo: Photo): number {
  const faceArea = sum(photo.people.subjects.map(({ face }) => area(face.box)));
  return ramp(Math.sqrt(faceArea / area(photo)), ...FACE_SIZE_RANGE);
}

function computeBodyProminence({ box, confidence }: DetectedObject, photo: Photo): number {
  const areaFraction = area(box) / area(photo);
  if (box.y < HEADLESS_MARGIN * photo.height && areaFraction < MIN_HEADLESS_AREA_FRACTION) return 0;
  const hasSkeleton = photo.bodies.skeletons.length > 0;
  if (!hasSkeleton && photo.scene.contentScores.object > CLEAR_OBJECT_SCORE) return 0;
  return (
    ramp(areaFraction, ...BODY_AREA_RANGE) *
    ramp(hasSkeleton ? confidence + SKELETON_CONFIDENCE_BONUS : confidence, ...BODY_CONFIDENCE_RANGE)
  );
}

const listBodyProminences = (photo: Photo) =>
  photo.scene.objects
    .filter(({ kind }) => kind === 'person')
    .map((body) => computeBodyProminence(body, photo));

const computeProminence = (photo: Photo) =>
  Math.min(1, computeFaceProminence(photo) + Math.max(0, ...listBodyProminences(photo)));

/** Clear cases decide for themselves. A small or faceless person follows the majority of the series. */
function hasPeopleAsSubject(photo: Photo, series: Photo[]): boolean {
  if (computeFaceProminence(photo) === 1) return true;
  const { subjects, missing } = photo.people;
  if (subjects.length + missing.length + listBodyProminences(photo).length === 0) return false;
  return mean(series.map(computeProminence)) > MIN_PROMINENCE;
}

function countPeople(photo: Photo, series: Photo[]): number {
  const countSubjects = ({ people }: Photo) => people.subjects.length + people.missing.length;
  if (countSubjects(photo) > 0) return countSubjects(photo);
  const countBodies = (frame: Photo) =>
    listBodyProminences(frame).filter((prominence) => prominence > MIN_PROMINENCE).length;
  return median(series.map((frame) => countSubjects(frame) || countBodies(frame)));
}

/** An animal that the detector does not take for a person, so that a missed face is never called a pet. */
function hasAnimal({ scene: { objects } }: Photo): boolean {
  const isLikelyPerson = (animal: DetectedObject) =>
    objects.some(
      ({ kind, box, confidence }) =>
        kind === 'person' &&
        confidence > RIVAL_CONFIDENCE_RATIO * animal.confidence &&
        overlap(box, animal.box) > SAME_OBJECT_OVERLAP,
    );
  const isAnimal = ({ kind, confidence }: DetectedObject) =>
    kind === 'cat' ||
    kind === 'dog' ||
    (ANIMAL_KINDS.includes(kind) && confidence >= MIN_RARE_ANIMAL_CONFIDENCE);
  return objects.some((detection) => isAnimal(detection) && !isLikelyPerson(detection));
}

function classifyPhoto(photo: Photo, series: Photo[], set: Photo[]): ContentType {
  if (hasPeopleAsSubject(photo, series)) return countPeople(photo, series) > 1 ? 'group' : 'single';
  const candidates = TYPES_WITHOUT_PEOPLE.filter((type) => type !== 'pet' || series.some(hasAnimal));
  const bestType = maxBy(candidates, (type) => {
    const getScore = ({ scene }: Photo) => scene.contentScores[type];
    return mean(series.map(getScore)) + SET_WEIGHT * mean(set.map(getScore));
  });
  return bestType ?? 'object';
}

/** The content type of each photo. A blurred or dark frame is represented by its clearest copy. */
export function classifyContentTypes(photos: Photo[]): ContentType[] {
  const representatives = photos.map((photo) => findClearestCopy(photo, photos));
  return representatives.map((photo) =>
    classifyPhoto(photo, listSeriesFrames(photo, representatives), representatives),
  );
}
