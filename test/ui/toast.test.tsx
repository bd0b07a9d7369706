import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ToastHost } from '@/components/ui/toast-host';
import { dismissToast, showToast } from '@/store/toast-store';

jest.useFakeTimers();

beforeEach(dismissToast);

test('a toast is announced to screen readers', () => {
  render(<ToastHost />);

  act(() => showToast({ message: 'Saved' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});

test('a toast disappears after five seconds', () => {
  render(<ToastHost />);
  act(() => showToast({ message: 'Saved' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(5000));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a new toast restarts the timeout', () => {
  render(<ToastHost />);
  act(() => showToast({ message: 'Saved' }));
  act(() => jest.advanceTimersByTime(4000));

  act(() => showToast({ message: 'Sent' }));
  act(() => jest.advanceTimersByTime(4000));

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('pressing the action runs it and dismisses the toast', () => {
  const onPress = jest.fn();
  render(<ToastHost />);
  act(() => showToast({ message: 'Location is off', action: { label: 'Settings', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Location is off')).toBeNull();
});

test('pressing the message dismisses the toast without running its action', () => {
  const onPress = jest.fn();
  render(<ToastHost />);
  act(() => showToast({ message: 'Location is off', action: { label: 'Settings', onPress } }));

  fireEvent.press(screen.getByText('Location is off'));

  expect(onPress).not.toHaveBeenCalled();
  expect(screen.queryByText('Location is off')).toBeNull();
});

test('while a sheet is open, a toast is drawn only inside its modal', () => {
  render(
    <>
      <ConfirmSheet
        visible
        title="Block?"
        confirmLabel="Block"
        onConfirm={jest.fn()}
        onClose={jest.fn()}
      />
      <ToastHost />
    </>,
  );

  act(() => showToast({ message: 'You’re offline' }));

  expect(screen.getAllByText('You’re offline')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('You’re offline')).toBeOnTheScreen();
});
