import { centre, distance } from '../../geometry';
import { mean, ramp } from '../../numbers';
import { isInPhoto, listOtherFrames } from './frames';
import type { HintedPhoto, Observation, Track } from './types';

/** The fraction of a face's prominence that each sign of a passer-by removes. No single sign decides. */
const PROMINENCE_LOSS = { turnedAway: 0.25, defocused: 0.35, atEdge: 0.2, transient: 0.3, unsmiling: 0.15 };
/** Of the photo's most prominent face. Back rows of posed groups reach this, and people behind them do not. */
const MIN_PROMINENCE_RATIO = 0.5;
/** Within `NEIGHBOUR_DISTANCE` of a subject, a face needs only this ratio to that subject's prominence. */
const MIN_NEIGHBOUR_RATIO = 0.62;
/** In the subject's face widths, between face centres: people who pose shoulder to shoulder are closer. */
const NEIGHBOUR_DISTANCE = 3;
/** In a group selfie, friends are up to this many times as far from the camera as the person holding it. */
const MAX_SELFIE_DEPTH_RATIO = 4;
/** A face at arm's length is wider than this fraction of the photo's long side. */
const MIN_SELFIE_FACE_FRACTION = 0.18;
/** In pixels. If the main face is narrower, it shows no expression, and the people are part of the scenery. */
const MIN_MAIN_FACE_WIDTH = 18;

interface Candidate extends Observation {
  /** The fraction of the scene's other frames that show this person; 1 if there are none. */
  recurrence: number;
}

const computeFaceFraction = ({ face, photo }: Observation) =>
  face.box.width / Math.max(photo.width, photo.height);

/** Each sign is from 0 (absent) to 1. */
function measurePasserBySigns({ face, photo, recurrence }: Candidate): typeof PROMINENCE_LOSS {
  const maxSharpness = Math.max(...photo.faces.map(({ sharpness }) => sharpness));
  return {
    turnedAway: ramp(Math.abs(face.head.yaw), 25, 50),
    defocused: ramp(maxSharpness - face.sharpness, 0.3, 0.65),
    atEdge: ramp(Math.abs(centre(face.box).x / photo.width - 0.5), 0.3, 0.45),
    transient: 1 - recurrence,
    unsmiling: 1 - face.expression.smile,
  };
}

/** The product of what each sign leaves: 1 for someone who poses, and 0.23 with every sign of a passer-by. */
function computePosingFactor(candidate: Candidate): number {
  const signs = measurePasserBySigns(candidate);
  const names = Object.keys(PROMINENCE_LOSS) as (keyof typeof signs)[];
  return names.reduce((factor, name) => factor * (1 - PROMINENCE_LOSS[name] * signs[name]), 1);
}

const isNeighbour = ({ face }: Candidate, subject: Candidate) =>
  distance(centre(face.box), centre(subject.face.box)) <= NEIGHBOUR_DISTANCE * subject.face.box.width;

function isSelfieCompanion(candidate: Candidate, main: Candidate): boolean {
  const { turnedAway, defocused, transient, unsmiling } = measurePasserBySigns(candidate);
  return (
    computeFaceFraction(main) >= MIN_SELFIE_FACE_FRACTION &&
    candidate.face.box.width * MAX_SELFIE_DEPTH_RATIO >= main.face.box.width &&
    Math.max(turnedAway, defocused, transient, unsmiling) < 0.5
  );
}

/** Grows the group from the photo's most prominent face downwards. */
function selectPhotoSubjects(candidates: Candidate[]): Candidate[] {
  const [main, ...others] = candidates
    .map((candidate) => ({
      ...candidate,
      prominence: candidate.face.box.width * computePosingFactor(candidate),
    }))
    .sort((a, b) => b.prominence - a.prominence);
  if (!main || main.face.box.width < MIN_MAIN_FACE_WIDTH) return [];

  const subjects = [main];
  for (const candidate of others) {
    const isSubject =
      candidate.prominence >= MIN_PROMINENCE_RATIO * main.prominence ||
      isSelfieCompanion(candidate, main) ||
      subjects.some(
        (subject) =>
          isNeighbour(candidate, subject) && candidate.prominence >= MIN_NEIGHBOUR_RATIO * subject.prominence,
      );
    if (isSubject) subjects.push(candidate);
  }
  return subjects;
}

/** Separates subjects from passers-by. A person has one role in the whole set: that of at least half their frames. */
export function selectSubjectTracks(tracks: Track[], photos: HintedPhoto[]): Track[] {
  const subjectFaces = new Set(
    photos.flatMap((photo) => {
      const otherFrames = listOtherFrames(photo, photos);
      const candidates = tracks.flatMap((track) => {
        const recurrence = 1 - mean(otherFrames.map((frame) => Number(!isInPhoto(track, frame))));
        return track
          .filter((observation) => observation.photo === photo)
          .map((observation) => ({ ...observation, recurrence }));
      });
      return selectPhotoSubjects(candidates).map(({ face }) => face);
    }),
  );
  return tracks.filter(
    (track) => track.filter(({ face }) => subjectFaces.has(face)).length >= track.length / 2,
  );
}
