import type { UnitBox } from '@winnow/contract';

export interface Size {
  width: number;
  height: number;
}

export interface ImageFile extends Size {
  uri: string;
}

/** A photo as it comes from the system picker. */
export interface PickedPhoto {
  /** The same for the same photo picked twice: its asset id, else a hash of its bytes. */
  id: string;
  /** The picker's temporary copy of the original. */
  uri: string;
  assetId: string | null;
  fileName: string | null;
  mimeType: string;
  /** Width times height, or 0 if the picker could not read the header. */
  pixelCount: number;
  takenAt: string | null;
}

/** `missing` was deleted from the gallery; `unknown` is out of Winnow's reach, and may still exist. */
export type Original = { state: 'present'; uri: string } | { state: 'missing' | 'unknown' };

/** Probabilities from 0 to 1, or null where the detector could not tell. */
interface Expression {
  leftEyeOpen: number | null;
  rightEyeOpen: number | null;
  smiling: number | null;
}

export interface DetectedFace extends Expression {
  box: UnitBox;
}

/** The phone's face check of one photo, with the lowest values among its faces. */
export interface FaceSignal extends Expression {
  photoId: string;
  /** Null where the check failed or cannot run. */
  faceCount: number | null;
  faces: DetectedFace[];
}
