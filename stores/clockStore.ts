import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDateTime } from '@/domain/dates';
import { toLocalDateTime } from '@/domain/timeZones';
import type { Clock } from '@/services/clock';

interface ClockReading extends LocalDateTime {
  timeZone: string;
  uses24HourClock: boolean;
}

export interface ClockState extends ClockReading {
  refresh: () => void;
}

export type ClockStore = StoreApi<ClockState>;

/** Holds the latest reading of `clock`, so that screens re-render when the day changes. */
export function createClockStore(clock: Clock): ClockStore {
  function readClock(): ClockReading {
    const timeZone = clock.getTimeZone();
    return {
      ...toLocalDateTime(clock.getTimestamp(), timeZone),
      timeZone,
      uses24HourClock: clock.uses24HourClock(),
    };
  }

  return createStore<ClockState>((set) => ({ ...readClock(), refresh: () => set(readClock()) }));
}
