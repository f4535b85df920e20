import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';

/** Hidden from screen readers, because each cell's label includes its rank. */
export function ColumnHeader({ rank, width }: { rank: number; width: number }) {
  const { t } = useTranslation();
  const { isTextLarge } = useAppSize();
  const isWinner = rank === 1;
  return (
    <View aria-hidden style={[styles.header, { width }]}>
      <Pill
        small
        variant={isWinner ? 'accent' : 'neutral'}
        icon={isWinner && !isTextLarge ? 'trophy' : undefined}
        label={t('results.rank', { rank })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { alignItems: 'center' } });
