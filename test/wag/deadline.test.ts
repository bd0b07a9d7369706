import { MINUTE_MS } from '@/data/time';
import { DEADLINE_MESSAGES } from '@/store/wag/messages';

import { buildFix, getPositionNorth, launchOnWag } from './helpers';
import { advanceTime, getToastMessage, setOnline } from '../support/environment';

test('WAG ends after 2 hours by default', async () => {
  const { device } = await launchOnWag();

  await advanceTime(120 * MINUTE_MS - 1);
  expect(device.isTracking()).toBe(true);

  await advanceTime(1);
  expect(device.isTracking()).toBe(false);
});

test('"Until I switch off" continues past 2 hours', async () => {
  const { wag, device } = await launchOnWag();

  await wag.sendUpdate({ duration_minutes: null });
  await advanceTime(125 * MINUTE_MS);

  expect(device.isTracking()).toBe(true);
});

test('the end time stops the GPS offline', async () => {
  const { wag, device } = await launchOnWag();
  await wag.sendUpdate({ duration_minutes: 30 });
  await advanceTime(20 * MINUTE_MS);
  await setOnline(false);

  await advanceTime(10 * MINUTE_MS);

  expect(device.isTracking()).toBe(false);
  expect(getToastMessage()).toBe(DEADLINE_MESSAGES.timer);
});

test('30 minutes without a successful upload stop the GPS', async () => {
  const { device } = await launchOnWag();
  await setOnline(false);

  await advanceTime(30 * MINUTE_MS);

  expect(device.isTracking()).toBe(false);
  expect(getToastMessage()).toBe(DEADLINE_MESSAGES.inactivity);
});

test.each([-180, 180])('a phone clock %i minutes off does not move the end', async (minutes) => {
  const { wag } = await launchOnWag({}, minutes * MINUTE_MS);

  expect(wag.savedStore.getState().activeWag?.endsAt).toBe(Date.now() + 120 * MINUTE_MS);
});

describe('after the end time passes while timers are suspended', () => {
  async function skipPastEndTime() {
    const app = await launchOnWag();
    jest.setSystemTime(Date.now() + 121 * MINUTE_MS);
    return app;
  }

  test('a background fix stops the GPS and is not uploaded', async () => {
    const { wag, device, listUploads } = await skipPastEndTime();

    await wag.handleBackgroundFix(buildFix());

    expect(device.isTracking()).toBe(false);
    expect(listUploads()).toEqual([]);
  });

  test('a foreground fix stops the GPS and is not uploaded', async () => {
    const { device, listUploads } = await skipPastEndTime();

    device.setPosition(getPositionNorth(500));
    await advanceTime();

    expect(device.isTracking()).toBe(false);
    expect(listUploads()).toEqual([]);
  });

  test('an offline launch does not start the GPS', async () => {
    const { device, restartCore } = await skipPastEndTime();
    await setOnline(false);

    await restartCore();

    expect(device.isTracking()).toBe(false);
  });
});

describe('the notification', () => {
  test('is scheduled for the end time, and is not cancelled when that passes', async () => {
    const { wag, device } = await launchOnWag();
    const endTime = Date.now() + 60 * MINUTE_MS;

    await wag.sendUpdate({ duration_minutes: 60 });
    await advanceTime(60 * MINUTE_MS);

    expect(device.getState().scheduledNotifications).toMatchObject([
      { body: DEADLINE_MESSAGES.timer, timestamp: endTime },
    ]);
  });

  test('is scheduled 30 minutes after the last upload while the end time is later', async () => {
    const { device } = await launchOnWag();

    await advanceTime(5 * MINUTE_MS);

    expect(device.getState().scheduledNotifications).toMatchObject([
      { body: DEADLINE_MESSAGES.inactivity, timestamp: Date.now() + 30 * MINUTE_MS },
    ]);
  });

  test('is cancelled by NAP', async () => {
    const { wag, device } = await launchOnWag();

    await wag.switchToNap();

    expect(device.getState().scheduledNotifications).toEqual([]);
  });
});
