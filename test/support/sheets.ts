import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { flushUpdates } from './environment';

function getOpenModals() {
  return screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);
}

/** Presses a button that closes the open sheet, and waits until the sheet has gone. */
export async function closeSheetWithButton(name: string | RegExp) {
  const [modal] = getOpenModals();
  fireEvent.press(screen.getByRole('button', { name }));
  await waitFor(() => expect(getOpenModals().includes(modal)).toBe(false));
  // React Native's mock of Modal does not send the event that iOS sends after a dismissal.
  if (Platform.OS === 'ios') fireEvent(modal, 'dismiss');
  await flushUpdates();
}
