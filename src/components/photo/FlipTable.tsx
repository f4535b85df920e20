import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';
import { useLocale } from '@/i18n';
import { compareSubScores } from '@/services/evidence/baseline';
import { size, space, themedStyles } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { Difference } from './Difference';

/** Both photos' scores during a flip, compact enough to need no scrolling during a long press. */
export function FlipTable({ photo, baseline }: { photo: ComparedPhoto; baseline: ComparedPhoto }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { format } = useLocale();
  const { isTextLarge } = useAppSize();
  const labelStyle = isTextLarge ? styles.fullWidthLabel : styles.label;
  const rows = [
    { label: t('photo.overall'), value: photo.score, baselineValue: baseline.score },
    ...compareSubScores(photo, baseline).map((pair) => ({ ...pair, label: t(`subScores.${pair.name}`) })),
  ];

  return (
    <Card
      role="table"
      aria-label={t('photo.comparedWith', { rank: baseline.rank })}
      style={[styles.table, !isTextLarge && { maxHeight: (rows.length + 1) * size.touch }]}
    >
      <View role="row" style={[styles.row, styles.headerRow]}>
        <Text role="columnheader" variant="small" weight="semibold" style={labelStyle}>
          {t('photo.scores')}
        </Text>
        {[photo, baseline].map(({ rank }) => (
          <Text
            key={rank}
            role="columnheader"
            variant="small"
            weight="semibold"
            tone={rank === baseline.rank ? 'accentText' : 'text'}
            centered
            style={styles.number}
          >
            {t('results.rank', { rank })}
          </Text>
        ))}
        <View role="cell" style={styles.number} />
      </View>
      {rows.map(({ label, value, baselineValue }) => (
        <View key={label} accessible role="row" style={styles.row}>
          <Text role="rowheader" variant="small" tone="textSecondary" style={labelStyle}>
            {label}
          </Text>
          {[value, baselineValue].map((score, column) => (
            <Text key={column} role="cell" variant="small" weight="semibold" centered style={styles.number}>
              {score === null ? '–' : format.number(score)}
            </Text>
          ))}
          <View role="cell" style={styles.number}>
            {baselineValue !== null && <Difference points={value - baselineValue} />}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  table: { flexGrow: 1, justifyContent: 'space-between', gap: 0, paddingVertical: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  headerRow: { paddingBottom: space.xs, borderBottomWidth: 1, borderColor: colors.divider },
  label: { width: '55%' },
  fullWidthLabel: { width: '100%' },
  number: { flex: 1, minWidth: space.xxxl },
}));
