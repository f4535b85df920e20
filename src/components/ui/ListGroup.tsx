import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space, themedStyles } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';

interface ListGroupProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  title?: string;
  children: ReactNode;
}

/** A card of rows with hairlines between them. */
export function ListGroup({ title, children, ...props }: ListGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="small" weight="medium" tone="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card {...props} style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { gap: space.sm },
  title: { paddingHorizontal: space.xs },
  card: { padding: 0, gap: 0 },
  divider: { height: StyleSheet.hairlineWidth, marginStart: space.lg, backgroundColor: colors.divider },
}));
