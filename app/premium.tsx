import { useTranslation } from 'react-i18next';

import { CheckoutForm } from '@/components/premium/CheckoutForm';
import { LicenseForm } from '@/components/premium/LicenseForm';
import { PlanCard } from '@/components/premium/PlanCard';
import { PlanNotice } from '@/components/premium/PlanNotice';
import { Button, goBack, Header, Note, Notice, Screen } from '@/components/ui';
import { usePremium } from '@/hooks/usePremium';
import { useLocale } from '@/i18n';

export default function PremiumScreen() {
  const { t } = useTranslation();
  const { format } = useLocale();
  const { isPremium, validUntil, canPurchase } = usePremium();
  const header = <Header title={t('common.premium')} />;

  if (isPremium) {
    return (
      <Screen header={header} footer={<Button label={t('premium.done')} onPress={goBack} />}>
        <PlanCard isActive />
        {validUntil !== null && (
          <Note
            icon="calendar-outline"
            text={t('premium.validUntil', { date: format.date(validUntil) })}
            centered
          />
        )}
        <Note icon="heart-outline" text={t('premium.thanks')} centered />
      </Screen>
    );
  }

  return (
    <Screen layout="form" header={header}>
      <PlanNotice />
      <PlanCard isActive={false} />
      {canPurchase ? (
        <>
          <CheckoutForm />
          <LicenseForm />
        </>
      ) : (
        <Notice
          icon="storefront-outline"
          title={t('premium.unavailableTitle')}
          message={t('premium.unavailable')}
        />
      )}
    </Screen>
  );
}
