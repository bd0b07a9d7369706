import { fireEvent, screen } from '@testing-library/react-native';

import type { LocationFix } from '@/data/position';
import { createWagController } from '@/store/wag/controller';

import { createFakeWagServer } from './fake-wag-server';
import type { DeviceState } from '../../dev/stand-ins/device-state';
import { unprojectPoint } from '../../dev/stand-ins/map/projection';
import type { FakeRequest } from '../fakes/api';
import { createFakeServices, FAKE_POSITION } from '../fakes/services';
import {
  advanceTime,
  createDeferred,
  type EnvironmentOptions,
  flushUpdates,
} from '../support/environment';
import { renderApp } from '../support/render-app';
import { startCore } from '../support/start-core';

const ALWAYS_GRANTED = {
  foregroundPermission: 'granted',
  backgroundPermission: 'granted',
} as const;

/** The position `distanceM` north of the fake device's initial one. */
export function getPositionNorth(distanceM: number) {
  return unprojectPoint(FAKE_POSITION, { x: 0, y: -distanceM });
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { ...FAKE_POSITION, accuracyM: 12, timestamp: Date.now(), ...overrides };
}

/** The WAG controller without screens, on NAP, with "always" permission unless overridden. */
export async function launchOnNap(deviceState: Partial<DeviceState> = {}, clockSkewMs = 0) {
  const server = createFakeWagServer(clockSkewMs);
  const services = createFakeServices({ ...ALWAYS_GRANTED, ...deviceState });
  const app = await startCore(createWagController, { services, responses: server.responses });
  app.subject.savedStore.setState({ hasAcceptedIntroduction: true });

  /** Applies the next request to `route` at once. The returned function delivers its response. */
  function delayResponse(route: keyof typeof server.responses) {
    const deferred = createDeferred();
    app.api.setResponse(route, (request: FakeRequest) => {
      app.api.setResponse(route, server.responses[route]);
      const response = server.responses[route](request);
      return deferred.promise.then(() => response);
    });
    return async () => {
      deferred.resolve({});
      await advanceTime();
    };
  }

  return {
    ...app,
    wag: app.subject,
    server,
    device: services.device,
    delayResponse,
    listUploads: () => app.api.getRequests('PUT /wag/location').map(({ body }) => body),
  };
}

export async function launchOnWag(...parameters: Parameters<typeof launchOnNap>) {
  const app = await launchOnNap(...parameters);
  await app.wag.switchToWag();
  await advanceTime();
  return app;
}

/** Home, for an owner who has never used WAG. */
export async function renderHome(
  deviceState: Partial<DeviceState> = {},
  options: EnvironmentOptions = {},
) {
  const server = createFakeWagServer();
  const services = createFakeServices(deviceState);
  const responses = { ...server.responses, ...options.responses };
  const app = await renderApp('/', { ...options, services, responses });
  return { ...app, server, device: services.device };
}

export async function renderHomeOnWag(
  deviceState: Partial<DeviceState> = {},
  options: EnvironmentOptions = {},
) {
  const app = await renderHome({ ...ALWAYS_GRANTED, ...deviceState }, options);
  app.container.wag.savedStore.setState({
    hasAcceptedIntroduction: true,
    hasSeenBackgroundOffer: true,
  });
  await pressSwitch();
  return app;
}

export function getSwitch() {
  return screen.getByRole('switch', { name: 'WAG' });
}

export async function pressSwitch() {
  fireEvent.press(getSwitch());
  await flushUpdates();
}
