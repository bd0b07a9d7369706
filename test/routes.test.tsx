import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { HttpFailure } from './fakes/api';
import type { EnvironmentOptions } from './support/environment';
import {
  buildConversation,
  buildDog,
  buildFeedback,
  buildMessage,
  buildPackRequest,
  buildPage,
  buildPin,
  buildPost,
} from './support/factories';
import { renderApp } from './support/render-app';

const dog = buildDog({
  id: 'scout',
  photo_url: '/media/scout',
  birth_date: '2022-05-14',
  temperament: ['playful', 'calm'],
  bio: 'Herds tennis balls.',
  is_wagging: true,
});
const conversation = buildConversation({ dog, last_message: buildMessage({ text: 'Hello!' }) });
const dogs = buildPage([dog]);
const posts = buildPage([buildPost({ dog, caption: 'Muddy paws' })]);

const responses = {
  'GET /blocks': dogs,
  'GET /conversations': buildPage([conversation]),
  'GET /conversations/{id}/messages': buildPage([buildMessage({ text: 'See you there' })]),
  'GET /deck': dogs,
  'GET /dogs/{id}': dog,
  'GET /dogs/{id}/conversation': { conversation },
  'GET /dogs/{id}/posts': posts,
  'GET /feed': posts,
  'GET /feedback': buildPage([buildFeedback({ status: 'replied', reply: 'Good idea!' })]),
  'GET /invites/inviter': { dog_id: dog.id, dog_name: dog.name },
  'GET /map/pins': buildPage([buildPin({ dog, note: 'By the pond' })]),
  'GET /pack': dogs,
  'GET /pack-requests': buildPage([buildPackRequest({ dog: buildDog({ name: 'Luna' }) })]),
};

const SIGNED_OUT = { isSignedIn: false };
const SUSPENDED = { responses: { 'GET /me': new HttpFailure(403, 'account_suspended') } };

type RouteCase = [route: string, url: string, expectedText: string, options?: EnvironmentOptions];

const ROUTE_CASES: RouteCase[] = [
  ['(main)/(tabs)/index', '/', 'Muddy paws'],
  ['(main)/(tabs)/map', '/map?dogId=scout', 'By the pond'],
  ['(main)/(tabs)/messages', '/messages', 'You: Hello!'],
  ['(main)/(tabs)/more', '/more', 'sam@example.com'],
  ['(main)/(tabs)/pack', '/pack', 'Scout'],
  ['(main)/(tabs)/search', '/search', 'Met a pup at the park?'],
  ['(main)/blocked-dogs', '/blocked-dogs', 'Scout'],
  ['(main)/chat/[dogId]', '/chat/scout', 'See you there'],
  ['(main)/dog-posts/[dogId]', '/dog-posts/scout', 'Muddy paws'],
  ['(main)/dog/[id]', '/dog/scout', 'Herds tennis balls.'],
  ['(main)/edit-dog', '/edit-dog', 'Home area set'],
  ['(main)/feedback', '/feedback', 'Good idea!'],
  ['(main)/flip-pup', '/flip-pup', 'Scout'],
  ['(main)/hashtag/[tag]', '/hashtag/so_pupular', 'Muddy paws'],
  ['(main)/home-area', '/home-area', 'Home area set'],
  ['(main)/new-post', '/new-post', 'Publish'],
  ['(main)/password', '/password', 'Save password'],
  ['(main)/sent-requests', '/sent-requests', 'Luna'],
  ['(main)/settings', '/settings', '1 blocked'],
  ['+not-found', '/unknown', 'We lost the scent'],
  ['create-dog', '/create-dog', 'Who’s your pup?', { me: { dog: null } }],
  ['invite/[code]', '/invite/ABCD2345', 'Scout wants to play!'],
  ['privacy', '/privacy', 'Shared only on WAG'],
  ['sign-in', '/sign-in', 'Forgot password?', SIGNED_OUT],
  ['sign-in-code', '/sign-in-code?email=sam%40example.com', 'Check your email', SIGNED_OUT],
  ['sign-up', '/sign-up', 'Create account', SIGNED_OUT],
  ['suspended', '/suspended', 'Your account is suspended', SUSPENDED],
];

function listRoutes() {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !/_layout|\+native-intent/.test(path))
    .map((path) => path.replace('.tsx', ''));
}

for (const [route, url, expectedText, options] of ROUTE_CASES) {
  test(`${route} renders its content`, async () => {
    await renderApp(url, { responses, ...options });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
}

test('every route file has a case in ROUTE_CASES', () => {
  expect(ROUTE_CASES.map(([route]) => route).sort()).toEqual(listRoutes().sort());
});
