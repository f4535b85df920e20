import { centre } from '../../geometry';
import { mean } from '../../numbers';
import { isRealPerson } from './depictions';
import { assessEyes } from './eyeState';
import { isUnconfirmedDetection } from './falseDetections';
import { matchFaces } from './match';
import { findMissingTracks, isAtMissingPosition } from './missing';
import { selectSubjectTracks } from './subjects';
import type { HintedPhoto, PhotoPeople, Track } from './types';

export type { PhotoPeople, Subject } from './types';

const computeMeanX = (track: Track) => mean(track.map(({ face, photo }) => centre(face.box).x / photo.width));

/** Returns who is in each of `photos`. Subjects are numbered from left to right by their mean position. */
export function identifyPeople(photos: HintedPhoto[]): PhotoPeople[] {
  const tracks = matchFaces(photos).filter(
    (track) => isRealPerson(track) && !isUnconfirmedDetection(track, photos),
  );
  const subjectTracks = selectSubjectTracks(tracks, photos).sort((a, b) => computeMeanX(a) - computeMeanX(b));
  const getPersonNumber = (track: Track) => subjectTracks.indexOf(track) + 1;

  const bystanders = tracks.filter((track) => !subjectTracks.includes(track)).flat();
  const subjects = subjectTracks.flatMap((track) => {
    const frames = track.map(({ face }) => face);
    const assessments = assessEyes(track);
    return track.map(({ photo, face }, index) => ({
      photo,
      subject: { person: getPersonNumber(track), face, frames, ...assessments[index] },
    }));
  });

  return photos.map((photo) => {
    const missingTracks = findMissingTracks(photo, photos, subjectTracks);
    return {
      subjects: subjects
        .filter((entry) => entry.photo === photo)
        .map(({ subject }) => subject)
        .sort((a, b) => centre(a.face.box).x - centre(b.face.box).x),
      bystanders: bystanders
        .filter((entry) => entry.photo === photo && !isAtMissingPosition(entry, missingTracks))
        .map(({ face }) => face),
      missing: missingTracks.map(getPersonNumber),
    };
  });
}
