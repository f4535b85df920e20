import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { addBidiControls } from '@/i18n/bidi';
import { detectScript } from '@/i18n/script';
import { textStyle, useTheme, type FontWeight, type TextVariant } from '@/theme';

export type Tone = 'text' | 'textSecondary' | 'accentText' | 'onAccent' | 'danger' | 'success';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  tone?: Tone;
  /** A theme colour that is not a tone, such as a tint's. */
  color?: string;
  centered?: boolean;
}

/** WCAG asks for 200%. Beyond that, single words no longer fit across a phone. */
export const MAX_TEXT_SCALE = 2;

export function Text({
  variant = 'body',
  weight,
  tone = 'text',
  color,
  centered,
  style,
  children,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const parts = Children.toArray(children);
  const script = detectScript(parts.filter((part) => typeof part === 'string').join(''));
  const isArabic = script === 'arabic';

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        textStyle(variant, script, weight),
        {
          color: color ?? colors[tone],
          // React Native resolves 'left' to the start edge of the layout direction.
          textAlign: centered ? 'center' : 'left',
          writingDirection: isArabic ? 'rtl' : 'ltr',
        },
        style,
      ]}
    >
      {isArabic ? parts.map((part) => (typeof part === 'string' ? addBidiControls(part) : part)) : children}
    </NativeText>
  );
}
