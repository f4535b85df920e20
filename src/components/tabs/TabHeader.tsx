import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { size, space } from '@/theme';

interface TabHeaderProps {
  title: string;
  mark?: ReactNode;
  action?: ReactNode;
}

/** The title is already large, so it grows less than the content, which needs the room. */
const MAX_TITLE_SCALE = 1.3;

export function TabHeader({ title, mark, action }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.name}>
        {mark}
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: size.pageMargin,
  },
  name: { minHeight: size.header, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
