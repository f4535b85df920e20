import { useEffect } from 'react';

import { useServices } from '@/services/context';

/** Returns a function that sends its text to the screen reader. */
export const useAnnounce = () => useServices().system.announce;

/** Announces `text` on mount and whenever it changes. */
export function useAnnouncement(text: string | undefined): void {
  const announce = useAnnounce();
  useEffect(() => {
    if (text) announce(text);
  }, [announce, text]);
}
