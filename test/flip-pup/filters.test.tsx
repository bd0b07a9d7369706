import { fireEvent, screen } from '@testing-library/react-native';

import { luna, scout } from './deck-fixtures';
import { queryTopCard, renderFlipPup } from './helpers';
import type { FakeRequest } from '../fakes/api';
import { buildPage } from '../support/factories';
import { pressButton } from '../support/render-app';
import { closeSheetWithButton } from '../support/sheets';

/** Luna is a small, calm senior, and no dog is large. */
function getFilteredPage({ query }: FakeRequest) {
  const values = ['size', 'age_group', 'temperament'].flatMap((name) => query.getAll(name));
  if (values.length === 0) return buildPage([scout, luna]);
  return buildPage(values.join() === 'small,senior,calm' ? [luna] : []);
}

async function selectFilters(labels: string[]) {
  const app = await renderFlipPup({ responses: { 'GET /deck': getFilteredPage } });
  await pressButton('Filters');
  labels.forEach((name) => fireEvent.press(screen.getByRole('checkbox', { name })));
  return app;
}

test('applied filters are sent to the server', async () => {
  await selectFilters(['Small', 'Senior', 'Calm']);

  await closeSheetWithButton('Show pups');

  expect(queryTopCard('Luna')).toBeOnTheScreen();
});

test('filters are remembered after a restart', async () => {
  const { restartApp } = await selectFilters(['Small', 'Senior', 'Calm']);
  await closeSheetWithButton('Show pups');

  await restartApp();

  expect(screen.getByRole('button', { name: 'Filters, 3 on' })).toBeOnTheScreen();
  expect(queryTopCard('Luna')).toBeOnTheScreen();
});

test('closing the sheet applies nothing', async () => {
  await selectFilters(['Large']);

  await closeSheetWithButton('Close');

  expect(queryTopCard('Scout')).toBeOnTheScreen();
});

test('the end of a filtered deck offers to clear the filters', async () => {
  await selectFilters(['Large']);
  await closeSheetWithButton('Show pups');

  await pressButton('Clear filters');

  expect(queryTopCard('Scout')).toBeOnTheScreen();
});
