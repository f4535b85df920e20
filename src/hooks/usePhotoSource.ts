import { useEffect, useState } from 'react';

import { useServices } from '@/services/context';
import { locateOriginal } from '@/store/photoFiles';
import { refreshThumbnailUri, useThumbnailStore } from '@/store/thumbnailStore';
import type { ComparedPhoto, Original } from '@/types';

const CHECKING = { state: 'checking' } as const;

/** The URI of the 256 px copy: undefined until its first lookup ends, and null if the file is missing. */
export function useThumbnail({ thumbPath }: ComparedPhoto): string | null | undefined {
  const { files } = useServices();

  useEffect(() => {
    void refreshThumbnailUri(files, thumbPath);
  }, [files, thumbPath]);

  return useThumbnailStore((urisByPath) => urisByPath[thumbPath]);
}

/** Whether the original is still there, kept up to date as the gallery changes. */
export function useOriginal({ assetId, assetUri }: ComparedPhoto): Original | typeof CHECKING {
  const services = useServices();
  const [found, setFound] = useState<Partial<Record<string, Original>>>({});

  useEffect(() => {
    async function check() {
      const original = await locateOriginal(services, { assetId, assetUri });
      setFound((known) => ({ ...known, [assetUri]: original }));
    }
    void check();
    return services.gallery.subscribe(check);
  }, [services, assetId, assetUri]);

  return found[assetUri] ?? CHECKING;
}
