import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useData } from '@/app/AppContext';
import { useOverlays } from '@/app/overlay/OverlayContext';
import { ScrollPage } from '@/components/common/ScrollPage';
import { useScrollReset } from '@/components/common/useScrollReset';
import { SCREEN_PADDING } from '@/constants/layout';
import { buildPresortedChecklist } from '@/domain/checklist';
import type { CheckItem } from '@/domain/item';
import { getRecordsOn } from '@/domain/record';

import { CheckedToggle } from './CheckedToggle';
import { buildChecklistRows, type ChecklistRow } from './checklistRows';
import { DaySummary } from './DaySummary';
import { EntryList } from './EntryList';
import { MemoSheet } from './MemoSheet';
import { NothingToCheck } from './NothingToCheck';
import { UndoBar, useUndoBarClearance } from './UndoBar';
import { useChecking } from './useChecking';
import { useHeldRows } from './useHeldRows';

interface DayChecklistProps {
  date: string;
  onAdd: () => void;
  onEdit: (item: CheckItem) => void;
}

/** The summary, entries and Undo bar of one day. */
export const DayChecklist = memo(function DayChecklist({
  date,
  onAdd,
  onEdit,
}: DayChecklistProps): ReactElement {
  const overlays = useOverlays();
  const items = useData((state) => state.items);
  const records = useData((state) => getRecordsOn(state.recordsByDate, date));
  const [showsChecked, setShowsChecked] = useState(false);
  const undoBarClearance = useUndoBarClearance();

  const listRef = useScrollReset<ChecklistRow>(date);
  const prepareRowMove = useCallback(
    () => listRef.current?.prepareForLayoutAnimationRender(),
    [listRef],
  );
  const { heldStates, holdRow } = useHeldRows(date, prepareRowMove);
  const { toggleEntry, undoableCheck, undoCheck, expireUndo } = useChecking(date, holdRow);

  const entries = useMemo(
    () => buildPresortedChecklist(items, records, date),
    [items, records, date],
  );
  const rows = useMemo(
    () => buildChecklistRows({ entries, records, heldStates, showsChecked }),
    [entries, records, heldStates, showsChecked],
  );
  const checkedCount = entries.filter((entry) => entry.checked).length;

  const openMemo = useCallback(
    (item: CheckItem) =>
      overlays.open((close) => (
        <MemoSheet
          item={item}
          onClose={close}
          onEdit={() => {
            close();
            onEdit(item);
          }}
        />
      )),
    [overlays, onEdit],
  );

  const summary = (
    <DaySummary date={date} checkedCount={checkedCount} totalCount={entries.length} />
  );

  return (
    <>
      {rows.some((row) => row.type === 'entry') ? (
        <EntryList
          ref={listRef}
          header={summary}
          rows={rows}
          hasHeldRows={heldStates.size > 0}
          showsChecked={showsChecked}
          onShowChecked={setShowsChecked}
          onToggle={toggleEntry}
          onOpenMemo={openMemo}
        />
      ) : (
        <ScrollPage>
          {summary}
          <NothingToCheck date={date} isAllChecked={checkedCount > 0} onAdd={onAdd} />
          {checkedCount > 0 && (
            <View style={{ marginBottom: undoBarClearance - SCREEN_PADDING }}>
              <CheckedToggle
                checkedCount={checkedCount}
                isExpanded={false}
                onChange={setShowsChecked}
              />
            </View>
          )}
        </ScrollPage>
      )}
      {undoableCheck && (
        <UndoBar
          key={`${undoableCheck.date}/${undoableCheck.item.id}`}
          title={undoableCheck.item.title}
          onUndo={undoCheck}
          onExpire={expireUndo}
        />
      )}
    </>
  );
});
