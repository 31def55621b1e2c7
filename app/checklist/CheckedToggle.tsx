import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, ROW_GAP } from '@/constants/layout';
import { formatNumber } from '@/domain/formatting';

interface CheckedToggleProps {
  checkedCount: number;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function CheckedToggle({
  checkedCount,
  isExpanded,
  onChange,
}: CheckedToggleProps): ReactElement {
  const label = `${isExpanded ? 'Hide' : 'Show'} checked (${formatNumber(checkedCount)})`;
  return (
    <Touchable
      label={label}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.toggle}
    >
      <Text color="textSecondary" style={styles.text}>
        {label}
      </Text>
      <Icon glyph={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    marginBottom: ROW_GAP,
  },
  text: { flexShrink: 1 },
});
