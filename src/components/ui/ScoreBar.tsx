import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useLocale } from '@/i18n';
import { duration, radius, space, themedStyles } from '@/theme';

import { Text } from './Text';

interface ScoreBarProps {
  label: string;
  /** 0–100. */
  value: number;
  /** Stands after the number. Screen readers skip it, so say it in `spokenLabel`. */
  accessory?: ReactNode;
  spokenLabel?: string;
}

export function ScoreBar({ label, value, accessory, spokenLabel = label }: ScoreBarProps) {
  const styles = useStyles();
  const { format } = useLocale();
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(value, { duration: duration.slow })), [shown, value]);
  const length = useAnimatedStyle(() => ({ width: `${shown.get()}%` }));

  return (
    <View
      accessible
      role="meter"
      aria-label={spokenLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={styles.meter}
    >
      <View style={styles.line}>
        <Text variant="small" tone="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="small" weight="semibold">
          {format.number(value)}
        </Text>
        {accessory}
      </View>
      <View style={styles.track}>
        <Animated.View testID="score-bar-fill" style={[styles.fill, length]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  meter: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  track: { height: space.sm, flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.fill },
  fill: { borderRadius: radius.pill, backgroundColor: colors.accent },
}));
