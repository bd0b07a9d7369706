import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { pressButton } from './render-app';

/** Answers the open `DiscardSheet` with Discard, which unmounts the sheet with its screen. */
export async function confirmDiscard() {
  const [modal] = screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible);
  const reportsDismissal = modal.props.onDismiss !== undefined;
  await pressButton('Discard');
  await waitFor(() => expect(screen.queryAllByText('Keep editing').length).toBe(0));
  // React Native's mock of Modal does not send the event that iOS sends after a dismissal.
  if (reportsDismissal) act(() => modal.props.onDismiss());
}
