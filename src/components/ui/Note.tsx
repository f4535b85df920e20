import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';

interface NoteProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  centered?: boolean;
}

/** A quiet line of text behind a small icon. */
export function Note({ icon, text, tone = 'textSecondary', centered }: NoteProps) {
  return (
    <View style={[styles.note, centered && styles.centered]}>
      <View style={styles.icon}>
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
  icon: { paddingTop: 2 },
  text: { flexShrink: 1 },
});
