import { useTranslation } from 'react-i18next';

import { Button, Card, TextField } from '@/components/ui';
import { useLicenseForm } from '@/hooks/usePremiumForms';

export function LicenseForm() {
  const { t } = useTranslation();
  const { field, submit, isBusy } = useLicenseForm();
  return (
    <Card>
      <TextField
        {...field}
        label={t('premium.key')}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button variant="secondary" label={t('premium.activate')} busy={isBusy} onPress={submit} />
    </Card>
  );
}
