import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { radius, size, space, textStyle, themedStyles, useTheme } from '@/theme';

import { useAnnouncement } from './announce';
import { Note } from './Note';
import { MAX_TEXT_SCALE, Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...props }: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" weight="medium">
        {label}
      </Text>
      <TextInput
        {...props}
        aria-label={label}
        aria-invalid={error !== undefined}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, isFocused && styles.focused, error !== undefined && styles.invalid]}
      />
      {error !== undefined && <Note icon="alert-circle" tone="danger" text={error} />}
    </View>
  );
}

// A line height would push the text of an iOS field off centre.
const { fontFamily, fontSize } = textStyle('body', 'alphabetic');

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: space.sm },
  input: {
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily,
    fontSize,
  },
  focused: { borderColor: colors.text, outlineColor: colors.text, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
