import { fireEvent, render, screen } from '@testing-library/react-native';

import { ChipGroup, MultiChipGroup } from '@/components/ui/chip-group';

const options = [
  { value: 'calm', label: 'Calm' },
  { value: 'shy', label: 'Shy' },
];
const onChange = jest.fn();

test('a single-choice group checks only the chip of its value', () => {
  render(<ChipGroup label="Mood" options={options} value="shy" onChange={onChange} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Shy');
});

test('pressing an unchecked chip adds its value', () => {
  render(<MultiChipGroup label="Mood" options={options} values={['calm']} onChange={onChange} />);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Shy' }));

  expect(onChange).toHaveBeenCalledWith(['calm', 'shy']);
});

test('pressing a checked chip removes its value', () => {
  render(<MultiChipGroup label="Mood" options={options} values={['calm']} onChange={onChange} />);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Calm' }));

  expect(onChange).toHaveBeenCalledWith([]);
});
