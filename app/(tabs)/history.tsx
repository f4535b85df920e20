import { useTranslation } from 'react-i18next';

import { HistoryList } from '@/components/history/HistoryList';
import { TabHeader } from '@/components/tabs/TabHeader';
import { Button, Screen } from '@/components/ui';
import { useHistoryActions } from '@/hooks/useHistoryActions';

export default function HistoryScreen() {
  const { t } = useTranslation();
  const { ids, clear } = useHistoryActions();
  const clearAll = ids.length > 0 && (
    <Button compact variant="plain" label={t('history.clearAll')} onPress={clear} />
  );

  return (
    <Screen layout="fixed" header={<TabHeader title={t('history.title')} action={clearAll} />}>
      <HistoryList />
    </Screen>
  );
}
