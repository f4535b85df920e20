import { listOtherFrames } from './frames';
import type { HintedPhoto, Track } from './types';

/** Clear faces exceed at least one of these: the detector's confidence, or the mesh's presence logit. */
const MIN_CLEAR_CONFIDENCE = 0.7;
const MIN_CLEAR_PRESENCE_LOGIT = 8;

/** True for a weak detection that none of the other frames of its scene in `photos` confirms. */
export function isUnconfirmedDetection(track: Track, photos: HintedPhoto[]): boolean {
  if (track.length > 1) return false;
  const [{ face, photo }] = track;
  if (face.confidence >= MIN_CLEAR_CONFIDENCE || face.presenceLogit >= MIN_CLEAR_PRESENCE_LOGIT) return false;
  return listOtherFrames(photo, photos).length > 0;
}
