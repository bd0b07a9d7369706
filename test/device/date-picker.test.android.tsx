import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DatePicker } from '@/device/date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const open = jest.mocked(DateTimePickerAndroid.open);

const props = { value: null, maximumDate: '2026-06-01', onChange: jest.fn(), onClose: jest.fn() };

test.each([0, 23])('a date picked at hour %i is reported as that local day', (hour) => {
  render(<DatePicker {...props} />);

  open.mock.lastCall[0].onValueChange({}, new Date(2024, 2, 4, hour));

  expect(props.onChange).toHaveBeenCalledWith('2024-03-04');
});

test('dismissing the dialog closes the picker without a change', () => {
  render(<DatePicker {...props} />);

  open.mock.lastCall[0].onDismiss();

  expect(props.onClose).toHaveBeenCalled();
  expect(props.onChange).not.toHaveBeenCalled();
});

test('a re-render does not reopen the dialog', () => {
  render(<DatePicker {...props} />);

  screen.rerender(<DatePicker {...props} onChange={jest.fn()} />);

  expect(open).toHaveBeenCalledTimes(1);
});
