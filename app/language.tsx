import { LANGUAGES } from '@winnow/contract';
import { useTranslation } from 'react-i18next';

import { ChoiceList, Header, Note, Screen, toastFailure } from '@/components/ui';
import { useSystemLanguage } from '@/hooks/useSystemLanguage';
import { LANGUAGE_NAMES } from '@/i18n';
import { changeSettings, useSettingsStore } from '@/store/settingsStore';

export default function LanguageScreen() {
  const { t } = useTranslation();
  const systemLanguage = useSystemLanguage();
  const chosen = useSettingsStore((settings) => settings.language);

  return (
    <Screen header={<Header title={t('language.title')} />}>
      <Note icon="information-circle-outline" text={t('language.note')} />
      <ChoiceList
        label={t('language.title')}
        choices={[
          { value: null, label: t('language.system'), detail: LANGUAGE_NAMES[systemLanguage] },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        chosen={chosen}
        onChoose={(language) => changeSettings({ language }).catch(toastFailure(t('common.notSaved')))}
      />
    </Screen>
  );
}
