import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is not there yet, or could not be had. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.picture}>
        {illustration}
        {icon && (
          <View style={styles.disc}>
            <Icon name={icon} size={40} tone="accentText" />
          </View>
        )}
      </View>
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

const useStyles = themedStyles(({ colors }) => ({
  state: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingHorizontal: space.lg },
  picture: { alignItems: 'center', paddingBottom: space.sm },
  disc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
  actions: { gap: space.sm, paddingTop: space.lg },
}));
