import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui';

/** Hidden from screen readers, since every face says its own rank. */
export function ColumnHead({ rank, width }: { rank: number; width: number }) {
  const { t } = useTranslation();
  const look = rank === 1 ? ({ variant: 'accent', icon: 'trophy' } as const) : undefined;
  return (
    <View aria-hidden style={[styles.head, { width }]}>
      <Pill small {...look} label={t('results.rank', { rank })} />
    </View>
  );
}

const styles = StyleSheet.create({ head: { alignItems: 'center' } });
