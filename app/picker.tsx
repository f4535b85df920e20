import { useTranslation } from 'react-i18next';

import { LimitSheet } from '@/components/picker/LimitSheet';
import { PhotoGrid } from '@/components/picker/PhotoGrid';
import { PickNotices } from '@/components/picker/PickNotices';
import { Button, EmptyState, Header, IconButton, Lead, Screen } from '@/components/ui';
import { usePickerStep } from '@/hooks/usePickerStep';

export default function PickerScreen() {
  const { t } = useTranslation();
  const step = usePickerStep();
  const { count, hasEnough, isPicking } = step;
  const removeAll = count > 0 && (
    <IconButton variant="plain" icon="trash-outline" label={t('picker.removeAll')} onPress={step.clear} />
  );

  return (
    <Screen
      header={<Header title={t('picker.title')} action={removeAll} />}
      footer={<Button label={t('picker.next')} disabled={!hasEnough || isPicking} onPress={step.next} />}
    >
      <PickNotices outcome={step.outcome} isDenied={step.isDenied} />
      {count === 0 ? (
        <EmptyState
          icon="add"
          title={t('picker.emptyTitle')}
          message={t(isPicking ? 'picker.waiting' : 'picker.empty')}
        >
          <Button icon="images-outline" label={t('picker.choose')} busy={isPicking} onPress={step.add} />
        </EmptyState>
      ) : (
        <>
          <Lead
            title={t('common.photos', { count })}
            text={t(hasEnough ? 'picker.reorderHint' : 'picker.needMore')}
          />
          <PhotoGrid isPicking={isPicking} onAdd={step.add} />
        </>
      )}
      <LimitSheet visible={step.isOfferShown} onClose={step.dismissOffer} />
    </Screen>
  );
}
