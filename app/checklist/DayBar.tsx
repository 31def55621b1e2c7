import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useToday } from '@/app/AppContext';
import { IconButton } from '@/components/common/Button';
import { screenStyles } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { DAY_LABELS } from '@/domain/checklist';
import { addDays } from '@/domain/dates';
import { formatLongDate, formatShortDate } from '@/domain/formatting';

const MIN_REGULAR_WIDTH = 360;

interface DayBarProps {
  dayOffset: number;
  onSelect: (dayOffset: number) => void;
  onAdd: () => void;
}

export function DayBar({ dayOffset, onSelect, onAdd }: DayBarProps): ReactElement {
  const today = useToday();
  const isNarrow = useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
  const segments = DAY_LABELS.map((text, value) => {
    const date = addDays(today, value);
    return {
      value,
      text,
      caption: formatShortDate(date),
      label: `${text}, ${formatLongDate(date)}`,
    };
  });
  return (
    <View style={screenStyles.controlRow}>
      <SegmentedControl
        label="Day"
        segments={segments}
        value={dayOffset}
        onChange={onSelect}
        isCompact={isNarrow}
        minSegmentWidth={isNarrow ? 72 : undefined}
        style={styles.days}
      />
      <IconButton label="New item" glyph="plus" onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({ days: { flex: 1 } });
