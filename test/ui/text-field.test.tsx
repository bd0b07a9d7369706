import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { TextField } from '@/components/ui/text-field';

test('the counter counts an emoji as one character', () => {
  render(<TextField label="Name" value="Rex🐶" maxCharacters={30} />);

  expect(screen.getByText('4 / 30')).toBeOnTheScreen();
});

test('the counter ignores leading and trailing spaces', () => {
  render(<TextField label="Name" value="  Sir Rex  " maxCharacters={30} />);

  expect(screen.getByText('7 / 30')).toBeOnTheScreen();
});

test('pasted text over the limit is not truncated', async () => {
  const onChangeText = jest.fn();
  render(<TextField label="Name" value="" maxCharacters={3} onChangeText={onChangeText} />);

  await userEvent.paste(screen.getByLabelText('Name'), 'Biscuit');

  expect(screen.getByLabelText('Name')).not.toHaveProp('maxLength');
  expect(onChangeText).toHaveBeenLastCalledWith('Biscuit');
});

test('an error replaces the hint', () => {
  render(<TextField label="Name" value="" hint="What you call them" error="Enter a name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  expect(screen.queryByText('What you call them')).toBeNull();
});

test('a password is hidden until "Show password" is pressed', async () => {
  render(<TextField label="Password" value="secret" secureTextEntry />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(await screen.findByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
