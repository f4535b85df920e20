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
  const { note, isCopying, shareOriginal, shareCopy } = usePhotoShare(photo);
  const isGone = note !== undefined;

  return (
    <View style={styles.stack}>
      {isGone && <Note icon="alert-circle-outline" text={note} centered />}
      <View style={[styles.stack, isRow && styles.row]}>
        <Button
          label={label}
          icon="share-outline"
          disabled={isGone}
          onPress={shareOriginal}
          style={isRow && styles.main}
        />
        <Button
          compact
          variant="secondary"
          label={t('results.shareWithoutLocation')}
          busy={isCopying}
          disabled={isGone}
          onPress={shareCopy}
          style={isRow && styles.second}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row' },
  main: { flex: 3 },
  second: { flex: 2 },
});
