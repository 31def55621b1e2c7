import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/app/AppContext';
import { Sheet } from '@/app/overlay/Sheet';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { ROW_GAP } from '@/constants/layout';
import { DAY_LABELS } from '@/domain/checklist';
import { addDays } from '@/domain/dates';
import { formatCount, formatLongDate, formatNumber } from '@/domain/formatting';

/** The sheet is not virtualized, so it lists no more titles than this. */
const MAX_TITLE_COUNT = 30;

interface DayResultSheetProps {
  dayOffset: number;
  uncheckedCount: number;
  titles: readonly string[];
  onClose: () => void;
}

/** The result of the count and checklist links. */
export function DayResultSheet({
  dayOffset,
  uncheckedCount,
  titles,
  onClose,
}: DayResultSheetProps): ReactElement {
  const date = addDays(useToday(), dayOffset);
  const omittedCount = titles.length - MAX_TITLE_COUNT;
  return (
    <Sheet
      glyph={uncheckedCount === 0 ? 'check-all' : 'format-list-checks'}
      title={
        uncheckedCount === 0
          ? 'Nothing to check'
          : `${formatCount(uncheckedCount, 'item')} to check`
      }
      subtitle={`${DAY_LABELS[dayOffset]} · ${formatLongDate(date)}`}
      buttons={[<Button key="close" label="Close" variant="primary" onPress={onClose} />]}
    >
      {titles.length > 0 && (
        <View style={styles.list}>
          {titles.slice(0, MAX_TITLE_COUNT).map((title, index) => (
            <Card key={index} style={styles.row}>
              <Text>{title}</Text>
            </Card>
          ))}
          {omittedCount > 0 && (
            <Text color="textSecondary">
              and {formatNumber(omittedCount)} more on your checklist
            </Text>
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: ROW_GAP },
  row: { paddingHorizontal: 12, paddingVertical: 10 },
});
