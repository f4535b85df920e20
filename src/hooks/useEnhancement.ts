import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/services/context';
import { createEnhancement } from '@/store/enhancementStore';

/** Enhances a photo for as long as the caller is mounted. Every way of leaving discards what was not kept. */
export function useEnhancement(photoId: string, originalUri: string) {
  const services = useServices();
  const { store, request, keep, leave } = useMemo(
    () => createEnhancement(services, photoId, originalUri),
    [services, photoId, originalUri],
  );

  useEffect(() => {
    void request();
    return () => void leave();
  }, [request, leave]);

  return { enhancement: useStore(store), retry: request, keep };
}
