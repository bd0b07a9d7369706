import { type Account, formPack } from './support/accounts';
import { queryRows } from './support/database';
import { expect, test } from './support/fixtures';
import { offsetPosition } from './support/neighborhood';
import { getWagSwitch, switchToFirstWag } from './support/wag';

function readStoredStatus({ dog }: Account) {
  const sql = "SELECT state, lat, lng FROM wag_statuses WHERE dog_id = :'dog_id'";
  return queryRows(sql, { dog_id: dog.id })[0];
}

test('acceptance check 2: denying location returns the switch to NAP with a toast', async ({
  createOwner,
}) => {
  const owner = await createOwner();
  const { page } = await owner.openApp('/', { device: { foregroundAnswer: 'denied' } });

  await getWagSwitch(page).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Allow location access to switch to WAG.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(getWagSwitch(page)).toContainText('NAP');
});

test('acceptance check 9: NAP erases the position and removes the pin', async ({ createOwner }) => {
  const owner = await createOwner();
  const member = await createOwner({ dogName: 'Scout' });
  await formPack(owner, member);
  const { page } = await owner.openApp();
  await switchToFirstWag(page);
  const { page: memberPage } = await member.openApp('/map');
  const pin = memberPage.getByRole('button', { name: 'Biscuit, Wagging' });
  await expect(pin).toBeVisible();

  await getWagSwitch(page).click();

  await expect(pin).toBeHidden();
  expect(readStoredStatus(owner)).toEqual({ state: 'nap', lat: null, lng: null });
});

test('an offline NAP stops the GPS at once and reaches the server later', async ({
  createOwner,
}) => {
  const owner = await createOwner();
  const { page, context, device } = await owner.openApp();
  await switchToFirstWag(page);
  await context.setOffline(true);

  await getWagSwitch(page).click();
  await expect(page.getByText('Your last pin may stay visible')).toBeVisible();
  expect(await device.isTracking()).toBe(false);
  expect(readStoredStatus(owner).state).toBe('wag');

  await context.setOffline(false);
  await expect.poll(() => readStoredStatus(owner).state).toBe('nap');
});

test('a background fix moves the pin that the Pack sees', async ({ createOwner }) => {
  const owner = await createOwner();
  const member = await createOwner({ dogName: 'Scout' });
  await formPack(owner, member);
  const { page, device } = await owner.openApp();
  await switchToFirstWag(page);
  await expect.poll(device.getState).toMatchObject({ isBackgroundTracking: true });
  const position = offsetPosition(owner.position, { northKm: 0.1 });

  await device.setBackgroundPosition(position);

  expect((await member.api.get('/map/pins')).items).toMatchObject([position]);
});
