import { useState } from 'react';

import { useToday } from '@/app/AppContext';
import { addDays } from '@/domain/dates';

interface SelectedDay {
  date: string;
  dayOffset: number;
  selectDayOffset: (dayOffset: number) => void;
}

/** `dayOffset` resets to 0 when today's date changes. */
export function useSelectedDay(): SelectedDay {
  const today = useToday();
  const [selection, setSelection] = useState({ today, dayOffset: 0 });
  const dayOffset = selection.today === today ? selection.dayOffset : 0;
  return {
    date: addDays(today, dayOffset),
    dayOffset,
    selectDayOffset: (nextOffset) => setSelection({ today, dayOffset: nextOffset }),
  };
}
