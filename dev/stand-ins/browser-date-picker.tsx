import { type CSSProperties, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { radii, sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { DatePickerProps } from '@/lib/services';

export function BrowserDatePicker({
  value,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(value ?? maximumDate);

  function confirmDate(): void {
    onChange(date);
    onClose();
  }

  return (
    <Sheet visible title="Choose a date" onClose={onClose}>
      <input
        type="date"
        aria-label="Date"
        max={maximumDate}
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={{
          ...inputStyle,
          color: colors.text,
          background: colors.surface,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
      <Button label="Done" disabled={date === '' || date > maximumDate} onPress={confirmDate} />
    </Sheet>
  );
}

const inputStyle: CSSProperties = {
  height: sizes.control,
  paddingInline: spacing.lg,
  border: 0,
  borderRadius: radii.md,
  fontFamily: 'system-ui',
  fontSize: typography.body.fontSize,
};
