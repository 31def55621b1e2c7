import type { ReactElement } from 'react';

import { Sheet } from '@/app/overlay/Sheet';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Star } from '@/components/items/Star';
import { getItemIcon } from '@/constants/icons';
import type { CheckItem } from '@/domain/item';
import { summarizeTiming } from '@/domain/timingSummary';

interface MemoSheetProps {
  item: CheckItem;
  onEdit: () => void;
  onClose: () => void;
}

export function MemoSheet({ item, onEdit, onClose }: MemoSheetProps): ReactElement {
  return (
    <Sheet
      glyph={getItemIcon(item.iconId).glyph}
      title={item.title}
      subtitle={summarizeTiming(item)}
      trailing={item.starred && <Star />}
      buttons={[
        <Button key="edit" label="Edit item" onPress={onEdit} />,
        <Button key="close" label="Close" variant="primary" onPress={onClose} />,
      ]}
    >
      <Text variant="memo" color={item.memo ? 'text' : 'textSecondary'} selectable>
        {item.memo || 'No memo'}
      </Text>
    </Sheet>
  );
}
