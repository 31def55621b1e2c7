import { createEmitter } from '@/services/emitter';
import type { BackButton, Haptics, Lifecycle, ScreenReader } from '@/services/system';
import type { Unsubscribe } from '@/services/unsubscribe';

export class FakeLifecycle implements Lifecycle {
  private isActive = true;
  private readonly changes = createEmitter<boolean>();
  onChange = this.changes.subscribe;

  isInForeground(): boolean {
    return this.isActive;
  }

  setForeground(isActive: boolean): void {
    this.isActive = isActive;
    void this.changes.emit(isActive);
  }
}

export class FakeScreenReader implements ScreenReader {
  readonly announcements: string[] = [];
  focusCount = 0;

  announce(message: string): void {
    this.announcements.push(message);
  }

  focus(): void {
    this.focusCount++;
  }
}

export class FakeHaptics implements Haptics {
  tickCount = 0;

  playTick(): void {
    this.tickCount++;
  }
}

export class FakeBackButton implements BackButton {
  private readonly presses = createEmitter<void>();
  pressButton = this.presses.emit;

  intercept(handler: () => void): Unsubscribe {
    return this.presses.subscribe(handler);
  }
}
