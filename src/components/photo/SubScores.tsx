import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ScoreBar, Text } from '@/components/ui';
import { useLocale } from '@/i18n';
import { compareSubScores } from '@/services/evidence/baseline';
import { space } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { Difference } from './Difference';

export function SubScores({ photo, baseline }: { photo: ComparedPhoto; baseline: ComparedPhoto }) {
  const { t } = useTranslation();
  const { format } = useLocale();
  const { rank } = baseline;

  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" weight="semibold">
          {t('photo.scores')}
        </Text>
        <Text variant="small" tone="textSecondary" style={styles.caption}>
          {t('photo.comparedWith', { rank })}
        </Text>
      </View>
      {compareSubScores(photo, baseline).map(({ name, value, baselineValue }) => {
        const label = t(`subScores.${name}`);
        if (baselineValue === null) return <ScoreBar key={name} label={label} value={value} />;

        const points = value - baselineValue;
        return (
          <ScoreBar
            key={name}
            label={label}
            value={value}
            accessory={<Difference points={points} style={styles.difference} />}
            spokenLabel={t('photo.difference', { name: label, difference: format.difference(points), rank })}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  caption: { flexShrink: 1 },
  difference: { minWidth: space.xxxl },
});
