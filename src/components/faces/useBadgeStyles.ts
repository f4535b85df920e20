import type { IconName } from '@/components/ui';
import type { FaceBadge } from '@/services/evidence/faceGrid';
import { useTheme, type Tint } from '@/theme';

/** Each badge has a distinct icon, so that none relies on colour alone. */
export function useBadgeStyles(): Record<FaceBadge, { icon: IconName; tint: Tint }> {
  const { colors } = useTheme();
  return {
    // Not the accent colour, which marks the winner's column.
    blink: { icon: 'eye-off', tint: { background: colors.danger, text: colors.onDanger } },
    away: { icon: 'eye', tint: colors.verdict.Weak },
    blur: { icon: 'water', tint: colors.verdict.Shareable },
    unknown: { icon: 'help', tint: { background: colors.textSecondary, text: colors.page } },
    absent: { icon: 'person-remove-outline', tint: { background: colors.fill, text: colors.textSecondary } },
  };
}
