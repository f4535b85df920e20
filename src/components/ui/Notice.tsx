import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  title?: string;
  message: string;
  variant?: 'attention' | 'success';
  /** Compact buttons, rendered below the message. */
  children?: ReactNode;
}

/** An inline status message on a tinted card. */
export function Notice({ icon, title, message, variant = 'attention', children }: NoticeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.notice, styles[variant]]}>
      <Icon name={icon} size={20} tone={variant === 'success' ? 'success' : 'accentText'} />
      <View style={styles.content}>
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
  notice: { flexDirection: 'row', gap: space.md, padding: space.lg, borderRadius: radius.list },
  attention: { backgroundColor: colors.accentSoft },
  success: { backgroundColor: colors.successSoft },
  content: { flex: 1, gap: space.xs },
  actions: { alignItems: 'flex-start', gap: space.sm, paddingTop: space.sm },
}));
