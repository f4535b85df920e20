import { MAX_PHOTOS } from '@winnow/contract';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { useServices } from '@/services/context';
import { FREE_MAX_PHOTOS } from '@/services/quota';
import type { GalleryAccess } from '@/services/types';
import {
  addPhotos,
  keepFirstPhotos,
  movePhoto,
  removePhoto,
  useSelectionStore,
  type PickOutcome,
} from '@/store/selectionStore';
import { logFailure } from '@/utils/logFailure';
import { onForeground } from '@/utils/onForeground';

import { useIsPremium } from './usePremium';

/** The chosen photos. On the free tier they may pass `limit`, until the user upgrades or keeps fewer. */
export function useSelection() {
  const { files } = useServices();
  const photos = useSelectionStore((selection) => selection.photos);
  const limit = useIsPremium() ? MAX_PHOTOS : FREE_MAX_PHOTOS;
  const actions = useMemo(
    () => ({
      move: movePhoto,
      remove: (id: string) => removePhoto(files, id),
      keepFirst: (count: number) => keepFirstPhotos(files, count),
      clear: () => keepFirstPhotos(files, 0),
    }),
    [files],
  );
  return { photos, limit, ...actions };
}

/** `pick` opens the system picker and adds to the selection. `access` is null until it has asked. */
export function usePicking() {
  const { gallery, files } = useServices();
  const [access, setAccess] = useState<GalleryAccess | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const isOpen = useRef(false);

  const pick = useCallback(async (): Promise<PickOutcome> => {
    if (isOpen.current) return { added: 0, duplicates: 0, leftOut: 0 };
    isOpen.current = true;
    setIsPicking(true);
    try {
      setAccess(await gallery.requestAccess());
      return addPhotos(files, await gallery.pick());
    } finally {
      isOpen.current = false;
      setIsPicking(false);
    }
  }, [gallery, files]);

  // Android does not restart the app when access is granted in the system settings.
  useEffect(() => {
    if (access !== 'denied') return undefined;
    return onForeground(() => {
      gallery.requestAccess().then(setAccess, logFailure('Reading the photo permission'));
    });
  }, [access, gallery]);

  return { pick, isPicking, access };
}
