import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme';

/** Lets scrolling content melt into the page before it meets a bar or a button. */
export function BottomFade({ style }: { style: StyleProp<ViewStyle> }) {
  const { page } = useTheme().colors;
  // The page's own colour with no opacity: "transparent" is black, and iOS would blend through grey.
  return <LinearGradient colors={[`${page}00`, page]} locations={[0, 0.7]} style={[styles.fade, style]} />;
}

const styles = StyleSheet.create({ fade: { position: 'absolute', start: 0, end: 0, pointerEvents: 'none' } });
