import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement, type Ref } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useDataActions } from '@/app/AppContext';
import { useDialogs } from '@/app/overlay/useDialogs';
import { useConfirmItemDeletion } from '@/app/shared/useConfirmItemDeletion';
import { SectionLabel } from '@/components/common/Section';
import { VirtualList } from '@/components/common/VirtualList';
import type { CheckItem } from '@/domain/item';
import { TIMING_TYPE_LABELS } from '@/domain/timingSummary';

import { ItemRow } from './ItemRow';
import type { ItemListRow } from './itemRows';

interface ItemListProps {
  ref: Ref<FlashListRef<ItemListRow>>;
  header: ReactElement;
  rows: readonly ItemListRow[];
  query: string;
  onEdit: (item: CheckItem) => void;
}

export function ItemList({ ref, header, rows, query, onEdit }: ItemListProps): ReactElement {
  const { deleteItem } = useDataActions();
  const { awaitWrite } = useDialogs();
  const confirmDeletion = useConfirmItemDeletion();
  const openRow = useRef<SwipeableMethods>(null);

  /** Closes the open row, unless it is `nextRow`. */
  const setOpenRow = useCallback((nextRow: SwipeableMethods | null) => {
    if (openRow.current !== nextRow) openRow.current?.close();
    openRow.current = nextRow;
  }, []);

  const deleteAfterConfirmation = useCallback(
    async (item: CheckItem) => {
      const isConfirmed = await confirmDeletion(item);
      setOpenRow(null);
      if (isConfirmed) await awaitWrite(deleteItem(item.id));
    },
    [confirmDeletion, setOpenRow, awaitWrite, deleteItem],
  );

  const editItem = useCallback(
    (item: CheckItem) => {
      setOpenRow(null);
      onEdit(item);
    },
    [setOpenRow, onEdit],
  );

  const renderRow = useCallback<ListRenderItem<ItemListRow>>(
    ({ item: row }) =>
      row.type === 'section' ? (
        <SectionLabel text={TIMING_TYPE_LABELS[row.timingType]} />
      ) : (
        <ItemRow
          item={row.item}
          query={query}
          onEdit={editItem}
          onDelete={deleteAfterConfirmation}
          onSwipeStart={setOpenRow}
        />
      ),
    [query, editItem, deleteAfterConfirmation, setOpenRow],
  );

  return (
    <VirtualList
      ref={ref}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      onScrollBeginDrag={() => setOpenRow(null)}
    />
  );
}
