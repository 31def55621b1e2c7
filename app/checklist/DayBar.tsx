import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/app/AppContext';
import { IconButton } from '@/components/common/Button';
import { screenStyles } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { DAY_LABELS } from '@/domain/checklist';
import { addDays } from '@/domain/dates';
import { formatLongDate, formatShortDate } from '@/domain/formatting';

interface DayBarProps {
  dayOffset: number;
  onSelect: (dayOffset: number) => void;
  onAdd: () => void;
}

export function DayBar({ dayOffset, onSelect, onAdd }: DayBarProps): ReactElement {
  const today = useToday();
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
        style={styles.days}
      />
      <IconButton label="New item" glyph="plus" onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({ days: { flex: 1 } });
