import { Platform } from 'react-native';

import { FakeLifecycle } from '@/test/fakes/FakeSystem';
import { quickActionsState } from '@/test/mocks/expoQuickActions';

import { createExpoQuickActions } from './expoQuickActions';

jest.mock('expo-quick-actions', () => jest.requireActual('@/test/mocks/expoQuickActions'));
jest.mock('expo', () => jest.requireActual('@/test/mocks/expoQuickActions').mockExpoModule());

const lifecycle = new FakeLifecycle();
const quickActions = createExpoQuickActions(lifecycle);

test('the three actions have their titles and the platform’s icons', async () => {
  await quickActions.register();
  const icons = Platform.select({
    ios: ['symbol:checklist', 'symbol:plus', 'symbol:magnifyingglass'],
    android: ['shortcut_today', 'shortcut_add', 'shortcut_search'],
  });
  expect(quickActionsState.items).toEqual([
    { id: 'today', title: "Today's checklist", icon: icons[0] },
    { id: 'add', title: 'Add item', icon: icons[1] },
    { id: 'search', title: 'Search items', icon: icons[2] },
  ]);
});

test('an action that arrives without an event is delivered on foreground', () => {
  const handler = jest.fn();
  const unsubscribe = quickActions.onSelect(handler);
  quickActionsState.pendingId = 'add';
  lifecycle.setForeground(true);
  unsubscribe();
  expect(handler.mock.calls).toEqual([['add']]);
});
