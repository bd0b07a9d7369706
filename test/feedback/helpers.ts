import { fireEvent, screen } from '@testing-library/react-native';

import type { FeedbackInput, FeedbackView } from '@/api/types.gen';

import { buildFeedback, buildPage } from '../support/factories';

export const NOTE_TEXT = 'Please add a dark map';

/** Responses that store each note and list it. */
export function createFeedbackResponses() {
  let notes: FeedbackView[] = [];
  return {
    'GET /feedback': () => buildPage(notes),
    'POST /feedback': ({ body }: { body: FeedbackInput }) => {
      notes = [buildFeedback({ client_id: body.client_id, body: body.body }), ...notes];
      return notes[0];
    },
  };
}

export function getNoteInput() {
  return screen.getByLabelText('Your note');
}

export function typeNote(text = NOTE_TEXT) {
  fireEvent.changeText(getNoteInput(), text);
}
