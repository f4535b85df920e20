import type { FlawCode } from '@winnow/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { announce, useHaptics } from '@/components/ui';
import { placesOf, subjectOf } from '@/services/evidence/places';
import { rivalOf } from '@/services/evidence/rival';
import type { ComparedPhoto } from '@/types';
import { unionOf } from '@/utils/boxes';

import { useZoom } from './useZoom';

/** What Photo Detail is showing, and the moves that its gestures and its buttons share. */
export function useViewer(photos: ComparedPhoto[], photo: ComparedPhoto, firstPerson: number) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const view = useZoom(photo, subjectOf(photo, firstPerson)?.box);
  const [isFlipped, setIsFlipped] = useState(false);
  const [flaw, setFlaw] = useState<FlawCode>();
  const [isExpanded, setIsExpanded] = useState(false);
  const rival = rivalOf(photo, photos);

  return {
    ...view,
    photos,
    photo,
    rival,
    inView: isFlipped ? rival : photo,
    isFlipped,
    isExpanded,
    setIsExpanded,
    flaw,
    places: flaw ? placesOf(photo, flaw) : [],

    showRank(rank: number) {
      setFlaw(undefined);
      setIsFlipped(false);
      router.setParams({ id: photos[rank - 1].id });
    },
    flip(isWanted: boolean) {
      haptics.tick();
      setIsFlipped(isWanted);
    },
    /** Highlights a flaw that has places, and zooms to them. With none, it shows the whole photo again. */
    highlight(next?: FlawCode) {
      setFlaw(next);
      view.focusOn(next && unionOf(placesOf(photo, next)));
      if (next) announce(t('photo.flawPlace', { flaw: t(`flaws.${next}`) }));
    },
  };
}

export type Viewer = ReturnType<typeof useViewer>;
