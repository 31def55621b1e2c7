import { useCallback, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { useData, useDataActions, useServices } from '@/app/AppContext';
import { useDialogs } from '@/app/overlay/useDialogs';
import type { CheckItem } from '@/domain/item';
import { hasRecord } from '@/domain/record';

import { useDoubleTapFilter } from './useDoubleTapFilter';

export type ToggleEntry = (
  item: CheckItem,
  wasChecked: boolean,
  event: GestureResponderEvent,
) => void;

interface Check {
  item: CheckItem;
  date: string;
}

interface Checking {
  toggleEntry: ToggleEntry;
  /** The check that the Undo bar offers to undo. */
  undoableCheck: Check | null;
  undoCheck: (event: GestureResponderEvent) => void;
  expireUndo: () => void;
}

/** Checks and unchecks the entries of `date`. `onToggle` runs with each accepted tap. */
export function useChecking(
  date: string,
  onToggle: (itemId: string, wasChecked: boolean) => void,
): Checking {
  const { haptics, screenReader } = useServices();
  const { checkItem, uncheckItem } = useDataActions();
  const { awaitWrite } = useDialogs();
  const acceptTap = useDoubleTapFilter();
  const [lastCheck, setLastCheck] = useState<Check | null>(null);
  // Derived from the record, so the offer also ends on a failed write, an uncheck or a deletion.
  const isUndoable = useData(
    ({ recordsByDate }) =>
      lastCheck !== null && hasRecord(recordsByDate, lastCheck.item.id, lastCheck.date),
  );

  const removeCheck = useCallback(
    (check: Check) => {
      screenReader.announce(`Unchecked ${check.item.title}`);
      void awaitWrite(uncheckItem(check.item, check.date));
    },
    [screenReader, awaitWrite, uncheckItem],
  );

  const toggleEntry = useCallback<ToggleEntry>(
    (item, wasChecked, event) => {
      if (!acceptTap(`${date}/${item.id}`, event)) return;
      haptics.playTick();
      onToggle(item.id, wasChecked);
      if (wasChecked) return removeCheck({ item, date });
      screenReader.announce(`Checked ${item.title}. Undo is available.`);
      setLastCheck({ item, date });
      void awaitWrite(checkItem(item, date));
    },
    [date, acceptTap, haptics, onToggle, removeCheck, screenReader, awaitWrite, checkItem],
  );

  return {
    toggleEntry,
    undoableCheck: isUndoable ? lastCheck : null,
    undoCheck(event) {
      if (!lastCheck || !acceptTap('undo', event)) return;
      setLastCheck(null);
      removeCheck(lastCheck);
    },
    expireUndo: useCallback(() => setLastCheck(null), []),
  };
}
