import { act, screen } from '@testing-library/react-native';

import { ERROR_MESSAGES } from '@/lib/error-messages';

import { createFeedbackResponses, NOTE_TEXT, typeNote } from './helpers';
import { HttpFailure, NETWORK_FAILURE } from '../fakes/api';
import { advanceTime, readStoredData, setOnline } from '../support/environment';
import { buildFeedback, buildPage } from '../support/factories';
import { pressButton, renderApp } from '../support/render-app';

async function sendNoteOffline() {
  const app = await renderApp('/feedback', { responses: createFeedbackResponses() });
  await setOnline(false);
  typeNote();
  await pressButton('Send');
  return app;
}

/** The first attempt ends in `failure`, and any later one succeeds. */
async function sendNoteWithFailure(failure: HttpFailure | typeof NETWORK_FAILURE) {
  const responses = createFeedbackResponses();
  const app = await renderApp('/feedback', {
    responses: { ...responses, 'POST /feedback': failure },
  });
  typeNote();
  await pressButton('Send');
  app.api.setResponse('POST /feedback', responses['POST /feedback']);
  return app;
}

test('a note written offline is listed as waiting', async () => {
  await sendNoteOffline();

  expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

test('a waiting note is sent once after a restart and a reconnect', async () => {
  const { api, restartApp } = await sendNoteOffline();
  await restartApp();

  await setOnline(true);

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(api.getRequests('POST /feedback')).toHaveLength(1);
});

test('signing out erases a waiting note', async () => {
  const { container } = await sendNoteOffline();

  await act(container.session.signOut);

  expect(await readStoredData()).not.toContain(NOTE_TEXT);
});

test('a retry after a server failure repeats the client_id', async () => {
  const { api } = await sendNoteWithFailure(new HttpFailure(503, 'service_unavailable'));

  await advanceTime(1000);

  const [firstRequest, secondRequest] = api.getRequests('POST /feedback');
  expect(secondRequest.body.client_id).toBe(firstRequest.body.client_id);
});

test('a note whose response was lost is listed once', async () => {
  const { api, container } = await sendNoteWithFailure(NETWORK_FAILURE);
  const { client_id } = api.getRequests('POST /feedback')[0].body;
  api.setResponse('GET /feedback', buildPage([buildFeedback({ client_id, body: NOTE_TEXT })]));

  await act(() => container.queryClient.refetchQueries());
  await advanceTime(1);

  expect(screen.getAllByText(NOTE_TEXT)).toHaveLength(1);
});

test('a note over the hourly limit keeps its text and says why it waits', async () => {
  await sendNoteWithFailure(new HttpFailure(429, 'too_many_notes'));

  expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
  expect(screen.getAllByText(ERROR_MESSAGES.too_many_notes)).not.toHaveLength(0);
});

test('a refused note keeps its text and is marked as not sent', async () => {
  await sendNoteWithFailure(new HttpFailure(422, 'invalid_upload'));

  expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('a note refused with the session gets no thank-you toast', async () => {
  await sendNoteWithFailure(new HttpFailure(401, 'invalid_token'));

  expect(screen.getByText(ERROR_MESSAGES.invalid_token)).toBeOnTheScreen();
  expect(screen.queryByText(/Thank you!/)).not.toBeOnTheScreen();
});

test('a refused note can be sent again', async () => {
  await sendNoteWithFailure(new HttpFailure(422, 'invalid_upload'));

  await pressButton('Send again');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('a waiting note is deleted only after a confirmation', async () => {
  await sendNoteOffline();

  await pressButton('Delete note');
  expect(await readStoredData()).toContain(NOTE_TEXT);

  await pressButton('Delete');
  expect(await readStoredData()).not.toContain(NOTE_TEXT);
});
