import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** Presses a button that closes the open sheet, and waits until the sheet has gone. */
export async function closeSheetWithButton(name: string | RegExp) {
  const [modal] = screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible);
  fireEvent.press(screen.getByRole('button', { name }));
  await waitFor(() => expect(modal.props.visible).toBe(false));
  // React Native's mock of Modal does not send the event that iOS sends after a dismissal.
  fireEvent(modal, 'dismiss');
}
