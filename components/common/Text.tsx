import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { useColors } from '@/components/theme';
import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/typography';

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(TEXT_STYLES);
