import type { ReactElement } from 'react';

import { AnnouncedMessage } from '@/app/shared/AnnouncedMessage';
import { Grid } from '@/components/common/Grid';
import { ToggleButton } from '@/components/common/ToggleButton';
import { formatOrdinal, formatShortWeekday, formatWeekday } from '@/domain/formatting';
import { toggleValue } from '@/domain/itemDraft';
import {
  findWeekdayPreset,
  WEEKDAY_PRESETS,
  WEEKDAYS,
  WEEKS_OF_MONTH,
} from '@/domain/timingSummary';

import type { DraftProps } from './draftProps';

const FIFTH_WEEK_NOTE =
  'Not every month has a 5th. It applies only when that weekday comes five times.';

function WeekdayToggles({ draft: { weekdays }, onChange }: DraftProps): ReactElement {
  return (
    <Grid maxColumnCount={WEEKDAYS.length}>
      {WEEKDAYS.map((weekday) => (
        <ToggleButton
          key={weekday}
          role="checkbox"
          text={formatShortWeekday(weekday)}
          label={formatWeekday(weekday)}
          isSelected={weekdays.includes(weekday)}
          onPress={() => onChange({ weekdays: toggleValue(weekdays, weekday) })}
        />
      ))}
    </Grid>
  );
}

export function WeeklyFields(props: DraftProps): ReactElement {
  const { draft, errors, onChange } = props;
  const selectedPreset = findWeekdayPreset(draft.weekdays);
  return (
    <>
      <WeekdayToggles {...props} />
      <Grid maxColumnCount={WEEKDAY_PRESETS.length} minColumnWidth={86}>
        {WEEKDAY_PRESETS.map((preset) => (
          <ToggleButton
            key={preset.label}
            role="radio"
            variant="filled"
            text={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => onChange({ weekdays: preset.weekdays })}
          />
        ))}
      </Grid>
      <AnnouncedMessage message={errors.weekdays} />
    </>
  );
}

export function WeekOfMonthFields(props: DraftProps): ReactElement {
  const { draft, errors, onChange } = props;
  return (
    <>
      <Grid maxColumnCount={WEEKS_OF_MONTH.length}>
        {WEEKS_OF_MONTH.map((week) => (
          <ToggleButton
            key={week}
            role="checkbox"
            text={formatOrdinal(week)}
            label={`${formatOrdinal(week)} week`}
            isSelected={draft.weeksOfMonth.includes(week)}
            onPress={() => onChange({ weeksOfMonth: toggleValue(draft.weeksOfMonth, week) })}
          />
        ))}
      </Grid>
      <AnnouncedMessage message={errors.weeksOfMonth} />
      <WeekdayToggles {...props} />
      <AnnouncedMessage message={errors.weekdays} />
      {draft.weeksOfMonth.includes(5) && <AnnouncedMessage tone="info" message={FIFTH_WEEK_NOTE} />}
    </>
  );
}
