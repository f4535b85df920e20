import { mean } from '../../numbers';
import { computeMatchLogOdds } from './similarity';
import type { HintedPhoto, Track } from './types';

/** A matching pair joins two tracks unless their pairs average below this, so one look-alike cannot chain people. */
const MIN_MEAN_LOG_ODDS = -1;

/** Groups a set's faces into one track per person, by agglomerative clustering from the most certain pair down. */
export function matchFaces(photos: HintedPhoto[]): Track[] {
  const observations = photos.flatMap((photo) => photo.faces.map((face) => ({ photo, face })));
  const lowerTriangle = observations.map((observation, index) =>
    observations
      .slice(0, index)
      .map((other) =>
        other.photo === observation.photo ? -Infinity : computeMatchLogOdds(observation, other),
      ),
  );
  const getLogOdds = (first: number, second: number) =>
    lowerTriangle[Math.max(first, second)][Math.min(first, second)];
  const matches = lowerTriangle
    .flatMap((row, first) =>
      row.flatMap((logOdds, second) => (logOdds > 0 ? { first, second, logOdds } : [])),
    )
    .sort((a, b) => b.logOdds - a.logOdds);

  const clusterByIndex = observations.map((_, index) => [index]);
  for (const { first, second } of matches) {
    const [cluster, otherCluster] = [clusterByIndex[first], clusterByIndex[second]];
    if (cluster === otherCluster) continue;
    // Two faces of one photo make the mean -Infinity, so nobody is in a photo twice.
    const meanLogOdds = mean(
      cluster.flatMap((index) => otherCluster.map((otherIndex) => getLogOdds(index, otherIndex))),
    );
    if (meanLogOdds < MIN_MEAN_LOG_ODDS) continue;
    const merged = [...cluster, ...otherCluster].sort((a, b) => a - b);
    for (const index of merged) clusterByIndex[index] = merged;
  }
  return [...new Set(clusterByIndex)].map((cluster) => cluster.map((index) => observations[index]));
}
