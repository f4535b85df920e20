import type { FlawCode } from '@winnow/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnounce, useHaptics } from '@/components/ui';
import { getBaseline } from '@/services/evidence/baseline';
import { findSubject, getFlawBoxes } from '@/services/evidence/regions';
import type { ComparedPhoto } from '@/types';
import { unionOf } from '@/utils/boxes';

import { useZoom } from './useZoom';

/** The state of Photo Detail, and the actions that its gestures and its buttons have in common. */
export function useViewer(photos: ComparedPhoto[], photo: ComparedPhoto, initialPerson?: number) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const announce = useAnnounce();
  const initialSubject = initialPerson === undefined ? undefined : findSubject(photo, initialPerson);
  const zoomState = useZoom(photo, initialSubject?.box);
  const [isFlipped, setIsFlipped] = useState(false);
  const [highlightedFlaw, setHighlightedFlaw] = useState<FlawCode>();
  const [isExpanded, setIsExpanded] = useState(false);
  const baseline = getBaseline(photo, photos);

  return {
    ...zoomState,
    photos,
    photo,
    baseline,
    visiblePhoto: isFlipped ? baseline : photo,
    isFlipped,
    isExpanded,
    setIsExpanded,
    highlightedFlaw,

    showRank(rank: number) {
      setHighlightedFlaw(undefined);
      setIsFlipped(false);
      router.setParams({ id: photos[rank - 1].id });
    },
    setFlipped(value: boolean) {
      haptics.tick();
      setIsFlipped(value);
    },
    /** `flaw` must have at least one box. */
    toggleHighlight(flaw: FlawCode) {
      if (flaw === highlightedFlaw) {
        setHighlightedFlaw(undefined);
        zoomState.resetZoom();
        return;
      }
      setHighlightedFlaw(flaw);
      zoomState.zoomToBox(unionOf(getFlawBoxes(photo, flaw)));
      announce(t('photo.flawHighlighted', { flaw: t(`flaws.${flaw}`) }));
    },
  };
}

export type Viewer = ReturnType<typeof useViewer>;
