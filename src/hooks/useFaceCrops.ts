import { useEffect, useState } from 'react';

import { useServices } from '@/services/context';
import { discardAll } from '@/services/discardAll';
import { cropFaces, type FaceCrops } from '@/services/evidence/faceCrops';
import { locateOriginal } from '@/store/photoFiles';
import type { ComparedPhoto } from '@/types';
import { logFailure } from '@/utils/logFailure';

/** By photo id: undefined until that photo's turn, and null where its original could not be read. */
export type CropsByPhoto = Partial<Record<string, FaceCrops | null>>;

/**
 * Close-ups of at most `side` pixels. The photos take turns, so one original is in memory at a time,
 * and the files are deleted when the screen closes.
 */
export function useFaceCrops(photos: ComparedPhoto[], side: number): CropsByPhoto {
  const services = useServices();
  const [cropsByPhoto, setCropsByPhoto] = useState<CropsByPhoto>({});

  useEffect(() => {
    let isWanted = true;
    const made: string[] = [];

    async function crop(photo: ComparedPhoto) {
      const original = await locateOriginal(services, photo);
      return original.state === 'present' ? cropFaces(services, photo, original.uri, side) : null;
    }

    async function cropInTurn() {
      for (const photo of photos.filter(({ subjects }) => subjects?.length)) {
        const crops = (await crop(photo).catch(logFailure('Cropping faces'))) ?? null;
        made.push(...(crops?.values() ?? []));
        if (!isWanted) return;
        setCropsByPhoto((known) => ({ ...known, [photo.id]: crops }));
      }
    }

    const finished = cropInTurn();
    return () => {
      isWanted = false;
      setCropsByPhoto({});
      void finished.then(() => discardAll(services.files, made));
    };
  }, [services, photos, side]);

  return cropsByPhoto;
}
