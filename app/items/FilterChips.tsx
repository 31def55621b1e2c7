import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ToggleButton } from '@/components/common/ToggleButton';
import { ROW_GAP, SCREEN_PADDING } from '@/constants/layout';
import { TIMING_TYPES, type TimingType } from '@/domain/item';
import { TIMING_TYPE_LABELS } from '@/domain/timingSummary';

interface FilterChipsProps {
  /** `null` is All. */
  selectedType: TimingType | null;
  onSelect: (timingType: TimingType | null) => void;
}

export const FilterChips = memo(function FilterChips({
  selectedType,
  onSelect,
}: FilterChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[null, ...TIMING_TYPES].map((timingType) => (
        <ToggleButton
          key={timingType ?? 'all'}
          role="radio"
          variant="chip"
          text={timingType ? TIMING_TYPE_LABELS[timingType] : 'All'}
          isSelected={timingType === selectedType}
          onPress={() => onSelect(timingType)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SCREEN_PADDING },
  chips: { gap: ROW_GAP, paddingHorizontal: SCREEN_PADDING },
});
