import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/ui';
import { useLocale } from '@/i18n';
import { space } from '@/theme';
import type { ComparedPhoto } from '@/types';

/** Tells which photo this is, since the shots of a set look alike in the gallery. */
export function PhotoOrigin({
  photo: { pickNumber, takenAt },
  total,
}: {
  photo: ComparedPhoto;
  total: number;
}) {
  const { t } = useTranslation();
  const { format } = useLocale();
  return (
    <View style={styles.lines}>
      <Note icon="images-outline" text={t('results.pickPosition', { position: pickNumber, total })} />
      {takenAt !== null && (
        <Note
          icon="time-outline"
          text={t('results.taken', { date: format.date(takenAt), time: format.exactTime(takenAt) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.xs } });
