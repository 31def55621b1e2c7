import type { Destination } from '@/domain/links';
import type { Links } from '@/services/links';
import type { QuickActions } from '@/services/quickActions';
import type { ShortcutHandler, ShortcutResult, ShortcutTask } from '@/services/shortcutTask';
import type { Unsubscribe } from '@/services/unsubscribe';

import { LaunchEvents } from './LaunchEvents';

export class FakeQuickActions implements QuickActions {
  isRegistered = false;

  private readonly selections = new LaunchEvents<Destination>();
  onSelect = this.selections.subscribe;
  selectAction = this.selections.emit;

  async register(): Promise<void> {
    this.isRegistered = true;
  }
}

export class FakeLinks implements Links {
  settingsOpenCount = 0;

  private readonly links = new LaunchEvents<string>();
  onOpen = this.links.subscribe;
  openLink = this.links.emit;

  openSystemSettings = async (): Promise<void> => {
    this.settingsOpenCount++;
  };
}

export class FakeShortcutTask implements ShortcutTask {
  private handler: ShortcutHandler | undefined;

  onRun(handler: ShortcutHandler): Unsubscribe {
    this.handler = handler;
    return () => {
      this.handler = undefined;
    };
  }

  async runTask(request: unknown): Promise<ShortcutResult> {
    if (!this.handler) throw new Error('The shortcut task has no handler.');
    return this.handler(request);
  }
}
