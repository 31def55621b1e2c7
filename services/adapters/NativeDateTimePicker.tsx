import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toLocalDateTime, toTimestamp } from '@/domain/timeZones';
import type { DateTimePickerProps } from '@/services/dateTimePicker';

import { deviceClock } from './deviceClock';

// A picker edits an instant. Its unused half is set far from any daylight saving transition.
const SEED_DATE = '2026-01-15';
const SEED_TIME = '12:00';

function toPickerDate({ mode, value }: DateTimePickerProps): Date {
  const localDateTime = { date: SEED_DATE, time: SEED_TIME, [mode]: value };
  return new Date(toTimestamp(localDateTime, deviceClock.getTimeZone()));
}

function fromPickerDate(pickerDate: Date, mode: DateTimePickerProps['mode']): string {
  return toLocalDateTime(pickerDate.getTime(), deviceClock.getTimeZone())[mode];
}

function InlinePicker(props: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={toPickerDate(props)}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(fromPickerDate(date, props.mode))}
      style={styles.inline}
    />
  );
}

/** Uses the imperative API, because the Android component reopens when a callback changes. */
function DialogPicker(props: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: toPickerDate(props),
      is24Hour: deviceClock.uses24HourClock(),
      onValueChange(_event, date) {
        props.onClose();
        props.onChange(fromPickerDate(date, props.mode));
      },
      onDismiss: props.onClose,
      onError: props.onError,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;

const styles = StyleSheet.create({ inline: { alignSelf: 'center' } });
