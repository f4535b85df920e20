import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  title?: string;
  message: string;
  /** Compact buttons, under the message. */
  children?: ReactNode;
}

/** A tinted card for something that the user should know before going on. */
export function Notice({ icon, title, message, children }: NoticeProps) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={20} tone="accentText" />
      <View style={styles.words}>
        {title !== undefined && (
          <Text variant="small" weight="semibold">
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.list,
    backgroundColor: colors.accentSoft,
  },
  words: { flex: 1, gap: space.xs },
  actions: { alignItems: 'flex-start', gap: space.sm, paddingTop: space.sm },
}));
