import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/i18n';
import { useTheme } from '@/theme';

import type { Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

const POINTS_ALONG_THE_TEXT = /-(back|forward)\b/;

/** Decoration only: the control or the text beside it carries the label. */
export function Icon({ name, size = 22, tone = 'text', color }: IconProps) {
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={isRtl && POINTS_ALONG_THE_TEXT.test(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
