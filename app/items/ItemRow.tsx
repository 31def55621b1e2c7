import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useToday } from '@/app/AppContext';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { ColorBar } from '@/components/items/ColorBar';
import { describeItem } from '@/components/items/describeItem';
import { Star } from '@/components/items/Star';
import { createThemedStyles } from '@/components/theme';
import { getItemIcon } from '@/constants/icons';
import { CONTROL_GAP } from '@/constants/layout';
import type { CheckItem } from '@/domain/item';
import { findMemoExcerpt } from '@/domain/search';
import { isPast } from '@/domain/timing';
import { summarizeTiming } from '@/domain/timingSummary';

import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface ItemRowProps {
  item: CheckItem;
  query: string;
  onEdit: (item: CheckItem) => void;
  onDelete: (item: CheckItem) => void;
  onSwipeStart: (row: SwipeableMethods) => void;
}

function getStatusLabel(item: CheckItem, today: string): string | undefined {
  if (isPast(item, today)) return 'Past';
  return item.active ? undefined : 'Inactive';
}

export const ItemRow = memo(function ItemRow({
  item,
  query,
  onEdit,
  onDelete,
  onSwipeStart,
}: ItemRowProps): ReactElement {
  const styles = useStyles();
  const status = getStatusLabel(item, useToday());
  const summary = summarizeTiming(item);
  const excerpt = findMemoExcerpt(item, query);
  const memoLabel = excerpt && `memo: ${excerpt.before}${excerpt.match}${excerpt.after}`;
  return (
    <SwipeToDelete rowId={item.id} onOpenStart={onSwipeStart} onDelete={() => onDelete(item)}>
      {(isOpen) => (
        <Card>
          <Touchable
            label={[describeItem(item), summary, status, memoLabel].filter(Boolean).join(', ')}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') onDelete(item);
            }}
            onPress={isOpen ? undefined : () => onEdit(item)}
            style={styles.row}
          >
            <ColorBar colorMark={item.colorMark} />
            <View style={styles.icon}>
              <Icon glyph={getItemIcon(item.iconId).glyph} size={28} />
            </View>
            <View style={styles.details}>
              <View style={styles.texts}>
                <Text variant="rowTitle">{item.title}</Text>
                <Text variant="secondary" color="textSecondary">
                  {summary}
                </Text>
                {excerpt && (
                  <Text variant="secondary" color="textSecondary" numberOfLines={2}>
                    {excerpt.before}
                    <Text variant="secondaryStrong" style={styles.match}>
                      {excerpt.match}
                    </Text>
                    {excerpt.after}
                  </Text>
                )}
              </View>
              {status && (
                <View style={styles.status}>
                  <Text variant="captionStrong" color="textSecondary">
                    {status}
                  </Text>
                </View>
              )}
            </View>
            {item.starred && <Star />}
          </Touchable>
        </Card>
      )}
    </SwipeToDelete>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 11, paddingRight: 12 },
  icon: { width: 58, alignItems: 'center' },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: CONTROL_GAP,
    rowGap: 4,
    paddingRight: 4,
  },
  texts: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  match: { textDecorationLine: 'underline' },
  status: {
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: 3,
    borderColor: colors.border,
  },
}));
