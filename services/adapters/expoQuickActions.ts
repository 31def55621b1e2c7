import { requireNativeModule } from 'expo';
import * as ExpoQuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { DESTINATIONS, isDestination, type Destination } from '@/domain/links';
import { QUICK_ACTION_TITLES, type QuickActions } from '@/services/quickActions';
import type { Lifecycle } from '@/services/system';
import { combineSubscriptions } from '@/services/unsubscribe';

/** The function that patches/expo-quick-actions+6.0.2.patch adds to the native module. */
interface PatchedModule {
  consumePendingActionId(): string | null;
}

const IOS_SYMBOLS: Record<Destination, string> = {
  today: 'checklist',
  add: 'plus',
  search: 'magnifyingglass',
};

/** The Android names are the keys of `androidIcons` in app.json. */
function getIconName(destination: Destination): string {
  return Platform.OS === 'ios' ? `symbol:${IOS_SYMBOLS[destination]}` : `shortcut_${destination}`;
}

export function createExpoQuickActions(lifecycle: Lifecycle): QuickActions {
  const nativeModule = requireNativeModule<PatchedModule>('ExpoQuickActions');
  return {
    register: () =>
      ExpoQuickActions.setItems(
        DESTINATIONS.map((id) => ({ id, title: QUICK_ACTION_TITLES[id], icon: getIconName(id) })),
      ),

    // The event and the foreground are only signals. The selection always comes from the
    // consume-once function, so it is handled once whichever signal arrives first.
    onSelect(handler) {
      function deliverPendingAction(): void {
        const id = nativeModule.consumePendingActionId();
        if (id && isDestination(id)) handler(id);
      }
      const subscription = ExpoQuickActions.addListener(deliverPendingAction);
      deliverPendingAction();
      return combineSubscriptions(
        () => subscription.remove(),
        lifecycle.onChange(deliverPendingAction),
      );
    },
  };
}
