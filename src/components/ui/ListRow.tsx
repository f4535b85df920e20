import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ListRowProps extends Pick<TappableProps, 'role' | 'aria-checked' | 'disabled' | 'onPress'> {
  label: string;
  icon?: IconName;
  /** A second line under the label. */
  detail?: string;
  value?: string;
  destructive?: boolean;
  /** Replaces the chevron; null leaves the place empty. */
  accessory?: ReactNode;
}

export function ListRow({ label, icon, detail, value, destructive, accessory, ...control }: ListRowProps) {
  const chevron = control.onPress && <Icon name="chevron-forward" size={18} tone="textSecondary" />;
  const content = (
    <>
      {icon && <Icon name={icon} tone={destructive ? 'danger' : 'textSecondary'} />}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text tone={destructive ? 'danger' : 'text'} style={styles.text}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="small" tone="textSecondary" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {detail !== undefined && (
          <Text variant="small" tone="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {accessory === undefined ? chevron : accessory}
    </>
  );

  return control.onPress ? (
    <Tappable {...control} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  // A long value drops under its label, so neither is cut short.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  text: { maxWidth: '100%' },
});
