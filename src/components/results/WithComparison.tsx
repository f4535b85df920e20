import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, EmptyState, Header, Screen } from '@/components/ui';
import { useComparison } from '@/hooks/useComparison';
import { useTheme } from '@/theme';
import type { Comparison } from '@/types';

interface WithComparisonProps {
  id: string;
  children: (comparison: Comparison, isSaved: boolean) => ReactNode;
}

/** Shows a screen of a stored comparison once it is read, or says that it is gone. */
export function WithComparison({ id, children }: WithComparisonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lookup = useComparison(id);

  if (lookup.status === 'ready') return children(lookup.comparison, lookup.isSaved);
  if (lookup.status === 'missing') return <ComparisonGone />;
  return (
    <Screen header={<Header title={t('results.title')} />}>
      <ActivityIndicator aria-label={t('results.title')} color={colors.accent} style={styles.spinner} />
    </Screen>
  );
}

export function ComparisonGone() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('results.title')} />}>
      <EmptyState icon="images-outline" title={t('results.goneTitle')} message={t('results.gone')}>
        <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
