import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useClock } from '@/app/AppContext';
import { Card } from '@/components/common/Card';
import { Checkbox } from '@/components/common/Checkbox';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { ColorBar } from '@/components/items/ColorBar';
import { describeItem } from '@/components/items/describeItem';
import { Star } from '@/components/items/Star';
import { createThemedStyles } from '@/components/theme';
import { getItemIcon } from '@/constants/icons';
import { MIN_ROW_HEIGHT, ROW_GAP } from '@/constants/layout';
import { formatShortDate, formatTime } from '@/domain/formatting';
import type { CheckItem } from '@/domain/item';
import { toLocalDateTime } from '@/domain/timeZones';

import type { ToggleEntry } from './useChecking';

interface EntryRowProps {
  item: CheckItem;
  isChecked: boolean;
  /** Set for a row under "Show checked". */
  checkedAt: string | undefined;
  onToggle: ToggleEntry;
  onOpenMemo: (item: CheckItem) => void;
}

function CheckedTime({ checkedAt }: { checkedAt: string }): ReactElement {
  const text = useClock(({ date: today, timeZone, uses24HourClock }) => {
    const { date, time } = toLocalDateTime(Date.parse(checkedAt), timeZone);
    const day = date === today ? '' : `${formatShortDate(date)} `;
    return `Checked ${day}at ${formatTime(time, uses24HourClock)}`;
  });
  return (
    <Text variant="secondary" color="textSecondary">
      {text}
    </Text>
  );
}

export const EntryRow = memo(function EntryRow({
  item,
  isChecked,
  checkedAt,
  onToggle,
  onOpenMemo,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const hasMemo = item.memo !== '';
  const color = isChecked ? 'textSecondary' : 'text';
  return (
    <Card style={styles.row}>
      <ColorBar colorMark={item.colorMark} />
      <Touchable
        label={`${hasMemo ? 'Memo' : 'Details'} for ${item.title}`}
        onPress={() => onOpenMemo(item)}
        style={styles.iconButton}
      >
        <Icon glyph={getItemIcon(item.iconId).glyph} size={28} color={color} />
        {hasMemo && <View style={styles.memoDot} />}
      </Touchable>
      <View style={styles.texts}>
        <Text variant="rowTitle" color={color} style={isChecked && styles.checkedTitle}>
          {item.title}
        </Text>
        {checkedAt && <CheckedTime checkedAt={checkedAt} />}
      </View>
      {item.starred && <Star />}
      <Checkbox
        label={describeItem(item)}
        isChecked={isChecked}
        onPress={(event) => onToggle(item, isChecked, event)}
      />
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: ROW_GAP },
  iconButton: { width: 58, height: MIN_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  memoDot: {
    position: 'absolute',
    top: 13,
    right: 10,
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1, paddingVertical: 8, paddingRight: 4 },
  checkedTitle: { textDecorationLine: 'line-through' },
}));
