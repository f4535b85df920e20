import { fileExtension } from '@/utils/fileExtension';

/** Each holds one folder a comparison, named by its id. */
export const THUMBNAILS = 'thumbnails';
export const ORIGINALS = 'originals';

export const thumbnailPath = (comparisonId: string, pickNumber: number): string =>
  `${THUMBNAILS}/${comparisonId}/${pickNumber}.jpg`;

/** The extension follows the type, because Android's picker names a HEIC file `.jpeg`. */
export const originalPath = (comparisonId: string, pickNumber: number, mimeType: string): string =>
  `${ORIGINALS}/${comparisonId}/photo-${pickNumber}.${fileExtension(mimeType)}`;
