import { render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { AppModal, PRESENTATION_TIMEOUT_MS } from '@/components/ui/app-modal';

import { canPresentModal } from '../fakes/modal';
import { advanceTime } from '../support/environment';

jest.useFakeTimers();

const modal = <AppModal onRequestClose={jest.fn()} />;

test('a modal that iOS presents is presented once', async () => {
  render(modal);

  await advanceTime(3 * PRESENTATION_TIMEOUT_MS);

  expect(canPresentModal).toHaveBeenCalledTimes(1);
});

test('a modal that iOS refuses is replaced by a new one', async () => {
  canPresentModal.mockReturnValueOnce(false);
  render(modal);
  const refusedModal = screen.UNSAFE_getByType(Modal).instance;

  await advanceTime(PRESENTATION_TIMEOUT_MS);

  expect(screen.UNSAFE_getByType(Modal).instance).not.toBe(refusedModal);
});

test('a modal that iOS refuses on its second opening is presented again', async () => {
  render(modal);
  screen.rerender(<AppModal visible={false} onRequestClose={jest.fn()} />);
  canPresentModal.mockReturnValueOnce(false);
  screen.rerender(modal);

  await advanceTime(PRESENTATION_TIMEOUT_MS);

  expect(canPresentModal).toHaveLastReturnedWith(true);
});
