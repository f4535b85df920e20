import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { detectScript } from '@/i18n/script';
import { getLineHeight, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { MAX_TEXT_SCALE, Text, type Tone } from './Text';

interface NoteProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  centered?: boolean;
}

/** Secondary text with a leading icon, which is centered on the first line. */
export function Note({ icon, text, tone = 'textSecondary', centered }: NoteProps) {
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const lineHeight = getLineHeight('small', detectScript(text)) * textScale;
  return (
    <View style={[styles.note, centered && styles.centered]}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <Text variant="small" tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function AutomaticNote() {
  const { t } = useTranslation();
  return <Note icon="sparkles-outline" text={t('common.automaticNote')} centered />;
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm },
  centered: { justifyContent: 'center' },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
