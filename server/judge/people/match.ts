import { mean } from '../../numbers';
import { isSameScene } from '../scene/sameScene';
import { isInPhoto } from './frames';
import { computeMatchLogOdds } from './similarity';
import type { HintedPhoto, Observation, Track } from './types';

/** A matching pair joins two tracks unless their pairs average below this, so one look-alike cannot chain people. */
const MIN_MEAN_LOG_ODDS = -1;
/** In two photos of one group, the faces that remain unmatched are probably the same people, turned or blurred. */
const MIN_LOG_ODDS_IN_GROUP = -3;

interface ObservationPair {
  first: Observation;
  second: Observation;
  logOdds: number;
}

/** Every pair of faces in different photos, the most likely match first. */
const scorePairs = (observations: Observation[]): ObservationPair[] =>
  observations
    .flatMap((first, index) =>
      observations
        .slice(index + 1)
        .filter((second) => second.photo !== first.photo)
        .map((second) => ({ first, second, logOdds: computeMatchLogOdds(first, second) })),
    )
    .sort((a, b) => b.logOdds - a.logOdds);

/** Joins the tracks of each pair in turn, unless they share a photo or average below `minMeanLogOdds`. */
function mergeTracks(tracks: Track[], pairs: ObservationPair[], minMeanLogOdds: number): Track[] {
  const trackByObservation = new Map(
    tracks.flatMap((track) => track.map((observation) => [observation, track])),
  );
  for (const { first, second } of pairs) {
    const [track, otherTrack] = [trackByObservation.get(first), trackByObservation.get(second)];
    if (!track || !otherTrack || track.some(({ photo }) => isInPhoto(otherTrack, photo))) continue;
    const logOdds = track.flatMap((observation) =>
      otherTrack.map((other) => computeMatchLogOdds(observation, other)),
    );
    if (mean(logOdds) < minMeanLogOdds) continue;
    const merged = [...track, ...otherTrack];
    for (const observation of merged) trackByObservation.set(observation, merged);
  }
  return [...new Set(trackByObservation.values())];
}

/** Groups a set's faces into one track per person: first the clear matches, then the rest of each group. */
export function matchFaces(photos: HintedPhoto[]): Track[] {
  const observations = photos.flatMap((photo) => photo.faces.map((face) => ({ photo, face })));
  const pairs = scorePairs(observations);
  const singleFaceTracks = observations.map((observation) => [observation]);
  const clearPairs = pairs.filter(({ logOdds }) => logOdds > 0);
  const tracks = mergeTracks(singleFaceTracks, clearPairs, MIN_MEAN_LOG_ODDS);

  const isSameGroup = (photo: HintedPhoto, other: HintedPhoto) =>
    (isSameScene(photo, other) || photo.faces.length === other.faces.length) &&
    tracks.some((track) => isInPhoto(track, photo) && isInPhoto(track, other));
  const groupPairs = pairs.filter(
    ({ first, second, logOdds }) => logOdds > MIN_LOG_ODDS_IN_GROUP && isSameGroup(first.photo, second.photo),
  );
  return mergeTracks(tracks, groupPairs, MIN_LOG_ODDS_IN_GROUP);
}
