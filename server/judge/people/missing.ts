import { isInPhoto, listOtherFrames } from './frames';
import { computePositionAgreement } from './similarity';
import type { HintedPhoto, Observation, Track } from './types';

/** Clear faces score above this with the mesh. A shape that only resembles a face in one frame does not. */
const MIN_PRESENCE_LOGIT = 14;

const hasClearFace = (track: Track) => track.some(({ face }) => face.presenceLogit >= MIN_PRESENCE_LOGIT);

/** The subjects who are in at least half the frames of `photo`'s scene and group, and not in `photo`. */
export function findMissingTracks(
  photo: HintedPhoto,
  photos: HintedPhoto[],
  subjectTracks: Track[],
): Track[] {
  const listPresentTracks = (frame: HintedPhoto) => subjectTracks.filter((track) => isInPhoto(track, frame));
  const presentTracks = listPresentTracks(photo);
  // Different people who take turns in front of one backdrop are not missing from each other's photos.
  const frames = listOtherFrames(photo, photos).filter(
    (frame) => presentTracks.length === 0 || presentTracks.some((track) => isInPhoto(track, frame)),
  );
  const countFrames = (track: Track) => frames.filter((frame) => isInPhoto(track, frame)).length;
  // The head count bounds the result, so that a face that failed to match is not reported as a missing person.
  const maxMissingCount = Math.max(
    0,
    ...frames.map((frame) => listPresentTracks(frame).length - presentTracks.length),
  );

  return subjectTracks
    .filter(hasClearFace)
    .filter((track) => !presentTracks.includes(track) && countFrames(track) >= (frames.length + 1) / 2)
    .sort((a, b) => countFrames(b) - countFrames(a))
    .slice(0, maxMissingCount);
}

/** An unmatched face where a missing subject stood is probably that subject, obscured, and is not a passer-by. */
export const isAtMissingPosition = (observation: Observation, missingTracks: Track[]): boolean =>
  missingTracks.flat().some((other) => computePositionAgreement(observation, other) > 0);
