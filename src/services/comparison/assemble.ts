import { FACE_FLAWS, type CompareReply, type JudgedPhoto, type Purpose } from '@winnow/contract';
import { randomUUID } from 'expo-crypto';

import type { ComparedPhoto, Comparison, FaceSignal } from '@/types';

import { originalPath, thumbnailPath } from '../history/paths';
import type { PreparedPhoto } from './prepare';

export type CheckedPhoto = PreparedPhoto & { faceSignal: FaceSignal };

/** A photo's id starts with its comparison's, so that a link to a photo finds its record. */
export const comparisonIdOf = (photoId: string): string => photoId.split('_')[0];

const withoutFaceFlaws = (judged: JudgedPhoto): JudgedPhoto => ({
  ...judged,
  flaws: judged.flaws.filter((flaw) => !FACE_FLAWS.includes(flaw)),
  flawPlaces: judged.flawPlaces?.filter(({ flaw }) => !FACE_FLAWS.includes(flaw)),
});

function comparedPhoto(comparisonId: string, photo: CheckedPhoto, judged: JudgedPhoto): ComparedPhoto {
  const { assetId, pickNumber, takenAt, width, height, mimeType } = photo;
  return {
    id: `${comparisonId}_${pickNumber}`,
    comparisonId,
    assetId,
    assetUri: assetId ?? originalPath(comparisonId, pickNumber, mimeType),
    thumbPath: thumbnailPath(comparisonId, pickNumber),
    pickNumber,
    takenAt,
    width,
    height,
    mimeType,
    ...(photo.faceSignal.faceCount === 0 ? withoutFaceFlaws(judged) : judged),
  };
}

/** Joins the photos that were sent with the reply's entries, which come in the same order. */
export function assembleComparison(sent: CheckedPhoto[], purpose: Purpose, reply: CompareReply): Comparison {
  const id = randomUUID();
  const photos = sent
    .map((photo, index) => comparedPhoto(id, photo, reply.photos[index]))
    .sort((a, b) => a.rank - b.rank);
  return {
    id,
    createdAt: new Date().toISOString(),
    purpose,
    photoCount: photos.length,
    winnerPhotoId: photos[0].id,
    myPickPhotoId: null,
    status: 'done',
    errorCode: null,
    modelVersion: reply.modelVersion,
    photos,
  };
}
