import { useEffect, useState } from 'react';

import { useServices } from '@/services/context';
import { locateFile, locateOriginal } from '@/store/photoFiles';
import type { ComparedPhoto, Original } from '@/types';

const CHECKING = { state: 'checking' } as const;

/** The address of the 256 px copy: undefined while it is looked up, and null if it is lost. */
export function useThumbnail({ thumbPath }: ComparedPhoto): string | null | undefined {
  const { files } = useServices();
  const [found, setFound] = useState<Partial<Record<string, string | null>>>({});

  useEffect(() => {
    void locateFile(files, thumbPath).then((uri) => setFound((known) => ({ ...known, [thumbPath]: uri })));
  }, [files, thumbPath]);

  return found[thumbPath];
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
