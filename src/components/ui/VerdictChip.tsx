import type { Verdict } from '@winnow/contract';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { useTheme } from '@/theme';

import type { IconName } from './Icon';
import { Pill } from './Pill';

const ICONS: Record<Verdict, IconName> = {
  Great: 'star',
  Shareable: 'checkmark-circle',
  Weak: 'remove-circle',
  Skip: 'close-circle',
};

export function VerdictChip({ verdict, ...props }: ViewProps & { verdict: Verdict; small?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Pill {...props} label={t(`verdict.${verdict}`)} icon={ICONS[verdict]} tint={colors.verdict[verdict]} />
  );
}
