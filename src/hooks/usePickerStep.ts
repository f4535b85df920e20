import { MIN_PHOTOS } from '@winnow/contract';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toastFailure } from '@/components/ui';
import type { PickOutcome } from '@/store/selectionStore';

import { usePicking, useSelection } from './useSelection';

/** The rules of the Picker screen. */
export function usePickerStep() {
  const { t } = useTranslation();
  const { photos, limit, clear } = useSelection();
  const { pick, isPicking, access } = usePicking();
  const isFocused = useIsFocused();
  const [outcome, setOutcome] = useState<PickOutcome>();
  const [isOfferDismissed, setOfferDismissed] = useState(false);
  const isOverLimit = photos.length > limit;

  const add = () =>
    pick().then(
      (picked) => {
        setOutcome(picked);
        setOfferDismissed(false);
      },
      toastFailure(t('picker.failed')),
    );

  // Whoever tapped their way here wants the system picker. A link that opens the app must not raise it.
  const openAtOnce = useEffectEvent(() => {
    if (photos.length === 0 && router.canGoBack()) void add();
  });
  useEffect(() => openAtOnce(), []);

  return {
    count: photos.length,
    hasEnough: photos.length >= MIN_PHOTOS,
    isPicking,
    isDenied: access === 'denied',
    outcome,
    isOfferShown: isOverLimit && isFocused && !isOfferDismissed,
    dismissOffer: () => setOfferDismissed(true),
    add,
    clear() {
      setOutcome(undefined);
      clear();
    },
    next: () => (isOverLimit ? setOfferDismissed(false) : router.navigate('/purpose')),
  };
}
