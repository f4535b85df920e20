import type { ContentType, FlawCode, FlawPlace, Purpose, Subject, Verdict } from '@winnow/contract';

export interface ComparedPhoto {
  id: string;
  comparisonId: string;
  /** The gallery's id of the original, or null where the gallery could not name it. */
  assetId: string | null;
  /** The original's address in the gallery or, with no `assetId`, the relative path of Winnow's copy. */
  assetUri: string;
  /** Relative path of the 256 px JPEG. */
  thumbPath: string;
  /** Its place among the photos that the user picked, from 1. */
  pickNumber: number;
  /** ISO time of capture, where the photo tells it. */
  takenAt: string | null;
  /** Pixels of the upright original. */
  width: number;
  height: number;
  mimeType: string;

  rank: number;
  score: number;
  verdict: Verdict;
  contentType: ContentType;

  face: number | null;
  pose: number | null;
  background: number;
  technical: number;
  impact: number;

  flaws: FlawCode[];
  reason: string;
  notes: string[];
  duplicateOfRank: number | null;
  subjects?: Subject[];
  flawPlaces?: FlawPlace[];
}

export interface Comparison {
  id: string;
  createdAt: string;
  purpose: Purpose;
  photoCount: number;
  winnerPhotoId: string;
  /** The photo that the user marked as their own pick. */
  myPickPhotoId: string | null;
  status: 'pending' | 'done' | 'failed';
  errorCode: string | null;
  modelVersion: string;
  /** In rank order, so the first is the winner. */
  photos: ComparedPhoto[];
}
