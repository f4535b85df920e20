import { useTranslation } from 'react-i18next';

import { Button, Card, Note, TextField } from '@/components/ui';
import { useCheckoutForm } from '@/hooks/usePremiumForms';

export function CheckoutForm() {
  const { t } = useTranslation();
  const { field, submit, isBusy } = useCheckoutForm();
  return (
    <Card>
      <TextField
        {...field}
        label={t('premium.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <Button label={t('premium.checkout')} busy={isBusy} onPress={submit} />
      <Note icon="open-outline" text={t('premium.checkoutNote')} />
    </Card>
  );
}
