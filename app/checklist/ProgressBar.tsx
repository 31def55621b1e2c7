import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/theme';

/** With more entries than this, the bar is continuous. */
const MAX_SEGMENT_COUNT = 20;

interface ProgressBarProps {
  checkedCount: number;
  totalCount: number;
}

export function ProgressBar({ checkedCount, totalCount }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={checkedCount}
      aria-valuetext={`${checkedCount} of ${totalCount} checked`}
      style={styles.bar}
    >
      {totalCount <= MAX_SEGMENT_COUNT ? (
        Array.from({ length: totalCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < checkedCount && styles.filled]} />
        ))
      ) : (
        <View style={styles.segment}>
          <View
            style={[
              styles.segment,
              styles.filled,
              { width: `${(100 * checkedCount) / totalCount}%` },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { height: 6, flexDirection: 'row', gap: 3, marginTop: 12 },
  segment: { flex: 1, borderRadius: 2, backgroundColor: colors.surfaceTint },
  filled: { backgroundColor: colors.primary },
}));
