import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Note } from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';
import { space } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { usePhotoShare } from './usePhotoShare';

export function ShareActions({ photo, label }: { photo: ComparedPhoto; label: string }) {
  const { t } = useTranslation();
  const isRow = !useAppSize().isTextLarge;
  const { unavailableReason, pendingAction, shareOriginal, shareCopy } = usePhotoShare(photo);
  const isUnavailable = unavailableReason !== undefined;

  return (
    <View style={styles.stack}>
      {isUnavailable && <Note icon="alert-circle-outline" text={unavailableReason} centered />}
      <View style={[styles.stack, isRow && styles.row]}>
        <Button
          label={label}
          icon="share-outline"
          busy={pendingAction === 'share'}
          disabled={isUnavailable}
          onPress={shareOriginal}
          style={isRow && styles.primary}
        />
        <Button
          compact
          variant="secondary"
          label={t('results.shareWithoutLocation')}
          busy={pendingAction === 'shareWithoutLocation'}
          disabled={isUnavailable}
          onPress={shareCopy}
          style={isRow && styles.secondary}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row' },
  primary: { flex: 3, paddingHorizontal: space.sm },
  secondary: { flex: 2, paddingHorizontal: space.sm },
});
