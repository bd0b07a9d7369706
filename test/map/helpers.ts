import { screen } from '@testing-library/react-native';

import type { Pin } from '@/api/types.gen';

import type { FakeRequest } from '../fakes/api';
import type { EnvironmentOptions } from '../support/environment';
import { buildDog, buildPage, buildPin } from '../support/factories';
import { renderApp } from '../support/render-app';

export const SCOUT = buildDog({ id: 'scout', name: 'Scout' });
export const LUNA = buildDog({ id: 'luna', name: 'Luna', breed: 'Husky' });

/** The response of `GET /map/pins`, with its paging and its `dog_id` filter. */
export function servePins(...pages: Pin[][]) {
  return ({ query }: FakeRequest) => {
    const dogId = query.get('dog_id');
    if (dogId) return buildPage(pages.flat().filter((pin) => pin.dog.id === dogId));
    const pageIndex = Number(query.get('cursor'));
    return buildPage(pages[pageIndex], pageIndex + 1 < pages.length ? `${pageIndex + 1}` : null);
  };
}

type MapOptions = EnvironmentOptions & { route?: string; pins?: Pin[] };

/** By default the Map has one pin, Scout's. */
export function renderMap({
  route = '/map',
  pins = [buildPin({ dog: SCOUT })],
  ...options
}: MapOptions = {}) {
  const responses = { 'GET /map/pins': servePins(pins), 'GET /dogs/scout': SCOUT };
  return renderApp(route, { ...options, responses: { ...responses, ...options.responses } });
}

export function queryMarker(dogName: string) {
  return screen.queryByRole('button', { name: `${dogName}, Wagging` });
}
