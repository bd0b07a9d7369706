import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { formatCalendarDate, parseCalendarDate } from '@/data/time';
import type { DatePickerProps } from '@/lib/services';

function AndroidDatePicker({ value, maximumDate, onChange, onClose }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value ?? maximumDate),
      maximumDate: parseCalendarDate(maximumDate),
      startOnYearSelection: value === null,
      onValueChange(_event, date) {
        onChange(formatCalendarDate(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDatePicker({ value, maximumDate, onChange, onClose }: DatePickerProps): ReactNode {
  const [date, setDate] = useState(parseCalendarDate(value ?? maximumDate));
  const [isVisible, setIsVisible] = useState(true);

  function confirmDate(): void {
    onChange(formatCalendarDate(date));
    setIsVisible(false);
  }

  return (
    <Sheet
      visible={isVisible}
      title="Choose a date"
      onClose={() => setIsVisible(false)}
      onClosed={onClose}
    >
      <DateTimePicker
        mode="date"
        display="spinner"
        value={date}
        maximumDate={parseCalendarDate(maximumDate)}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.spinner}
      />
      <Button label="Done" onPress={confirmDate} />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
