import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card, Icon, Text, useAnnouncement } from '@/components/ui';
import { STAGES, type Stage } from '@/services/comparison/run';
import { space, useTheme } from '@/theme';

interface StageListProps {
  stage: Stage;
  photosDone: number;
  total: number;
}

/** The stages that work through the photos one by one. */
const COUNTED: Stage[] = ['resizing', 'faces'];

export function StageList({ stage, photosDone, total }: StageListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const current = STAGES.indexOf(stage);
  useAnnouncement(t(`analyzing.stages.${stage}`));

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t(`analyzing.stages.${stage}`)}
      aria-valuemin={0}
      aria-valuemax={STAGES.length}
      aria-valuenow={current}
      style={styles.card}
    >
      {STAGES.map((name, index) => (
        <View key={name} style={styles.stage}>
          <View style={styles.mark}>
            {index < current && <Icon name="checkmark-circle" size={24} tone="success" />}
            {index === current && <ActivityIndicator aria-hidden color={colors.accentText} />}
            {index > current && <Icon name="ellipse-outline" size={24} color={colors.outline} />}
          </View>
          <Text
            weight={index === current ? 'semibold' : 'regular'}
            tone={index > current ? 'textSecondary' : 'text'}
            style={styles.name}
          >
            {t(`analyzing.stages.${name}`)}
          </Text>
          {index === current && COUNTED.includes(name) && (
            <Text variant="small" tone="textSecondary">
              {t('analyzing.count', { number: photosDone + 1, total })}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  stage: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  mark: { width: 24, height: 26, alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1 },
});
