import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('./deviceClock', () => ({
  deviceClock: { getTimeZone: () => 'Pacific/Kiritimati', uses24HourClock: () => true },
}));

const nativePicker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });
const onChange = jest.fn();

function createPicker(mode, value) {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      onChange={onChange}
      onClose={() => {}}
      onError={() => {}}
    />
  );
}

function getNativeProps() {
  return nativePicker.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('a date is seeded at local noon', async () => {
  await render(createPicker('date', '2027-01-12'));
  expect(getNativeProps().value).toEqual(new Date('2027-01-12T12:00+14:00'));
});

test.each([
  ['date', '2027-01-12', '2027-02-01'],
  ['time', '07:30', '00:15'],
])('a chosen %s is read in local time', async (mode, value, expectedValue) => {
  await render(createPicker(mode, value));
  getNativeProps().onValueChange({}, new Date('2027-02-01T00:15+14:00'));
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('Android opens one dialog however often the parent renders, and iOS opens none', async () => {
  await render(createPicker('date', '2027-01-12'));
  await screen.rerender(createPicker('date', '2027-01-12'));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
