import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useData, useDataActions, useToday } from '@/app/AppContext';
import { useDialogs } from '@/app/overlay/useDialogs';
import { Notice } from '@/app/shared/Notice';
import { ReminderNotices } from '@/app/shared/ReminderNotices';
import { Text } from '@/components/common/Text';
import { DAY_LABELS } from '@/domain/checklist';
import { addDays } from '@/domain/dates';
import { formatLongDate, formatNumber } from '@/domain/formatting';

import { ProgressBar } from './ProgressBar';

interface DaySummaryProps {
  date: string;
  checkedCount: number;
  totalCount: number;
}

function getHeading({ date, checkedCount, totalCount }: DaySummaryProps, today: string): string {
  const dayLabel = DAY_LABELS.find((_, dayOffset) => addDays(today, dayOffset) === date);
  if (totalCount === 0) return dayLabel ?? '';
  if (checkedCount === totalCount) return 'All checked';
  return `${formatNumber(totalCount - checkedCount)} to check`;
}

function DamageNotice(): ReactElement | null {
  const hasUnreportedDamage = useData((state) => state.hasUnreportedDamage);
  const { acknowledgeDamage } = useDataActions();
  const { awaitWrite } = useDialogs();
  if (!hasUnreportedDamage) return null;
  return (
    <Notice
      tone="warning"
      title="Some saved data was damaged"
      message="It has been set aside on this phone and the rest has loaded. Look through your items and settings for anything missing."
      actions={[{ label: 'Dismiss', onPress: () => awaitWrite(acknowledgeDamage()) }]}
    />
  );
}

/** The top of the checklist: notices, the date, the remaining count and the progress. */
export function DaySummary(props: DaySummaryProps): ReactElement {
  const { date, checkedCount, totalCount } = props;
  const today = useToday();
  return (
    <View>
      <DamageNotice />
      <ReminderNotices />
      <View style={styles.summary}>
        <Text variant="secondary" color="textSecondary">
          {formatLongDate(date)}
        </Text>
        <Text role="heading" variant="title">
          {getHeading(props, today)}
        </Text>
        {totalCount > 0 && <ProgressBar checkedCount={checkedCount} totalCount={totalCount} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 2, paddingTop: 4, paddingBottom: 6 } });
