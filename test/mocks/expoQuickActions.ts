/** A mock of expo-quick-actions with the project's patch applied. */
import { createListeners } from './createListeners';

const listeners = createListeners();

export const quickActionsState = {
  items: [],
  /** Setting this without `selectAction` simulates an Android activity created over running JS. */
  pendingId: null,
  selectAction(id) {
    quickActionsState.pendingId = id;
    listeners.emit({ id });
  },
};

export const addListener = listeners.addListener;

export async function setItems(items) {
  quickActionsState.items = items;
}

function consumePendingActionId() {
  const id = quickActionsState.pendingId;
  quickActionsState.pendingId = null;
  return id;
}

/** The `expo` package, with this mock as the native module `ExpoQuickActions`. */
export function mockExpoModule() {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === 'ExpoQuickActions' ? { consumePendingActionId } : expo.requireNativeModule(name),
  };
}
