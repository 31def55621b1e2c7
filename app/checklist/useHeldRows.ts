import { useCallback, useMemo, useState } from 'react';

import { ROW_EXIT_DELAY_MS } from '@/constants/animations';

interface Hold {
  itemId: string;
  date: string;
  wasChecked: boolean;
}

interface HeldRows {
  heldStates: ReadonlyMap<string, boolean>;
  holdRow: (itemId: string, wasChecked: boolean) => void;
}

/** Keeps a toggled row of `date` in position for a moment, so that the user sees its tick. */
export function useHeldRows(date: string, beforeRelease: () => void): HeldRows {
  const [holds, setHolds] = useState<readonly Hold[]>([]);

  const holdRow = useCallback(
    (itemId: string, wasChecked: boolean) => {
      const hold = { itemId, date, wasChecked };
      setHolds((current) => [...current, hold]);
      setTimeout(() => {
        beforeRelease();
        setHolds((current) => current.filter((other) => other !== hold));
      }, ROW_EXIT_DELAY_MS);
    },
    [date, beforeRelease],
  );

  const heldStates = useMemo(() => {
    const dayHolds = holds.filter((hold) => hold.date === date);
    return new Map(dayHolds.map((hold) => [hold.itemId, hold.wasChecked]));
  }, [holds, date]);

  return { heldStates, holdRow };
}
