import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Tappable, Text } from '@/components/ui';
import { useAppSize } from '@/hooks/useAppSize';
import { space } from '@/theme';

interface CaptionedRowProps {
  /** Decoration before the text. It is omitted in large text, which needs the full width. */
  leading: ReactNode;
  title: string;
  caption: string;
  onPress?: () => void;
}

export function CaptionedRow({ leading, title, caption, onPress }: CaptionedRowProps) {
  const { isTextLarge } = useAppSize();
  const content = (
    <View style={styles.row}>
      {!isTextLarge && leading}
      <View style={styles.text}>
        <Text weight="semibold">{title}</Text>
        <Text variant="small" tone="textSecondary">
          {caption}
        </Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} tone="textSecondary" />}
    </View>
  );

  if (!onPress) return content;
  return (
    <Tappable aria-label={title} accessibilityHint={caption} onPress={onPress}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
});
