import type { ReactElement } from 'react';

import { AnnouncedMessage } from '@/app/shared/AnnouncedMessage';
import { Grid } from '@/components/common/Grid';
import { ToggleButton } from '@/components/common/ToggleButton';
import { formatOrdinal } from '@/domain/formatting';
import { getSkippedMonthsWarning } from '@/domain/timingSummary';

import type { DraftProps } from './draftProps';

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);
const MONTH_EDGES = [
  { monthEdge: 'start', text: 'Start' },
  { monthEdge: 'end', text: 'End' },
] as const;

export function DayOfMonthFields({ draft, onChange }: DraftProps): ReactElement {
  return (
    <>
      <Grid maxColumnCount={7}>
        {DAYS_OF_MONTH.map((dayOfMonth) => (
          <ToggleButton
            key={dayOfMonth}
            role="radio"
            variant="filled"
            text={String(dayOfMonth)}
            label={formatOrdinal(dayOfMonth)}
            isSelected={draft.dayOfMonth === dayOfMonth}
            onPress={() => onChange({ dayOfMonth })}
          />
        ))}
      </Grid>
      <AnnouncedMessage
        tone="warning"
        message={getSkippedMonthsWarning(draft.dayOfMonth)}
        action={{
          label: 'Use month end instead',
          onPress: () => onChange({ timingType: 'monthEdge', monthEdge: 'end' }),
        }}
      />
    </>
  );
}

export function MonthEdgeFields({ draft, onChange }: DraftProps): ReactElement {
  return (
    <Grid maxColumnCount={MONTH_EDGES.length}>
      {MONTH_EDGES.map(({ monthEdge, text }) => (
        <ToggleButton
          key={monthEdge}
          role="radio"
          text={text}
          label={`${text} of the month`}
          isSelected={draft.monthEdge === monthEdge}
          onPress={() => onChange({ monthEdge })}
        />
      ))}
    </Grid>
  );
}
