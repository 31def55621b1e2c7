import type { Unsubscribe } from './unsubscribe';

export interface PendingNotification {
  id: string;
  time: number;
  body: string;
  /** Whether exact alarms were allowed when the notification was scheduled. */
  isExact: boolean;
}

/** Local notifications. */
export interface Notifier {
  /** `time` is a future timestamp in milliseconds, or `null` to deliver immediately. */
  schedule(id: string, time: number | null, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  listPending(): Promise<PendingNotification[]>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Always true on iOS. */
  hasExactAlarmPermission(): Promise<boolean>;
  requestExactAlarmPermission(): Promise<void>;
  /** Calls `handler` once for each tap, including the tap that launched the app. */
  onOpen(handler: () => void): Unsubscribe;
}
