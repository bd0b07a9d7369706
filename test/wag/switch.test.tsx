import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';

import { WAG_MESSAGES } from '@/store/wag/messages';

import { getSwitch, pressSwitch, renderHome, renderHomeOnWag } from './helpers';
import { getToastMessage } from '../support/environment';
import { pressButton } from '../support/render-app';
import { closeSheetWithButton } from '../support/sheets';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

describe('the first WAG', () => {
  test('warns about the battery before the system prompt', async () => {
    const { device } = await renderHome();

    await pressSwitch();

    expect(screen.getByText('It can drain your battery')).toBeOnTheScreen();
    expect(device.getState().permissionPrompts).not.toContain('foreground');
  });

  test.each([
    ['pack', 'Only your Pack will see you'],
    ['all', 'Anyone within 10 km will see you'],
  ] as const)('names the audience of the visibility "%s"', async (visibility, expected) => {
    await renderHome({}, { me: { visibility } });

    await pressSwitch();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('"Not now" stays on NAP without a prompt', async () => {
    const { device } = await renderHome();
    await pressSwitch();

    await closeSheetWithButton('Not now');

    expect(getSwitch()).not.toBeChecked();
    expect(device.getState().permissionPrompts).not.toContain('foreground');
  });

  test('a denied permission offers the system settings', async () => {
    const { device } = await renderHome({ foregroundAnswer: 'denied' });
    await pressSwitch();
    await closeSheetWithButton('Continue');

    await pressButton('Open settings');

    expect(device.getState().settingsOpenCount).toBe(1);
  });

  test('accepting the offer of "always" starts the background task', async () => {
    const { device } = await renderHome();
    await pressSwitch();
    await closeSheetWithButton('Continue');

    await closeSheetWithButton('Allow in the background');

    expect(device.getState().isBackgroundTracking).toBe(true);
  });

  test('declining the offer of "always" stays on WAG, and says what that means', async () => {
    await renderHome();
    await pressSwitch();
    await closeSheetWithButton('Continue');

    await closeSheetWithButton('Only while the app is open');

    expect(getSwitch()).toBeChecked();
    expect(getToastMessage()).toBe(WAG_MESSAGES.foregroundOnly);
  });
});

test('a later WAG shows no sheet', async () => {
  const { restartApp } = await renderHome();
  await pressSwitch();
  await closeSheetWithButton('Continue');
  await closeSheetWithButton('Only while the app is open');
  await pressSwitch();
  await restartApp();

  await pressSwitch();

  expect(getSwitch()).toBeChecked();
  expect(screen.queryByText('Wag from your pocket?')).not.toBeOnTheScreen();
});

test('the switch is busy, and not on, until there is a fix', async () => {
  const { services } = await renderHome();
  jest.spyOn(services.location, 'getCurrentFix').mockReturnValue(new Promise(() => undefined));
  await pressSwitch();

  await closeSheetWithButton('Continue');

  expect(getSwitch()).toBeBusy();
  expect(getSwitch()).not.toBeChecked();
});

test('a tap plays a haptic', async () => {
  await renderHome();
  jest.mocked(Haptics.impactAsync).mockClear();

  await pressSwitch();

  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test.each(['/pack', '/search', '/messages'] as const)('%s shows the same state', async (route) => {
  await renderHomeOnWag();

  await act(async () => router.navigate(route));

  expect(screen).toHavePathname(route);
  expect(getSwitch()).toBeChecked();
});
