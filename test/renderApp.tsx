/** Renders the whole app, with its real navigator and stores, and acts on it as a user does. */
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';

import { createDevice, leaveAndReturn, startProcess } from './process';

jest.useFakeTimers();

/** Long enough for a ticked row to leave and for the reminders to synchronize. */
const SETTLE_MS = 500;

function FakeDateTimePicker({ mode, value, onChange }) {
  return <TextInput aria-label={`${mode} picker`} value={value} onChangeText={onChange} />;
}

export function advanceTime(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app on `device`. `serviceOverrides` replaces fakes, for example with an adapter. */
export async function launchApp(device, serviceOverrides = {}) {
  const services = {
    ...device,
    DateTimePicker: FakeDateTimePicker,
    SafeAreaProvider,
    ...serviceOverrides,
  };
  const stores = startProcess(device);
  await render(<App services={services} stores={stores} />);
  await advanceTime();
  return { device, stores, getData: stores.dataStore.getState };
}

/** Launches the app on a new phone. See `createDevice` for `options`. */
export function renderApp(options = {}) {
  return launchApp(createDevice(options));
}

export async function restartApp(device) {
  await screen.unmount();
  return launchApp(device);
}

export function switchAwayAndBack(device, changeDevice) {
  return act(() => leaveAndReturn(device, changeDevice));
}

/** Runs something that happens outside the app, such as a notification tap. */
export async function sendExternalEvent(sendEvent) {
  await act(async () => void (await sendEvent()));
  await advanceTime();
}

export function getControl(role, name) {
  return screen.getByRole(role, { name });
}

/** Taps without waiting afterwards. `pageY` is the finger's position. */
export function tapAt(element, pageY) {
  return fireEvent.press(element, { nativeEvent: { pageY } });
}

export async function tapControl(role, name) {
  await tapAt(getControl(role, name), 0);
  await advanceTime();
}

export function tapButton(name) {
  return tapControl('button', name);
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export function getDialog() {
  return within(screen.container.queryAll((node) => node.props.role === 'dialog')[0]);
}

/** FlashList recycles cells, so their order in the tree is not their order on screen. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** The labels of the list's elements that have one of `roles`, from top to bottom. */
export function listRowLabels(...roles) {
  const isInCell = (element) =>
    element !== null && (element.props.index !== undefined || isInCell(element.parent));
  return roles
    .flatMap((role) => screen.queryAllByRole(role))
    .filter(isInCell)
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map(({ props, children }) => props.accessibilityLabel ?? children.join(''));
}

export function listEntries() {
  return listRowLabels('checkbox');
}

/** Creates an item from the checklist. `taps` are the `[role, name]` pairs to tap in the editor. */
export async function createItem(title, taps = [['radio', 'Every day']], memo = '') {
  await tapButton('New item');
  await typeText('Title', title);
  for (const [role, name] of taps) await tapControl(role, name);
  if (memo) await typeText('Memo', memo);
  await tapButton('Save');
}
