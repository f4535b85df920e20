import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PlanSummary } from '@/components/settings/PlanSummary';
import { SettingChoice } from '@/components/settings/SettingChoice';
import { useTabBarClearance } from '@/components/tabs/TabBar';
import { TabHeader } from '@/components/tabs/TabHeader';
import { ListGroup, ListRow, Screen, toastFailure } from '@/components/ui';
import { useHistoryActions } from '@/hooks/useHistoryActions';
import { LANGUAGE_NAMES, useLocale } from '@/i18n';
import { changeSettings, useSettingsStore } from '@/store/settingsStore';
import { APPEARANCES, HISTORY_LIMITS } from '@/types';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { language, format } = useLocale();
  const { appearance, historyLimit } = useSettingsStore();
  const history = useHistoryActions();
  const paddingBottom = useTabBarClearance();

  return (
    <Screen header={<TabHeader title={t('settings.title')} />} contentStyle={{ paddingBottom }}>
      <PlanSummary />
      <ListGroup title={t('settings.general')}>
        <ListRow
          icon="language-outline"
          label={t('language.title')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => router.navigate('/language')}
        />
        <SettingChoice
          icon="contrast-outline"
          label={t('settings.appearance')}
          values={APPEARANCES}
          chosen={appearance}
          nameOf={(value) => t(`settings.appearances.${value}`)}
          onChoose={(value) =>
            changeSettings({ appearance: value }).catch(toastFailure(t('common.notSaved')))
          }
        />
      </ListGroup>
      <ListGroup title={t('history.title')}>
        <SettingChoice
          icon="albums-outline"
          label={t('settings.historyLimit')}
          explanation={t('settings.historyLimitHelp')}
          values={HISTORY_LIMITS}
          chosen={historyLimit}
          nameOf={format.number}
          onChoose={history.setLimit}
        />
        <ListRow
          destructive
          icon="trash-outline"
          label={t('settings.clearHistory')}
          accessory={null}
          disabled={history.ids.length === 0}
          onPress={history.clear}
        />
      </ListGroup>
      <ListGroup title={t('settings.about')}>
        <ListRow
          icon="shield-checkmark-outline"
          label={t('privacy.title')}
          detail={t('privacy.summary')}
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon="information-circle-outline"
          label={t('settings.version')}
          value={Constants.expoConfig?.version}
        />
      </ListGroup>
    </Screen>
  );
}
