import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker } from '@/device/date-picker';

test('the selected date is reported only on Done', () => {
  const onChange = jest.fn();
  render(
    <DatePicker value={null} maximumDate="2026-06-01" onChange={onChange} onClose={jest.fn()} />,
  );

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2024, 2, 4));
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith('2024-03-04');
});
