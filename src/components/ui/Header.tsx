import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Replaces going back; null hides the button. */
  onBack?: (() => void) | null;
  /** One IconButton, at the end. */
  action?: ReactNode;
}

/** A screen opened from a link has nothing behind it, and goes Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Like the system's own bars, the title grows less than the content, which needs the room. */
const MAX_TITLE_SCALE = 1.4;

export function Header({ title, onBack = goBack, action }: HeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={() => onBack()} />}
      </View>
      <Text
        role="heading"
        variant="subheading"
        centered
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: size.pageMargin,
  },
  side: { minWidth: size.touch },
  title: { flex: 1 },
});
