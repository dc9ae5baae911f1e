import { formatDate, formatDateTime, plainDate, toDate } from '@ca/core/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, Text, type TextStyle, View } from 'react-native';

export interface DateInputProps {
  label: string;
  /** A plain date, or an instant when `withTime` is set. */
  value: string | null;
  withTime: boolean;
  night: boolean;
  style: TextStyle;
  onChange(value: string | null): void;
}

export function DateInput({ label, value, withTime, night, style, onChange }: DateInputProps) {
  const [unfolded, setUnfolded] = useState(false);
  const date = value ? toDate(value) : new Date();
  const choose = (picked: Date) => onChange(withTime ? picked.toISOString() : plainDate(picked.getTime()));

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      // The calendar reports only changes, so the day that it opens on could not be chosen otherwise.
      if (!value) choose(date);
      return setUnfolded(!unfolded);
    }
    // Android has no dialog for both, so the time follows the day.
    const pickTime = (day: Date) =>
      DateTimePickerAndroid.open({ value: day, mode: 'time', is24Hour: true, onValueChange: (_, at) => choose(at) });
    DateTimePickerAndroid.open({ value: date, onValueChange: (_, day) => (withTime ? pickTime(day) : choose(day)) });
  }

  const shown = value ? (withTime ? formatDateTime : formatDate)(value) : 'Choose';
  return (
    <View style={{ flex: 1 }}>
      <Pressable role="button" aria-label={label} aria-valuetext={shown} onPress={open}>
        <Text style={style}>{shown}</Text>
      </Pressable>
      {unfolded && (
        <DateTimePicker
          value={date}
          mode={withTime ? 'datetime' : 'date'}
          display="inline"
          themeVariant={night ? 'dark' : 'light'}
          onValueChange={(_, picked) => choose(picked)}
        />
      )}
    </View>
  );
}
