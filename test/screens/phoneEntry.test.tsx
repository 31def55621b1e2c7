/** Runs index.ts with every real adapter, over mocks of the native modules. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { notificationsState } from '@/test/mocks/expoNotifications';
import { taskState } from '@/test/mocks/expoTaskManager';
import { advanceTime, createItem, listEntries } from '@/test/renderApp';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({
  ...jest.requireActual('@/test/mocks/expoQuickActions').mockExpoModule(),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-linking', () => jest.requireActual('@/test/mocks/expoLinking'));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('expo-location', () => jest.requireActual('@/test/mocks/expoLocation'));
jest.mock('expo-notifications', () => jest.requireActual('@/test/mocks/expoNotifications'));
jest.mock('expo-quick-actions', () => jest.requireActual('@/test/mocks/expoQuickActions'));
jest.mock('expo-task-manager', () => jest.requireActual('@/test/mocks/expoTaskManager'));

beforeAll(() => {
  notificationsState.reset();
  jest.requireActual('@/index');
});

test('the shortcut task answers before any component has mounted', async () => {
  const data = { action: 'getUncheckedCount', dayOffset: 0 };
  expect(await taskState.runTask('outing-shortcut', { data })).toBe('0');
});

test('the registered component saves an item to AsyncStorage', async () => {
  const [Root] = registerRootComponent.mock.lastCall;
  await render(<Root />);
  await advanceTime();
  await createItem('Keys');
  expect(listEntries()).toEqual(['Keys']);
  expect(await AsyncStorage.getItem('outing/items')).toContain('"title":"Keys"');
});
