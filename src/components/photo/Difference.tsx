import type { TextProps } from 'react-native';

import { Text } from '@/components/ui';
import { useLocale } from '@/i18n';

/** A signed score difference from the baseline. */
export function Difference({ points, style }: { points: number } & Pick<TextProps, 'style'>) {
  const { format } = useLocale();
  const tone = points > 0 ? 'success' : 'danger';
  return (
    <Text variant="small" weight="medium" tone={points === 0 ? 'textSecondary' : tone} centered style={style}>
      {format.difference(points)}
    </Text>
  );
}
