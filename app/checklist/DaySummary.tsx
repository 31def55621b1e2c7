import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useData, useDataActions } from '@/app/AppContext';
import { useDialogs } from '@/app/overlay/useDialogs';
import { Notice } from '@/app/shared/Notice';
import { ReminderNotices } from '@/app/shared/ReminderNotices';
import { Text } from '@/components/common/Text';
import { DAY_LABELS } from '@/domain/checklist';
import { formatLongDate, formatNumber } from '@/domain/formatting';

import { ProgressBar } from './ProgressBar';

interface DaySummaryProps {
  date: string;
  dayOffset: number;
  checkedCount: number;
  totalCount: number;
}

function getHeading({ dayOffset, checkedCount, totalCount }: DaySummaryProps): string {
  if (totalCount === 0) return DAY_LABELS[dayOffset] ?? '';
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
  return (
    <View>
      <DamageNotice />
      <ReminderNotices />
      <View style={styles.summary}>
        <Text variant="secondary" color="textSecondary">
          {formatLongDate(date)}
        </Text>
        <Text role="heading" variant="title">
          {getHeading(props)}
        </Text>
        {totalCount > 0 && <ProgressBar checkedCount={checkedCount} totalCount={totalCount} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 2, paddingTop: 4, paddingBottom: 6 } });
