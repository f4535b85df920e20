import type { IconName } from '@/components/ui';
import type { FaceBadge } from '@/services/evidence/faceGrid';
import { useTheme, type Tint } from '@/theme';

/** Each badge has an icon of its own, so that colour is never the only sign. */
export function useBadgeLooks(): Record<FaceBadge, { icon: IconName; tint: Tint }> {
  const { colors } = useTheme();
  return {
    blink: { icon: 'eye-off', tint: { background: colors.accent, text: colors.onAccent } },
    away: { icon: 'arrow-redo', tint: colors.verdict.Weak },
    blur: { icon: 'water', tint: colors.verdict.Shareable },
    unknown: { icon: 'help', tint: { background: colors.photoBadge, text: colors.onPhotoBadge } },
    absent: { icon: 'person-remove-outline', tint: { background: colors.fill, text: colors.textSecondary } },
  };
}
