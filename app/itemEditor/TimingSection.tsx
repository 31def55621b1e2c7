import type { ComponentType, ReactElement } from 'react';

import { useToday } from '@/app/AppContext';
import { DateTimeRow } from '@/app/shared/DateTimeRow';
import { Section } from '@/components/common/Section';
import { SegmentedControl, type Segment } from '@/components/common/SegmentedControl';
import { formatDateWithYear } from '@/domain/formatting';
import type { TimingType } from '@/domain/item';

import type { DraftProps } from './draftProps';
import { DayOfMonthFields, MonthEdgeFields } from './MonthFields';
import { RulePreview } from './RulePreview';
import { WeeklyFields, WeekOfMonthFields } from './WeekFields';

const TYPE_SEGMENTS: Segment<TimingType>[] = [
  { value: 'date', glyph: 'calendar', text: 'Date' },
  { value: 'weekly', glyph: 'calendar-week', text: 'Weekly' },
  { value: 'weekOfMonth', glyph: 'calendar-month', text: 'Week of\nmonth', label: 'Week of month' },
  { value: 'dayOfMonth', glyph: 'calendar-today', text: 'Day of\nmonth', label: 'Day of month' },
  { value: 'monthEdge', glyph: 'calendar-end', text: 'Start /\nend', label: 'Month start or end' },
];

function DateFields({ draft, onChange }: DraftProps): ReactElement {
  const today = useToday();
  const value = draft.date ?? today;
  return (
    <DateTimeRow
      mode="date"
      glyph="calendar-edit"
      title="Date"
      value={value}
      formattedValue={formatDateWithYear(value)}
      onChange={(date) => onChange({ date })}
    />
  );
}

const FIELDS_BY_TYPE: Record<TimingType, ComponentType<DraftProps>> = {
  date: DateFields,
  weekly: WeeklyFields,
  weekOfMonth: WeekOfMonthFields,
  dayOfMonth: DayOfMonthFields,
  monthEdge: MonthEdgeFields,
};

export function TimingSection(props: DraftProps): ReactElement {
  const { draft, onChange } = props;
  const Fields = FIELDS_BY_TYPE[draft.timingType];
  return (
    <Section label="When">
      <SegmentedControl
        label="Timing type"
        segments={TYPE_SEGMENTS}
        minSegmentWidth={56}
        isCompact
        value={draft.timingType}
        onChange={(timingType) => onChange({ timingType })}
      />
      <Fields {...props} />
      <RulePreview draft={draft} />
    </Section>
  );
}
