import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ReportTarget } from '@/data/report';
import { openReport } from '@/lib/navigation';
import { queryKeys } from '@/lib/query-keys';

import { createFeedbackResponses, getNoteInput, NOTE_TEXT, typeNote } from './helpers';
import { type FakeResponses, HttpFailure, NETWORK_FAILURE } from '../fakes/api';
import { advanceTime, createDeferred, flushUpdates, setOnline } from '../support/environment';
import { buildPage, buildPost } from '../support/factories';
import { pressButton, pressRadio, renderApp } from '../support/render-app';

const BLOCK_ROUTE = 'PUT /blocks/{id}';
const REX_PROFILE: ReportTarget = { dog: { id: 'rex', name: 'Rex' }, subject: 'profile' };

async function navigateToReport(target = REX_PROFILE) {
  act(() => openReport(target));
  await flushUpdates();
}

async function renderReport(target = REX_PROFILE, responses: FakeResponses = {}) {
  const app = await renderApp('/feedback', {
    responses: { ...createFeedbackResponses(), [BLOCK_ROUTE]: {}, ...responses },
  });
  await navigateToReport(target);
  return app;
}

function getDetailsInput() {
  return screen.getByLabelText('Anything to add? (optional)');
}

async function sendReport() {
  pressRadio('Spam or scam');
  await pressButton('Send report');
}

async function sendReportWithBlock() {
  fireEvent.press(screen.getByRole('checkbox', { name: /Also block Rex/ }));
  await sendReport();
}

describe('a report', () => {
  test('shows the name of the dog as it was written', async () => {
    await renderReport({ dog: { id: 'rex', name: 'Zoë & Co? 100%' }, subject: 'conversation' });

    expect(screen.getByText('Zoë & Co? 100%’s messages')).toBeOnTheScreen();
  });

  test('about a loaded post shows its caption', async () => {
    const { container } = await renderApp('/feedback');
    const post = buildPost({ caption: 'Cheap puppies' });
    container.queryClient.setQueryData(queryKeys.dogPosts, { pages: [buildPage([post])] });

    await navigateToReport({ dog: post.dog, subject: 'post', postId: post.id });

    expect(screen.getByText('Cheap puppies')).toBeOnTheScreen();
  });

  test('cannot be sent without a reason', async () => {
    await renderReport();

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  test('needs only a reason', async () => {
    const { api } = await renderReport({ ...REX_PROFILE, subject: 'post', postId: 'post-1' });

    await sendReport();

    expect(api.getRequests('POST /feedback')[0].body).toMatchObject({
      topic: 'safety',
      body: 'Spam or scam',
      report: { dog_id: 'rex', subject: 'post', post_id: 'post-1', reason: 'spam' },
    });
  });

  test('accepts details shorter than a note', async () => {
    const { api } = await renderReport();
    fireEvent.changeText(getDetailsInput(), ' ads ');

    await sendReport();

    expect(api.getRequests('POST /feedback')[0].body.body).toBe('Spam or scam: ads');
  });

  test('waits offline and is confirmed after reconnecting', async () => {
    await renderReport();
    await setOnline(false);

    await sendReport();
    expect(screen.getByText('Your report is waiting')).toBeOnTheScreen();

    await setOnline(true);
    expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  });

  test('that is refused is shown as not sent', async () => {
    await renderReport(REX_PROFILE, { 'POST /feedback': new HttpFailure(404, 'not_found') });

    await sendReport();

    expect(screen.getByText('Report not sent')).toBeOnTheScreen();
  });
});

describe('the draft of a report', () => {
  test('does not overwrite the ordinary draft', async () => {
    await renderApp('/feedback', { responses: createFeedbackResponses() });
    typeNote();
    await navigateToReport();
    fireEvent.changeText(getDetailsInput(), 'Sells puppies');

    await sendReport();
    await pressButton('Done');

    expect(getNoteInput()).toHaveDisplayValue(NOTE_TEXT);
  });

  test('survives a restart', async () => {
    const { restartApp } = await renderReport();
    fireEvent.changeText(getDetailsInput(), 'Sells puppies');

    await restartApp();
    await navigateToReport();

    expect(getDetailsInput()).toHaveDisplayValue('Sells puppies');
  });

  test('is not shown in a report about another dog', async () => {
    await renderReport();
    fireEvent.changeText(getDetailsInput(), 'Sells puppies');

    await navigateToReport({ dog: { id: 'luna', name: 'Luna' }, subject: 'profile' });

    expect(getDetailsInput()).toHaveDisplayValue('');
  });
});

describe('Also block', () => {
  test('is off by default', async () => {
    const { api } = await renderReport();

    await sendReport();

    expect(api.getRequests(BLOCK_ROUTE)).toHaveLength(0);
  });

  test('is not offered for a blocked dog', async () => {
    await renderReport({ ...REX_PROFILE, isBlocked: true });

    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  });

  test('blocks the dog and confirms it', async () => {
    const { api } = await renderReport();

    await sendReportWithBlock();

    expect(api.getRequests(BLOCK_ROUTE)).toHaveLength(1);
    expect(screen.getByText('Rex is blocked')).toBeOnTheScreen();
  });

  test.each([
    ['slow', createDeferred().promise],
    ['over the hourly limit', new HttpFailure(429, 'too_many_notes')],
  ])('does not wait for a report that is %s', async (_description, response) => {
    await renderReport(REX_PROFILE, { 'POST /feedback': response });

    await sendReportWithBlock();

    expect(await screen.findByText('Rex is blocked')).toBeOnTheScreen();
  });

  test('shows a failure until a retry succeeds', async () => {
    const { api } = await renderReport(REX_PROFILE, { [BLOCK_ROUTE]: NETWORK_FAILURE });
    await sendReportWithBlock();
    await advanceTime(20_000);
    expect(screen.getByText('Rex isn’t blocked yet')).toBeOnTheScreen();

    api.setResponse(BLOCK_ROUTE, {});
    await pressButton('Try blocking again');

    expect(screen.getByText('Rex is blocked')).toBeOnTheScreen();
  });

  test('shows a toast when it fails after the owner has left', async () => {
    await renderReport(REX_PROFILE, {
      'POST /feedback': createDeferred().promise,
      [BLOCK_ROUTE]: NETWORK_FAILURE,
    });
    await sendReportWithBlock();

    await pressButton('Back');

    expect(await screen.findByText(/Rex isn’t blocked yet/)).toBeOnTheScreen();
  });
});
