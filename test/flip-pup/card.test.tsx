import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildDogs, luna, requester, scout } from './deck-fixtures';
import { queryTopCard, renderFlipPup, tapCard } from './helpers';
import { flushUpdates } from '../support/environment';
import { buildDog } from '../support/factories';
import { pressButton } from '../support/render-app';

test('the front describes the dog to a screen reader', async () => {
  const birthDate = `${new Date().getFullYear() - 2}-01-01`;
  const dog = buildDog({ birth_date: birthDate, temperament: ['calm', 'shy'] });

  await renderFlipPup({ cards: [dog] });

  expect(queryTopCard('Scout')).toHaveAccessibleName(
    'Scout, 2 years, Border Collie, Medium, About 3 km away, Calm, Shy',
  );
});

test('the front says when the dog has asked to join the Pack', async () => {
  await renderFlipPup({ cards: [requester] });

  expect(screen.getByText('Wants to join your Pack')).toBeOnTheScreen();
});

test('the photos of the first nine cards load ahead', async () => {
  const cards = buildDogs(20).map((dog) => ({ ...dog, photo_url: `/media/${dog.id}` }));

  await renderFlipPup({ cards });

  const photoUrls = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.recyclingKey);
  expect(new Set(photoUrls)).toEqual(new Set(cards.slice(0, 9).map((dog) => dog.photo_url)));
});

test('a tap on the front shows the bio and the common traits', async () => {
  await renderFlipPup({ cards: [{ ...scout, bio: 'Will work for frisbees.' }] });

  await tapCard(scout, 'front');

  expect(screen.getByText('Will work for frisbees.')).toBeOnTheScreen();
  expect(screen.getByText('Both are medium dogs')).toBeOnTheScreen();
});

test('a tap on the back shows the front again', async () => {
  await renderFlipPup();
  await pressButton('Flip');
  expect(queryTopCard('Scout')).toBeNull();

  await tapCard(scout, 'back');

  expect(queryTopCard('Scout')).toBeOnTheScreen();
});

test('the card after a flipped one shows its front', async () => {
  await renderFlipPup();
  await pressButton('Flip');

  await pressButton('Next');

  expect(queryTopCard('Luna')).toBeOnTheScreen();
});

test('"Full profile" opens the profile', async () => {
  await renderFlipPup();
  await pressButton('Flip');

  await pressButton('Full profile');

  expect(screen).toHavePathname('/dog/scout');
});

test('"Report" opens Feedback about the dog', async () => {
  await renderFlipPup();
  await pressButton('Flip');

  await pressButton('Report');

  expect(screen).toHavePathname('/feedback');
  expect(screen).toHaveSearchParams(expect.objectContaining({ dogId: 'scout' }));
});

test('a confirmed block removes the card', async () => {
  await renderFlipPup({ responses: { 'PUT /blocks/scout': {} } });
  await pressButton('Flip');
  await pressButton('Block');

  const [confirmButton] = screen.getAllByRole('button', { name: 'Block' }).reverse();
  fireEvent.press(confirmButton);
  await flushUpdates();

  expect(queryTopCard('Luna')).toBeOnTheScreen();
});

test('a flipped card leaves when its dog is invited from another screen', async () => {
  const { api, socket } = await renderFlipPup({ cards: [scout, luna] });
  await pressButton('Flip');

  api.setResponse('GET /dogs/scout', { ...scout, relation: 'request_sent' });
  await socket.emitToClient('pack:changed', null);
  await flushUpdates();

  expect(queryTopCard('Luna')).toBeOnTheScreen();
});
