import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { useAnnounce, useHaptics } from '@/components/ui';
import { parseEmail } from '@/utils/parseEmail';
import { logFailure } from '@/utils/logFailure';

import { usePremium } from './usePremium';

/** In memory only, so that what was typed is still there after leaving the screen. */
const useDrafts = create(() => ({ email: '', key: '' }));

/** A form of one field. `send` answers with the error to show, if any; `failure` shows if it rejects. */
function useOneFieldForm(
  name: 'email' | 'key',
  failure: string,
  send: (text: string) => Promise<string | undefined>,
) {
  const value = useDrafts((drafts) => drafts[name]);
  const [error, setError] = useState<string>();
  const [isBusy, setBusy] = useState(false);

  function onChangeText(text: string) {
    useDrafts.setState({ [name]: text });
    setError(undefined);
  }

  async function submit() {
    if (isBusy) return;
    setBusy(true);
    setError(undefined);
    try {
      setError(await send(value));
    } catch (cause) {
      logFailure(`Sending the ${name}`)(cause);
      setError(failure);
    }
    setBusy(false);
  }

  return { field: { value, error, onChangeText, onSubmitEditing: submit }, submit, isBusy };
}

export function useCheckoutForm() {
  const { t } = useTranslation();
  const { startCheckout } = usePremium();
  return useOneFieldForm('email', t('premium.checkoutFailed'), async (text) => {
    const email = parseEmail(text);
    if (email === undefined) return t('premium.emailInvalid');
    await startCheckout(email);
    return undefined;
  });
}

export function useLicenseForm() {
  const { t } = useTranslation();
  const { activate } = usePremium();
  const haptics = useHaptics();
  const announce = useAnnounce();
  return useOneFieldForm('key', t('common.notSaved'), async (text) => {
    if (text.trim() === '') return t('premium.keyErrors.empty');
    const outcome = await activate(text);
    if (outcome !== 'active') return t(`premium.keyErrors.${outcome}`);
    useDrafts.setState(useDrafts.getInitialState());
    haptics.success();
    announce(t('premium.active'));
    return undefined;
  });
}
