export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimestamp(): number;
  /** An IANA name such as `Europe/London`. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}
