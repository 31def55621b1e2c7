import type { ReactElement } from 'react';

import { useData, useToday } from '@/app/AppContext';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ClosedDoor } from '@/components/illustrations/ClosedDoor';
import { OpenDoor } from '@/components/illustrations/OpenDoor';
import { addDays } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { countUncheckedOn } from '@/stores/appData';

interface NothingToCheckProps {
  date: string;
  isAllChecked: boolean;
  onAdd: () => void;
}

export function NothingToCheck({ date, isAllChecked, onAdd }: NothingToCheckProps): ReactElement {
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const hasItems = useData(({ items }) => items.length > 0);
  const tomorrowCount = useData((state) => countUncheckedOn(state, tomorrow));

  function getMessage(): string {
    if (!hasItems) return 'Add the things you check before you go out.';
    const status = isAllChecked ? 'You are ready to go.' : 'None of your items fall on this day.';
    if (date !== today || tomorrowCount === 0) return status;
    return `${status}\nTomorrow has ${formatCount(tomorrowCount, 'item')}.`;
  }

  return (
    <EmptyState
      illustration={isAllChecked ? <OpenDoor /> : <ClosedDoor />}
      title="Nothing to check"
      message={getMessage()}
    >
      <Button
        label="Add item"
        glyph="plus"
        variant={isAllChecked ? 'outline' : 'primary'}
        onPress={onAdd}
      />
    </EmptyState>
  );
}
