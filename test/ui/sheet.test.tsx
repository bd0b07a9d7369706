import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { MenuSheet } from '@/components/ui/menu-sheet';

import { closeSheetWithButton } from '../support/sheets';

jest.useFakeTimers();

const onAction = jest.fn();
const onClose = jest.fn();
const confirmProps = { confirmLabel: 'Block', onConfirm: onAction, onClose };

function DogMenu() {
  const [visible, setVisible] = useState(true);
  return (
    <MenuSheet
      visible={visible}
      title="Scout"
      actions={[{ label: 'Report', icon: 'flag', onPress: onAction }]}
      onClose={() => setVisible(false)}
    />
  );
}

test('a sheet that is not visible renders no content', () => {
  render(<ConfirmSheet {...confirmProps} visible={false} title="Block Scout?" />);

  expect(screen.queryByText('Block Scout?')).toBeNull();
});

test('the Android back button closes a sheet without confirming', () => {
  render(<ConfirmSheet {...confirmProps} visible title="Block Scout?" />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onAction).not.toHaveBeenCalled();
});

test('a closing sheet keeps its last visible content', () => {
  render(<ConfirmSheet {...confirmProps} visible title="Block Scout?" />);

  screen.rerender(<ConfirmSheet {...confirmProps} visible={false} title="" />);

  expect(screen.getByText('Block Scout?')).toBeOnTheScreen();
});

test('a menu action does not run while the menu is still presented', async () => {
  render(<DogMenu />);

  fireEvent.press(await screen.findByRole('button', { name: 'Report' }));

  expect(onAction).not.toHaveBeenCalled();
});

test('a menu action runs once after the menu has closed', async () => {
  render(<DogMenu />);

  await closeSheetWithButton('Report');

  expect(onAction).toHaveBeenCalledTimes(1);
});

test('cancelling a menu runs no action', async () => {
  render(<DogMenu />);

  await closeSheetWithButton('Cancel');

  expect(onAction).not.toHaveBeenCalled();
});
