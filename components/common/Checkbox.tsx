import type { ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { createThemedStyles } from '@/components/theme';
import { MIN_ROW_HEIGHT, RADIUS } from '@/constants/layout';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onPress: (event: GestureResponderEvent) => void;
}

export function Checkbox({ isChecked, ...props }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isChecked} style={styles.target} {...props}>
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon glyph="check-bold" size={20} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: 58,
    minHeight: MIN_ROW_HEIGHT,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.primary,
    backgroundColor: colors.surfaceTint,
  },
  checkedBox: { backgroundColor: colors.primary },
}));
