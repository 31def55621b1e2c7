import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, useColors } from '@/components/theme';
import { CONTROL_SIZE, RADIUS } from '@/constants/layout';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/constants/typography';

import { useFontScale } from './useFontScale';

const MAX_FULL_PLACEHOLDER_SCALE = 1.3;

interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'style'> {
  /** The accessibility label. */
  label: string;
  /** Replaces `placeholder` when large text would cut it off. */
  shortPlaceholder?: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  placeholder,
  shortPlaceholder = placeholder,
  hasError = false,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const hasLargeText = useFontScale() > MAX_FULL_PLACEHOLDER_SCALE;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {leading}
      <TextInput
        aria-label={label}
        placeholder={hasLargeText ? shortPlaceholder : placeholder}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        selectionColor={colors.border}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_SIZE - 2,
    paddingHorizontal: 12,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 18,
    color: colors.text,
  },
  // Longer text scrolls inside the field, so that the whole field fits above the keyboard.
  multiline: {
    minHeight: 104,
    maxHeight: 156,
    paddingTop: 12,
    paddingBottom: 12,
    fontSize: 16,
    textAlignVertical: 'top',
  },
}));
