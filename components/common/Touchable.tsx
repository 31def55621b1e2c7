import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useColors } from '@/components/theme';
import { RADIUS } from '@/constants/layout';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, and pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role={role}
      aria-label={label}
      android_ripple={{ color: colors.divider, foreground: true }}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { borderRadius: RADIUS, overflow: 'hidden' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
