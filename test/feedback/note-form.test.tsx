import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { createFeedbackResponses, getNoteInput, NOTE_TEXT, typeNote } from './helpers';
import { readStoredData, UPLOADED_PHOTO_URL } from '../support/environment';
import { pressButton, pressRadio, renderApp } from '../support/render-app';

jest.mock('@/lib/app-version', () => ({ APP_VERSION: '1.2.3' }));

function renderFeedback() {
  return renderApp('/feedback', { responses: createFeedbackResponses() });
}

describe('the length rule', () => {
  test.each([
    ['no text', ''],
    ['9 characters', '123456789'],
    ['5 characters padded with spaces', '     Hello \n    '],
    ['9 emoji', '🐕'.repeat(9)],
    ['2001 characters', 'a'.repeat(2001)],
  ])('Send is disabled with %s', async (_description, text) => {
    await renderFeedback();

    typeNote(text);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test.each([
    ['10 characters', '1234567890'],
    ['2000 emoji', '🐕'.repeat(2000)],
  ])('Send is enabled with %s', async (_description, text) => {
    await renderFeedback();

    typeNote(text);

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  test('a short note shows how many characters are missing', async () => {
    await renderFeedback();

    typeNote('Hello');

    expect(screen.getByText('Add 5 more characters')).toBeOnTheScreen();
  });

  test('a long note shows how many characters to remove', async () => {
    await renderFeedback();

    typeNote('a'.repeat(2003));

    expect(screen.getByText('That’s 3 characters too long.')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test('the request adds the app version and platform, and nothing else', async () => {
    const { api } = await renderFeedback();
    typeNote(`  ${NOTE_TEXT}\n`);
    pressRadio('Idea');

    await pressButton('Send');

    expect(api.getRequests('POST /feedback')[0].body).toEqual({
      client_id: expect.any(String),
      body: NOTE_TEXT,
      topic: 'idea',
      screenshot_url: null,
      app_version: '1.2.3',
      platform: Platform.OS,
    });
  });

  test('the screen says what is added to a note', async () => {
    await renderFeedback();

    expect(screen.getByText(/app version \(1\.2\.3\) and phone type/)).toBeOnTheScreen();
  });

  test('a delivered note shows the thank-you toast', async () => {
    await renderFeedback();
    typeNote();

    await pressButton('Send');

    expect(screen.getByText(/Thank you!/)).toBeOnTheScreen();
  });

  test('a delivered note moves from the form to the list', async () => {
    await renderFeedback();
    typeNote();

    await pressButton('Send');

    expect(getNoteInput()).toHaveDisplayValue('');
    expect(screen.getByText(NOTE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  test('pressing the selected topic clears it', async () => {
    await renderFeedback();
    pressRadio('Idea');

    pressRadio('Idea');

    expect(screen.getByRole('radio', { name: 'Idea' })).not.toBeChecked();
  });

  test('a screenshot is uploaded and attached', async () => {
    const { api } = await renderFeedback();
    typeNote();
    await pressButton('Add screenshot');

    await pressButton('Send');

    expect(api.getRequests('POST /feedback')[0].body.screenshot_url).toBe(UPLOADED_PHOTO_URL);
  });

  test('removing a screenshot deletes its file', async () => {
    const { services } = await renderFeedback();
    await pressButton('Add screenshot');

    await pressButton('Remove screenshot');

    expect(services.storedPhotoUris.size).toBe(0);
  });
});

describe('the draft', () => {
  test('survives leaving the screen', async () => {
    await renderFeedback();
    typeNote();

    await pressButton('Back');
    act(() => router.push('/feedback'));

    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue(NOTE_TEXT);
  });

  test('survives a restart with its topic and screenshot', async () => {
    const { restartApp } = await renderFeedback();
    typeNote();
    pressRadio('Problem');
    await pressButton('Add screenshot');

    await restartApp();

    expect(getNoteInput()).toHaveDisplayValue(NOTE_TEXT);
    expect(screen.getByRole('radio', { name: 'Problem' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Remove screenshot' })).toBeOnTheScreen();
  });

  test('is erased by signing out', async () => {
    const { container } = await renderFeedback();
    typeNote();

    await act(container.session.signOut);

    expect(await readStoredData()).not.toContain(NOTE_TEXT);
  });
});
