import type { ReactElement } from 'react';

import { createThemedStyles } from '@/components/theme';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { CELL_HIT_SLOP } from './Grid';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleButtonProps {
  text: string;
  /** The accessibility label, where `text` is an abbreviation. */
  label?: string;
  role: 'checkbox' | 'radio';
  variant?: 'outline' | 'filled' | 'chip';
  isSelected: boolean;
  onPress: () => void;
}

export function ToggleButton({
  text,
  label = text,
  variant = 'outline',
  isSelected,
  ...props
}: ToggleButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      aria-checked={isSelected}
      hitSlop={CELL_HIT_SLOP}
      style={[styles.base, styles[variant], isSelected && styles.selected]}
      {...props}
    >
      <Text variant="option" color={isSelected ? 'onPrimary' : 'text'}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.surface },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
