import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type Ref } from 'react';

import { screenStyles } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/Section';
import { VirtualList } from '@/components/common/VirtualList';
import type { Glyph } from '@/constants/glyph';
import type { CheckItem, Slot } from '@/domain/item';
import { SLOT_LABELS } from '@/domain/timingSummary';

import { CheckedToggle } from './CheckedToggle';
import type { ChecklistRow } from './checklistRows';
import { EntryRow } from './EntryRow';
import { CellMotionContext, MovingCell, useCellMotion } from './MovingCell';
import { useUndoBarClearance } from './UndoBar';
import type { ToggleEntry } from './useChecking';

const SLOT_GLYPHS: Record<Slot, Glyph> = {
  allDay: 'calendar-today',
  morning: 'weather-sunset-up',
  afternoon: 'weather-sunny',
};

interface EntryListProps {
  ref: Ref<FlashListRef<ChecklistRow>>;
  header: ReactElement;
  rows: readonly ChecklistRow[];
  hasHeldRows: boolean;
  showsChecked: boolean;
  onShowChecked: (showsChecked: boolean) => void;
  onToggle: ToggleEntry;
  onOpenMemo: (item: CheckItem) => void;
}

export function EntryList({
  ref,
  header,
  rows,
  hasHeldRows,
  showsChecked,
  onShowChecked,
  onToggle,
  onOpenMemo,
}: EntryListProps): ReactElement {
  const [isDragging, setIsDragging] = useState(false);
  const paddingBottom = useUndoBarClearance();
  const isMoving = useCellMotion(hasHeldRows);

  const renderRow = useCallback<ListRenderItem<ChecklistRow>>(
    ({ item: row }) => {
      switch (row.type) {
        case 'section':
          return <SectionLabel text={SLOT_LABELS[row.slot]} glyph={SLOT_GLYPHS[row.slot]} />;
        case 'entry':
          return (
            <EntryRow
              item={row.item}
              isChecked={row.isChecked}
              checkedAt={row.checkedAt}
              onToggle={onToggle}
              onOpenMemo={onOpenMemo}
            />
          );
        case 'checkedToggle':
          return (
            <CheckedToggle
              checkedCount={row.checkedCount}
              isExpanded={showsChecked}
              onChange={onShowChecked}
            />
          );
      }
    },
    [showsChecked, onShowChecked, onToggle, onOpenMemo],
  );

  return (
    <CellMotionContext value={isMoving && !isDragging}>
      <VirtualList
        ref={ref}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={header}
        CellRendererComponent={MovingCell}
        onScrollBeginDrag={() => setIsDragging(true)}
        onScrollEndDrag={() => setIsDragging(false)}
        contentContainerStyle={[screenStyles.scrollContent, { paddingBottom }]}
      />
    </CellMotionContext>
  );
}
