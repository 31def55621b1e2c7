import { useState } from 'react';

import { useToday } from '@/app/AppContext';
import { addDays } from '@/domain/dates';

interface SelectedDay {
  date: string;
  dayOffset: number;
  selectDayOffset: (dayOffset: number) => void;
}

/** The selection returns to Today when the day changes, so the morning never opens on Tomorrow. */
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
