import type { Page } from '@playwright/test';

import type { Choice } from '@/data/swipe';

import { queryRows } from './support/database';
import { expect, test } from './support/fixtures';
import { offsetPosition } from './support/neighborhood';

const END_TITLE = 'No more pups nearby.';
const SENT_REQUESTS_PATH = '/pack-requests?direction=outgoing&limit=50';
/** A point on the card's picture, in the default viewport. */
const DRAG_START = { x: 195, y: 300 };
const DRAG_DISTANCE = 180;

/** Only the top card is in the accessibility tree. */
function getTopCard(page: Page) {
  return page.getByRole('button').and(page.getByTestId(/^front-/));
}

async function dragCard(page: Page, choice: Choice) {
  const offsetX = choice === 'add' ? DRAG_DISTANCE : -DRAG_DISTANCE;
  await page.mouse.move(DRAG_START.x, DRAG_START.y);
  await page.mouse.down();
  await page.mouse.move(DRAG_START.x + offsetX, DRAG_START.y, { steps: 5 });
  await page.mouse.up();
}

async function pressChoice(page: Page, choice: Choice) {
  await page.getByRole('button', { name: choice === 'add' ? 'Add' : 'Next', exact: true }).click();
}

async function addLatency(page: Page, latencyMs: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: latencyMs,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });
}

for (const [inputName, decideCard] of Object.entries({
  dragging: dragCard,
  buttons: pressChoice,
})) {
  test(`acceptance check 8: by ${inputName}, a skip and an add end the deck with a pending request`, async ({
    createOwner,
    neighborhood,
  }) => {
    const owner = await createOwner();
    await createOwner({ dogName: 'Scout' });
    await createOwner({ dogName: 'Luna', position: offsetPosition(neighborhood, { northKm: 3 }) });
    const { page } = await owner.openApp('/flip-pup');

    await expect(getTopCard(page)).toContainText('Scout');
    await decideCard(page, 'next');
    await expect(getTopCard(page)).toContainText('Luna');
    await decideCard(page, 'add');

    await expect(page.getByText(END_TITLE)).toBeVisible();
    await expect
      .poll(() => owner.api.get(SENT_REQUESTS_PATH))
      .toMatchObject({ items: [{ dog: { name: 'Luna' }, status: 'pending' }] });
  });
}

test('50 fast swipes over a 500 ms connection record 50 decisions without a wait or a repeat', async ({
  createOwner,
}) => {
  const owner = await createOwner();
  const dogNames = Array.from({ length: 50 }, (_, index) => `Pup ${index}`);
  for (const dogName of dogNames) await createOwner({ dogName });
  const { page } = await owner.openApp('/flip-pup');
  await expect(getTopCard(page)).toBeVisible();
  await addLatency(page, 500);

  const seenCards = new Set<string>();
  for (const index of dogNames.keys()) {
    // `allTextContents` does not wait, so a loading state in place of a card fails the test.
    const topCards = await getTopCard(page).allTextContents();
    expect(topCards, `top card before swipe ${index}`).toHaveLength(1);
    seenCards.add(topCards[0]);
    await dragCard(page, index % 2 === 0 ? 'add' : 'next');
  }

  expect(seenCards.size).toBe(50);
  await expect(page.getByText(END_TITLE)).toBeVisible();
  await expect.poll(async () => (await owner.api.get(SENT_REQUESTS_PATH)).items).toHaveLength(25);
  await expect
    .poll(() => queryRows("SELECT * FROM skips WHERE dog_id = :'id'", { id: owner.dog.id }))
    .toHaveLength(25);
});

test('adding a dog that has asked to join celebrates the new Pack member', async ({
  createOwner,
}) => {
  const owner = await createOwner();
  const requester = await createOwner({ dogName: 'Waffles' });
  await requester.api.post('/pack-requests', { to_dog: owner.dog.id });
  const { page } = await owner.openApp('/flip-pup');

  await pressChoice(page, 'add');

  await expect(page.getByRole('heading', { name: 'Waffles is in your Pack!' })).toBeVisible();
  expect(await owner.api.get('/pack')).toMatchObject({ items: [{ name: 'Waffles' }] });
});
