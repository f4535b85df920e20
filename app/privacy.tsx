import { COPY_SIDE } from '@winnow/contract';
import { useTranslation } from 'react-i18next';

import { Card, Header, InfoItem, Screen } from '@/components/ui';

const TOPICS = [
  { name: 'originals', icon: 'images-outline' },
  { name: 'sent', icon: 'cloud-upload-outline' },
  { name: 'server', icon: 'server-outline' },
  { name: 'faceCheck', icon: 'scan-outline' },
  { name: 'history', icon: 'time-outline' },
  { name: 'sharing', icon: 'location-outline' },
  { name: 'account', icon: 'person-outline' },
] as const;

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      {TOPICS.map(({ name, icon }) => (
        // With no control on the page, the cards are what a keyboard scrolls by.
        <Card key={name} accessible tabIndex={0}>
          <InfoItem
            icon={icon}
            title={t(`privacy.${name}.title`)}
            text={t(`privacy.${name}.text`, { pixels: COPY_SIDE })}
          />
        </Card>
      ))}
    </Screen>
  );
}
