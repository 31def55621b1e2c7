import { useCallback, useDeferredValue, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/routes';
import { Screen } from '@/components/common/Screen';
import type { CheckItem } from '@/domain/item';

import { ChecklistHeader } from './ChecklistHeader';
import { DayBar } from './DayBar';
import { DayChecklist } from './DayChecklist';
import { useSelectedDay } from './useSelectedDay';

export function ChecklistScreen({ navigation }: ScreenProps<'Checklist'>): ReactElement {
  const { date: selectedDate, dayOffset, selectDayOffset } = useSelectedDay();
  // The day control updates first, and the list follows.
  const date = useDeferredValue(selectedDate);

  const addItem = useCallback(
    () => navigation.navigate('ItemEditor', { date }),
    [navigation, date],
  );
  const editItem = useCallback(
    (item: CheckItem) => navigation.navigate('ItemEditor', { itemId: item.id }),
    [navigation],
  );

  return (
    <Screen bottomBar={<DayBar dayOffset={dayOffset} onSelect={selectDayOffset} onAdd={addItem} />}>
      <ChecklistHeader navigation={navigation} />
      <DayChecklist date={date} onAdd={addItem} onEdit={editItem} />
    </Screen>
  );
}
