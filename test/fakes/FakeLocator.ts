import type { Position } from '@/domain/place';
import type { LocationPermission } from '@/domain/reminderAccess';
import type { Locator } from '@/services/locator';

export const GREENWICH: Position = { latitude: 51.4779, longitude: -0.0015, accuracyM: 12 };

export class FakeLocator implements Locator {
  permission: LocationPermission = 'denied';
  /** The most that the user grants when prompted. */
  answer: LocationPermission = 'always';
  isOn = true;
  /** `null` never answers. */
  position: Position | null = GREENWICH;
  readonly prompts: ('foreground' | 'background')[] = [];

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestForegroundPermission(): Promise<void> {
    this.prompts.push('foreground');
    if (this.permission === 'always') return;
    this.permission = this.answer === 'always' ? 'foreground' : this.answer;
  }

  async requestBackgroundPermission(): Promise<void> {
    this.prompts.push('background');
    this.permission = this.answer;
  }

  async hasServicesEnabled(): Promise<boolean> {
    return this.isOn;
  }

  getCurrentPosition(): Promise<Position> {
    return new Promise((resolve) => this.position && resolve(this.position));
  }
}
