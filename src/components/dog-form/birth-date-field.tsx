import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SelectField } from '@/components/ui/select-field';
import { validateBirthDate } from '@/data/dog-validation';
import { formatCalendarDate, formatLongDate, parseCalendarDate } from '@/data/time';
import { useContainer } from '@/hooks/use-container';
import type { DogFormValues } from '@/hooks/use-dog-form';
import { useNow } from '@/hooks/use-now';

export function BirthDateField({ control }: { control: Control<DogFormValues> }): ReactNode {
  const { DatePicker } = useContainer().services;
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'birth_date', rules: { validate: validateBirthDate } });

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View>
      <SelectField
        label="Birth date"
        icon="calendar-outline"
        placeholder="A good guess is fine"
        value={value ? formatLongDate(parseCalendarDate(value)) : null}
        error={error?.message}
        onPress={openPicker}
      />
      {value !== null && (
        <Button
          compact
          variant="link"
          label="Clear birth date"
          onPress={() => onChange(null)}
          style={styles.clear}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          value={value}
          maximumDate={formatCalendarDate(now)}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clear: { alignSelf: 'flex-end' },
});
