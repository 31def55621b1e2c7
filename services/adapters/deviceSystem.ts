import * as ExpoHaptics from 'expo-haptics';
import { AccessibilityInfo, AppState, BackHandler } from 'react-native';

import type { BackButton, Haptics, Lifecycle, ScreenReader } from '@/services/system';

export const deviceLifecycle: Lifecycle = {
  isInForeground: () => AppState.currentState === 'active',
  onChange(handler) {
    const subscription = AppState.addEventListener('change', (state) =>
      handler(state === 'active'),
    );
    return () => subscription.remove();
  },
};

export const deviceScreenReader: ScreenReader = {
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};

export const deviceHaptics: Haptics = {
  playTick: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
};

export const deviceBackButton: BackButton = {
  intercept(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
};
