import type { Clock } from '@/services/clock';

/** Runs at the speed of `Date.now`, so fake timers advance it. */
export class FakeClock implements Clock {
  timeZone = 'UTC';
  is24Hour = true;
  offsetMs = 0;

  /** `instant` is an ISO 8601 string with an offset. */
  setTime(instant: string): void {
    this.offsetMs = Date.parse(instant) - Date.now();
  }

  getTimestamp(): number {
    return Date.now() + this.offsetMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  uses24HourClock(): boolean {
    return this.is24Hour;
  }
}
