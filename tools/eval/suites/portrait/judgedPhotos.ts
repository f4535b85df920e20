import type { FlawCode, JudgedPhoto } from '@winnow/contract';
import sharp from 'sharp';

import type { LabelledPhoto } from '../../data';
import { shareOf } from '../../figures';
import type { Context } from '../../suite';

export interface JudgedTile extends LabelledPhoto {
  caption: string;
  result: JudgedPhoto;
}

/** Judges each photo without a set. */
export const judgeEachPhoto = ({ engine }: Context, photos: LabelledPhoto[]): Promise<JudgedTile[]> =>
  Promise.all(
    photos.map(async (photo) => ({
      ...photo,
      caption: photo.name,
      result: await engine.judgeAlone(photo.jpeg),
    })),
  );

export const hasAnyFlaw = ({ result }: JudgedTile, flaws: FlawCode[]): boolean =>
  result.flaws.some((flaw) => flaws.includes(flaw));

export const computeFlagRate = (photos: JudgedTile[], flaws: FlawCode[]) => ({
  ...shareOf(photos.map((photo) => hasAnyFlaw(photo, flaws))),
  lowerIsBetter: true,
});

export const resizePhoto = async (photo: LabelledPhoto, width: number): Promise<LabelledPhoto> => ({
  ...photo,
  jpeg: await sharp(photo.jpeg).resize(width).jpeg({ quality: 70 }).toBuffer(),
});
