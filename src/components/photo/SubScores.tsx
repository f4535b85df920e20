import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ScoreBar, Text } from '@/components/ui';
import { useLocale } from '@/i18n';
import { subScorePairs } from '@/services/evidence/rival';
import { space } from '@/theme';
import type { ComparedPhoto } from '@/types';

import { Difference } from './Difference';

export function SubScores({ photo, rival }: { photo: ComparedPhoto; rival: ComparedPhoto }) {
  const { t } = useTranslation();
  const { format } = useLocale();
  const { rank } = rival;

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
      {subScorePairs(photo, rival).map(({ name, value, rivalValue }) => {
        const label = t(`subScores.${name}`);
        const against = rivalValue !== null && {
          accessory: <Difference points={value - rivalValue} style={styles.difference} />,
          spokenLabel: t('photo.difference', {
            name: label,
            difference: format.difference(value - rivalValue),
            rank,
          }),
        };
        return <ScoreBar key={name} label={label} value={value} {...against} />;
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
