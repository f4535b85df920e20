import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSize } from '@/hooks/useAppSize';
import { space } from '@/theme';

import type { IconName } from './Icon';
import { StateArt } from './StateArt';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** The badge on the illustration. */
  icon: IconName;
  /** Actions, rendered below the message. */
  children?: ReactNode;
}

/** The empty or error state of a screen. At large text sizes it omits the illustration and the inset. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps) {
  const { isTextLarge } = useAppSize();
  return (
    <View style={[styles.state, !isTextLarge && styles.inset]}>
      {!isTextLarge && (
        <View style={styles.illustration}>
          <StateArt icon={icon} />
        </View>
      )}
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="textSecondary" centered>
          {message}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  inset: { paddingHorizontal: space.lg },
  illustration: { alignItems: 'center', paddingBottom: space.lg },
  actions: { gap: space.sm, paddingTop: space.lg },
});
