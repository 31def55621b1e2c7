import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '@/components/theme';
import type { ColorName } from '@/constants/colors';
import type { Glyph } from '@/constants/glyph';
import { CONTROL_GAP, CONTROL_SIZE } from '@/constants/layout';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  glyph?: Glyph;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  outline: 'text',
  danger: 'onPrimary',
};

export function Button({ variant = 'outline', glyph, style, ...props }: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable style={[styles.base, styles.withText, styles[variant], style]} {...props}>
      {glyph && <Icon glyph={glyph} size={22} color={color} />}
      <Text variant="button" color={color} style={styles.text}>
        {props.label}
      </Text>
    </Touchable>
  );
}

/** A square button that shows only `glyph`. `label` is for screen readers. */
export function IconButton({
  variant = 'outline',
  glyph,
  style,
  ...props
}: ButtonProps & { glyph: Glyph }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.base, styles[variant], style]} {...props}>
      <Icon glyph={glyph} size={26} color={CONTENT_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    minWidth: CONTROL_SIZE,
    minHeight: CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
  withText: { maxWidth: '100%', gap: CONTROL_GAP, paddingHorizontal: 18, paddingVertical: 6 },
  text: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  outline: { borderColor: colors.border },
  danger: { backgroundColor: colors.danger, borderColor: colors.danger },
}));
