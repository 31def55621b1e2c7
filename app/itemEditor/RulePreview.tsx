import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useToday } from '@/app/AppContext';
import { Card } from '@/components/common/Card';
import { FieldMessage } from '@/components/common/FieldMessage';
import { Grid } from '@/components/common/Grid';
import { Text } from '@/components/common/Text';
import { createThemedStyles } from '@/components/theme';
import { addDays, parseCalendarDay } from '@/domain/dates';
import { formatDayAndMonth, formatShortWeekday } from '@/domain/formatting';
import { listMissingTimingFields, type ItemDraft } from '@/domain/item';
import { isPast, listNextDates } from '@/domain/timing';
import { summarizeTiming } from '@/domain/timingSummary';

const PREVIEW_DATE_COUNT = 4;

function describeDay(date: string, today: string): string {
  if (date === today) return 'Today';
  if (date === addDays(today, 1)) return 'Tomorrow';
  const { weekday, year } = parseCalendarDay(date);
  const yearSuffix = year === parseCalendarDay(today).year ? '' : ` ${year}`;
  return formatShortWeekday(weekday) + yearSuffix;
}

function NextDates({ draft }: { draft: ItemDraft }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  if (!draft.active) {
    return <FieldMessage tone="info" message="This item is inactive, so it is on no checklist." />;
  }
  if (isPast(draft, today)) return <FieldMessage tone="warning" message="This date has passed." />;
  return (
    <>
      <Text variant="caption" color="textSecondary">
        Next on your checklist
      </Text>
      <Grid maxColumnCount={PREVIEW_DATE_COUNT} minColumnWidth={72}>
        {listNextDates(draft, today, PREVIEW_DATE_COUNT).map((date) => (
          <View key={date} accessible style={styles.dateTile}>
            <Text variant="caption" color="textSecondary">
              {describeDay(date, today)}
            </Text>
            <Text variant="bodyStrong">{formatDayAndMonth(date)}</Text>
          </View>
        ))}
      </Grid>
    </>
  );
}

/** The summary and the next dates of the rule that is being edited. */
export function RulePreview({ draft }: { draft: ItemDraft }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {listMissingTimingFields(draft).length > 0 ? (
        <Text variant="secondary" color="textSecondary">
          The next dates appear here once you have chosen the days.
        </Text>
      ) : (
        <>
          <Text variant="bodyStrong">{summarizeTiming(draft)}</Text>
          <NextDates draft={draft} />
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6, marginTop: 4, padding: 12 },
  dateTile: {
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: 4,
    borderRadius: 3,
    backgroundColor: colors.surfaceTint,
  },
}));
