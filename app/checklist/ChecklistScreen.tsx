import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useData } from '@/app/AppContext';
import { useOverlays } from '@/app/overlay/OverlayContext';
import type { ScreenProps } from '@/app/routes';
import { Screen } from '@/components/common/Screen';
import { ScrollPage } from '@/components/common/ScrollPage';
import { useScrollReset } from '@/components/common/useScrollReset';
import { SCREEN_PADDING } from '@/constants/layout';
import { buildPresortedChecklist } from '@/domain/checklist';
import type { CheckItem } from '@/domain/item';
import { getRecordsOn } from '@/domain/record';

import { CheckedToggle } from './CheckedToggle';
import { ChecklistHeader } from './ChecklistHeader';
import { buildChecklistRows, type ChecklistRow } from './checklistRows';
import { DayBar } from './DayBar';
import { DaySummary } from './DaySummary';
import { EntryList } from './EntryList';
import { MemoSheet } from './MemoSheet';
import { NothingToCheck } from './NothingToCheck';
import { UndoBar, useUndoBarClearance } from './UndoBar';
import { useChecking } from './useChecking';
import { useHeldRows } from './useHeldRows';
import { useSelectedDay } from './useSelectedDay';

export function ChecklistScreen({ navigation }: ScreenProps<'Checklist'>): ReactElement {
  const overlays = useOverlays();
  const { date, dayOffset, selectDayOffset } = useSelectedDay();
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
            navigation.navigate('ItemEditor', { itemId: item.id });
          }}
        />
      )),
    [overlays, navigation],
  );

  function addItem(): void {
    navigation.navigate('ItemEditor', { date });
  }

  const summary = (
    <DaySummary
      date={date}
      dayOffset={dayOffset}
      checkedCount={checkedCount}
      totalCount={entries.length}
    />
  );

  return (
    <Screen bottomBar={<DayBar dayOffset={dayOffset} onSelect={selectDayOffset} onAdd={addItem} />}>
      <ChecklistHeader navigation={navigation} />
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
          <NothingToCheck
            isToday={dayOffset === 0}
            isAllChecked={checkedCount > 0}
            onAdd={addItem}
          />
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
    </Screen>
  );
}
