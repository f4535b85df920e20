import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Text } from './Text';

const useLiveText = create(() => ({ text: '' }));

/** Long enough for a screen reader to notice it; gone before anyone could browse to it. */
const LIVE_TEXT_MS = 1000;

/** Has a screen reader say this, after what it is saying now. Browsers can do so only from a live region. */
export function announce(text: string): void {
  if (Platform.OS === 'web') useLiveText.setState({ text });
  else AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Announces the text when it appears, and whenever it changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}

export function LiveRegion() {
  const { text } = useLiveText();
  useEffect(() => {
    if (!text) return undefined;
    const timer = setTimeout(() => useLiveText.setState({ text: '' }), LIVE_TEXT_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View testID="announcement" aria-live="polite" style={styles.unseen}>
      {text ? <Text>{text}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
