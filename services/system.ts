import type { ComponentRef } from 'react';
import type { View } from 'react-native';

import type { Unsubscribe } from './unsubscribe';

export interface Lifecycle {
  isInForeground(): boolean;
  onChange(handler: (isInForeground: boolean) => void): Unsubscribe;
}

export interface ScreenReader {
  announce(message: string): void;
  focus(view: ComponentRef<typeof View>): void;
}

export interface Haptics {
  playTick(): void;
}

/** Android's back button. */
export interface BackButton {
  /** Calls `handler` in place of the navigator until unsubscribed. */
  intercept(handler: () => void): Unsubscribe;
}
