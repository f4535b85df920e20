import { StyleSheet, View } from 'react-native';

import { useAppSize } from '@/hooks/useAppSize';
import { space } from '@/theme';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface InfoItemProps {
  icon: IconName;
  title: string;
  text: string;
  strong?: boolean;
}

/** An icon with a title and a description. At large text sizes the icon moves above the text. */
export function InfoItem({ icon, title, text, strong }: InfoItemProps) {
  const { isTextLarge } = useAppSize();
  return (
    <View style={isTextLarge ? styles.column : styles.row}>
      <IconDisc icon={icon} strong={strong} />
      <View style={styles.text}>
        <Text weight="semibold">{title}</Text>
        <Text variant="small" tone="textSecondary">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  column: { gap: space.sm },
  text: { flexShrink: 1 },
});
