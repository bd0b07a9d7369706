import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/data/time';
import { WAG_MESSAGES } from '@/store/wag/messages';

import { pressSwitch, renderHome, renderHomeOnWag } from './helpers';
import { NETWORK_FAILURE } from '../fakes/api';
import { advanceTime, setOnline } from '../support/environment';
import { pressButton } from '../support/render-app';
import { closeSheetWithButton } from '../support/sheets';

// Minutes of fake time would otherwise run thousands of the mascot's frames.
jest.mock('@/components/ui/use-animation-loop', () => ({
  useAnimationLoop: () => jest.requireActual('react-native-reanimated').useSharedValue(0),
}));

async function saveNote(note: string) {
  await pressButton('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note'), note);
  await pressButton('Save note');
}

test('on NAP the card says that nothing is shared', async () => {
  await renderHome();

  expect(screen.getByText('Your location is not being shared')).toBeOnTheScreen();
});

test.each([
  ['pack', 'Visible to your Pack · ends in 2 h'],
  ['all', 'Visible to everyone nearby · ends in 2 h'],
] as const)('on WAG with visibility "%s" the card reads "%s"', async (visibility, expected) => {
  await renderHomeOnWag({}, { me: { visibility } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  [/^30 minutes/, /ends in 30 min/],
  [/^Until I switch off/, /until you switch off/],
])('choosing %s changes the end time', async (option, expected) => {
  await renderHomeOnWag();
  await pressButton('Change timer');

  await closeSheetWithButton(option);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('the note', () => {
  test('is trimmed and shown on the card', async () => {
    await renderHomeOnWag();

    await saveNote('  By the pond ');

    expect(screen.getByText('“By the pond”')).toBeOnTheScreen();
  });

  test('is not sent with 61 characters', async () => {
    const { api } = await renderHomeOnWag();

    await saveNote('🐶'.repeat(61));

    expect(screen.getByText('Use at most 60 characters.')).toBeOnTheScreen();
    expect(api.getRequests('PATCH /wag')).toEqual([]);
  });

  test('stays in its field after a failed save', async () => {
    await renderHomeOnWag({}, { responses: { 'PATCH /wag': NETWORK_FAILURE } });

    await saveNote('By the pond');
    await advanceTime(1000);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('By the pond');
  });
});

describe('warnings', () => {
  test.each([
    [{ isLocationEnabled: false }, /Location is off on your phone/],
    [{ hasFix: false }, /No GPS signal/],
    [{ isApproximate: true }, WAG_MESSAGES.approximate],
    [{ backgroundPermission: 'denied' }, WAG_MESSAGES.foregroundOnly],
  ] as const)('the change %j during WAG has its own warning', async (settings, expected) => {
    const { device } = await renderHomeOnWag();

    device.updateSettings(settings);
    await advanceTime(3 * MINUTE_MS);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('offline, the card says that the pin is not moving', async () => {
    await renderHomeOnWag();

    await setOnline(false);

    expect(screen.getByText(/No connection, so your pin/)).toBeOnTheScreen();
  });

  test('the warning about the last pin stays until the stop is delivered', async () => {
    await renderHomeOnWag();
    await setOnline(false);

    await pressSwitch();
    expect(screen.getByText(/Your last pin may still show/)).toBeOnTheScreen();

    await setOnline(true);
    expect(screen.queryByText(/Your last pin may still show/)).not.toBeOnTheScreen();
  });

  test('the WAG of another phone is labelled as such', async () => {
    const { server, socket } = await renderHome();

    server.startOnOtherPhone();
    await socket.emitToClient('wag:changed');

    expect(await screen.findByText(WAG_MESSAGES.otherPhone)).toBeOnTheScreen();
  });
});
