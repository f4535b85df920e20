import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import type { IconName } from './Icon';
import { StateArt } from './StateArt';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Goes on the standard illustration. */
  icon?: IconName;
  illustration?: ReactNode;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is not there yet, or could not be had. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <View style={styles.picture}>{illustration ?? (icon && <StateArt icon={icon} />)}</View>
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
  state: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingHorizontal: space.lg },
  picture: { alignItems: 'center', paddingBottom: space.lg },
  actions: { gap: space.sm, paddingTop: space.lg },
});
