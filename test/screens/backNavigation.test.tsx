import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { deviceBackButton } from '@/services/adapters/deviceSystem';
import { createDevice } from '@/test/process';
import {
  advanceTime,
  getDialog,
  launchApp,
  tapButton,
  sendExternalEvent,
  typeText,
} from '@/test/renderApp';

function pressAndroidBack() {
  return sendExternalEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** A guarded iOS screen cancels the swipe natively, and then reports it. */
async function swipeBackOnIos() {
  const [guardedScreen] = screen.container.queryAll(({ props }) => props.preventNativeDismiss);
  await fireEvent(guardedScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  await advanceTime();
}

async function dismissDialog() {
  if (Platform.OS === 'android') return pressAndroidBack();
  const [overlay] = screen.container.queryAll(({ props }) => props.onAccessibilityEscape);
  await fireEvent(overlay, 'accessibilityEscape');
}

const goBack = Platform.OS === 'android' ? pressAndroidBack : swipeBackOnIos;

let device;

beforeEach(async () => {
  device = createDevice();
  await launchApp(device, { backButton: deviceBackButton });
  await tapButton('New item');
  await typeText('Title', 'Unsaved');
  await goBack();
  await advanceTime();
});

test('the system’s back gesture asks before discarding changes', () => {
  expect(getDialog().getByText('Discard changes?')).toBeOnTheScreen();
});

test('the dialog takes focus', () => {
  expect(device.screenReader.focusCount).toBe(1);
});

test('the dialog hides the screen behind it from screen readers', () => {
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('the system’s dismiss gesture closes the dialog and keeps the changes', async () => {
  await dismissDialog();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unsaved');
});
