import type { Clock } from '@/services/clock';
import type { Notifier, PendingNotification } from '@/services/notifier';

import { LaunchEvents } from './LaunchEvents';

export class FakeNotifier implements Notifier {
  isGranted = false;
  /** The user's answer to the permission prompt. */
  grantsPermission = true;
  allowsExactAlarms = true;
  failsScheduling = false;
  promptCount = 0;
  readonly pending = new Map<string, PendingNotification>();
  readonly delivered: PendingNotification[] = [];
  /** Each call that changed a request, as "schedule <id>" or "cancel <id>". */
  readonly calls: string[] = [];

  private readonly taps = new LaunchEvents<void>();
  onOpen = this.taps.subscribe;
  tapNotification = this.taps.emit;

  constructor(private readonly clock: Clock) {}

  async schedule(id: string, time: number | null, body: string): Promise<void> {
    const now = this.clock.getTimestamp();
    if (this.failsScheduling) throw new Error('Simulated scheduling failure.');
    if (time !== null && time <= now) throw new Error(`time ${time} of "${id}" is in the past.`);
    this.calls.push(`schedule ${id}`);
    const notification = { id, time: time ?? now, body, isExact: this.allowsExactAlarms };
    if (time === null) this.delivered.push(notification);
    else this.pending.set(id, notification);
  }

  async cancel(id: string): Promise<void> {
    this.calls.push(`cancel ${id}`);
    this.pending.delete(id);
  }

  async listPending(): Promise<PendingNotification[]> {
    return [...this.pending.values()].sort((left, right) => left.time - right.time);
  }

  async hasPermission(): Promise<boolean> {
    return this.isGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.promptCount++;
    this.isGranted = this.grantsPermission;
    return this.isGranted;
  }

  async hasExactAlarmPermission(): Promise<boolean> {
    return this.allowsExactAlarms;
  }

  async requestExactAlarmPermission(): Promise<void> {
    this.allowsExactAlarms = true;
  }

  /** Delivers each pending notification whose time has come, as the operating system does. */
  deliverDueNotifications(): void {
    for (const notification of this.pending.values()) {
      if (notification.time > this.clock.getTimestamp()) continue;
      this.pending.delete(notification.id);
      this.delivered.push(notification);
    }
  }
}
