import { formPack, startWagging } from './support/accounts';
import { expect, test } from './support/fixtures';
import { offsetPosition } from './support/neighborhood';
import { getWagSwitch, switchToFirstWag } from './support/wag';

const EMPTY_MAP_TITLE = 'No one’s out right now';
const SCOUT_PIN = { name: 'Scout, Wagging' };

test('acceptance check 3: a stranger 1 km away does not see a dog on Pack only', async ({
  createOwner,
  neighborhood,
}) => {
  const scout = await createOwner({ dogName: 'Scout', settings: { visibility: 'pack' } });
  const stranger = await createOwner({ position: offsetPosition(neighborhood, { northKm: 1 }) });
  await startWagging(scout);

  const { page } = await stranger.openApp();
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(page.getByText(EMPTY_MAP_TITLE)).toBeVisible();
  await expect(page.getByRole('button', SCOUT_PIN)).toBeHidden();
});

test('acceptance check 4: All nearby puts the dog on a stranger’s open Map', async ({
  createOwner,
  neighborhood,
}) => {
  const scout = await createOwner({ dogName: 'Scout', settings: { visibility: 'pack' } });
  const stranger = await createOwner({ position: offsetPosition(neighborhood, { northKm: 1 }) });
  const { page: scoutPage } = await scout.openApp('/', {
    device: { foregroundPermission: 'granted' },
  });
  await switchToFirstWag(scoutPage);
  const { page: strangerPage } = await stranger.openApp('/map');
  await expect(strangerPage.getByText(EMPTY_MAP_TITLE)).toBeVisible();

  await scoutPage.goto('/settings');
  await scoutPage.getByLabel('Location visibility').getByText('All nearby').click();
  await scoutPage.getByRole('button', { name: 'Share with all nearby' }).click();

  await expect(strangerPage.getByRole('button', SCOUT_PIN)).toBeVisible({ timeout: 60_000 });
});

test('acceptance check 5: a Pack member gets one alert for two WAGs within 2 hours', async ({
  createOwner,
}) => {
  const member = await createOwner({ settings: { alert_scope: 'pack' } });
  const scout = await createOwner({ dogName: 'Scout' });
  const luna = await createOwner({ dogName: 'Luna' });
  await formPack(member, scout);
  await formPack(member, luna);
  const { page: memberPage, device } = await member.openApp('/map');
  await expect(memberPage.getByText(EMPTY_MAP_TITLE)).toBeVisible();
  const listTitles = async () => (await device.getNotifications()).map(({ title }) => title);

  const { page: scoutPage } = await scout.openApp();
  await switchToFirstWag(scoutPage);
  await expect.poll(listTitles).toEqual(['Scout is Wagging!']);

  await getWagSwitch(scoutPage).click();
  await expect(memberPage.getByText(EMPTY_MAP_TITLE)).toBeVisible();
  await getWagSwitch(scoutPage).click();
  await expect(memberPage.getByRole('button', SCOUT_PIN)).toBeVisible();

  // A second alert about Scout would arrive before the one about Luna.
  await startWagging(luna);
  await expect.poll(listTitles).toEqual(['Scout is Wagging!', 'Luna is Wagging!']);
});

test('an alert missed while the app was closed opens the Map on its dog', async ({
  createOwner,
}) => {
  const member = await createOwner();
  const scout = await createOwner({ dogName: 'Scout' });
  await formPack(member, scout);
  await startWagging(scout);
  await scout.api.patch('/wag', { note: 'By the pond' });
  await expect.poll(async () => (await member.api.get('/alerts')).items).toHaveLength(1);

  const { page, device } = await member.openApp('/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect.poll(device.getNotifications).toHaveLength(1);
  await device.tapNotification();

  await expect(page.getByRole('group', { name: 'Scout on the map' })).toContainText('By the pond');
});
