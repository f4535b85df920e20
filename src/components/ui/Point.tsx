import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface PointProps {
  icon: IconName;
  title: string;
  text: string;
  strong?: boolean;
}

/** One entry in a list of facts or benefits. */
export function Point({ icon, title, text, strong }: PointProps) {
  return (
    <View style={styles.point}>
      <IconDisc icon={icon} strong={strong} />
      <View style={styles.words}>
        <Text weight="semibold">{title}</Text>
        <Text variant="small" tone="textSecondary">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ point: { flexDirection: 'row', gap: space.md }, words: { flex: 1 } });
