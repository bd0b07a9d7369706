import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/photo';
import { signUpWithDog } from './support/sign-up';

test('acceptance check 1: a new account creates its dog and sees the empty feed', async ({
  page,
}) => {
  await signUpWithDog(page, 'Zoë');

  await expect(page.getByText('No posts yet – play Flip Pup to find friends.')).toBeVisible();
});

test('an edit stores every field and leads to Home', async ({ createOwner }) => {
  const owner = await createOwner();
  const { page, device } = await owner.openApp('/edit-dog');
  await pickPhoto(page.getByRole('button', { name: 'Gallery' }));
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('  Sir Biscuit ');
  await page.getByRole('textbox', { name: 'Breed' }).fill('Beagle');
  await page.getByRole('button', { name: /^Birth date/ }).click();
  await device.pickDate('2021-03-14');
  await page.getByRole('radio', { name: 'Small' }).click();
  await page.getByRole('checkbox', { name: 'Calm' }).click();
  await page.getByRole('textbox', { name: 'Bio' }).fill('Loves puddles.');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page).toHaveURL('/');
  expect((await owner.api.get('/me')).dog).toMatchObject({
    name: 'Sir Biscuit',
    breed: 'Beagle',
    birth_date: '2021-03-14',
    size: 'small',
    temperament: ['calm'],
    bio: 'Loves puddles.',
    photo_url: expect.stringMatching(/^\/media\//),
  });
});

test('a home area is chosen on the map without a location permission', async ({ createOwner }) => {
  const owner = await createOwner({ hasHomeArea: false });
  const { page, device } = await owner.openApp('/home-area');
  await page.getByRole('button', { name: 'Choose on map' }).click();
  await page.getByRole('dialog').getByTestId('map').click();
  await page.getByRole('button', { name: 'Use this area' }).click();

  await expect(page.getByText('Home area set')).toBeVisible();
  expect((await owner.api.get('/me')).home_area).not.toBeNull();
  expect((await device.getState()).permissionPrompts).not.toContain('foreground');
});
