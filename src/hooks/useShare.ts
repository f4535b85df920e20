import { create } from 'zustand';

import { useServices } from '@/services/context';
import { FULL_SIZE_COPY, makeCopy } from '@/services/copies';
import { locateOriginal } from '@/store/photoFiles';
import type { ComparedPhoto } from '@/types';

/** One flag for the whole app: Android throws if a share starts during another. */
const useIsSharing = create(() => false);

async function unlessSharing(share: () => Promise<void>) {
  if (useIsSharing.getState()) return;
  useIsSharing.setState(true);
  try {
    await share();
  } finally {
    useIsSharing.setState(false);
  }
}

/** Each action ignores a double tap, and rejects if the photo could not be shared. */
export function useShare() {
  const services = useServices();
  const { sharing, imaging } = services;

  async function originalUri(photo: ComparedPhoto) {
    const original = await locateOriginal(services, photo);
    if (original.state !== 'present') throw new Error(`The original is ${original.state}.`);
    return original.uri;
  }

  return {
    isSharing: useIsSharing(),
    share: (photo: ComparedPhoto) =>
      unlessSharing(async () => sharing.share(await originalUri(photo), photo.mimeType)),
    shareWithoutLocation: (photo: ComparedPhoto) =>
      unlessSharing(async () => {
        const copy = await makeCopy(imaging, await originalUri(photo), FULL_SIZE_COPY);
        await sharing.shareAndDiscard(copy.uri);
      }),
    shareJpeg: (uri: string) => unlessSharing(() => sharing.share(uri, 'image/jpeg')),
  };
}
