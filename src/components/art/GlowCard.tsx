import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { radius, space, useTheme } from '@/theme';
import { GLOW } from '@/theme/art';

/** The warm card that an illustration stands on. */
export function GlowCard({ style, ...props }: ViewProps) {
  return <LinearGradient {...props} colors={GLOW[useTheme().scheme]} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({ card: { gap: space.md, padding: space.lg, borderRadius: radius.photo } });
