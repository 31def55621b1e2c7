import type { ReactElement } from 'react';

import { useClock, useData, useDataActions, useReminders } from '@/app/AppContext';
import { useDialogs } from '@/app/overlay/useDialogs';
import { DateTimeRow } from '@/app/shared/DateTimeRow';
import { Banner } from '@/components/common/Banner';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Switch } from '@/components/common/Switch';
import { formatTime } from '@/domain/formatting';
import { getNextReminderDate } from '@/domain/reminders';

import { useReminderSwitch } from './useReminderSwitch';

const TITLE = 'Remind me every day';

export function DailyReminderSection(): ReactElement {
  const { dailyReminderOn, dailyReminderTime } = useData((state) => state.settings);
  const { access, enableDailyReminder, requestExactAlarms } = useReminders((state) => state);
  const now = useClock((state) => state);
  const { updateSettings } = useDataActions();
  const { awaitWrite } = useDialogs();
  const switchProps = useReminderSwitch('dailyReminderOn', enableDailyReminder);

  const formattedTime = formatTime(dailyReminderTime, now.uses24HourClock);
  const nextDay = getNextReminderDate(dailyReminderTime, now) === now.date ? 'today' : 'tomorrow';

  return (
    <Section label="Daily reminder">
      <ListRow
        glyph="bell-outline"
        title={TITLE}
        subtitle={
          dailyReminderOn
            ? `Next: ${nextDay} at ${formattedTime}`
            : 'Tells you how much is left to check'
        }
        control={<Switch label={TITLE} {...switchProps} />}
      />
      <DateTimeRow
        mode="time"
        glyph="clock-outline"
        title="Time"
        value={dailyReminderTime}
        formattedValue={formattedTime}
        onChange={(time) => awaitWrite(updateSettings({ dailyReminderTime: time }))}
      />
      {dailyReminderOn && access?.canScheduleExactly === false && (
        <Banner
          tone="warning"
          title="The reminder may be late"
          message="Your phone can delay it by up to an hour unless you allow “Alarms & reminders”."
          actions={[
            { label: 'Allow on-time reminders', onPress: () => awaitWrite(requestExactAlarms()) },
          ]}
        />
      )}
    </Section>
  );
}
