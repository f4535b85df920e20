import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

/** Android's limit for two taps to count as a double tap. */
const DOUBLE_TAP_MS = 300;

/**
 * Next, Compare and Cancel follow one another in the same spot. This keeps the second half of a double
 * tap on one of them from pressing the next.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [isGuarded, setGuarded] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setGuarded(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setGuarded(true);
      };
    }, []),
  );
  return <View style={[styles.buttons, isGuarded && styles.guarded]}>{children}</View>;
}

const styles = StyleSheet.create({ buttons: { gap: space.sm }, guarded: { pointerEvents: 'none' } });
