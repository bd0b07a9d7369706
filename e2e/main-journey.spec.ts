import { expect, test } from './support/fixtures';
import { offsetPosition } from './support/neighborhood';
import { getPackMember } from './support/pack';
import { signUpWithDog } from './support/sign-up';
import { getWagSwitch, switchToFirstWag } from './support/wag';

test('two new owners find each other, form a Pack and see each other Wagging', async ({
  page: biscuitPage,
  browser,
  neighborhood,
  prepareContext,
}) => {
  const scoutContext = await browser.newContext();
  const position = offsetPosition(neighborhood, { northKm: 1 });
  await prepareContext(scoutContext, { device: { position } });
  const scoutPage = await scoutContext.newPage();
  const biscuitPin = scoutPage.getByTestId('map').getByRole('button', { name: 'Biscuit, Wagging' });

  await test.step('both owners sign up and create their dogs', async () => {
    await signUpWithDog(scoutPage, 'Scout');
    await signUpWithDog(biscuitPage, 'Biscuit');
  });

  await test.step('Biscuit adds Scout in Flip Pup', async () => {
    await biscuitPage.getByRole('button', { name: 'Play Flip Pup' }).click();
    await biscuitPage.getByRole('button', { name: 'Add', exact: true }).click();
    await expect(biscuitPage.getByText('No more pups nearby.')).toBeVisible();
    await biscuitPage.getByRole('button', { name: 'Back', exact: true }).click();
  });

  await test.step('Scout accepts in Messages', async () => {
    await scoutPage.getByRole('tab', { name: 'Messages' }).click();
    await scoutPage.getByRole('button', { name: 'Accept' }).click();
    await biscuitPage.getByRole('tab', { name: 'Pack' }).click();
    await expect(getPackMember(biscuitPage, 'Scout')).toBeVisible();
  });

  await test.step('Biscuit appears on Scout’s Map on WAG', async () => {
    await scoutPage.getByRole('tab', { name: 'Map' }).click();
    await switchToFirstWag(biscuitPage);
    await expect(biscuitPin).toBeVisible();
  });

  await test.step('Biscuit disappears on NAP', async () => {
    await getWagSwitch(biscuitPage).click();
    await expect(biscuitPin).toBeHidden();
  });

  await scoutContext.close();
});
