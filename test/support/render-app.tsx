import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createContainer } from '@/container';
import { ContainerContext } from '@/hooks/use-container';

import {
  createEnvironment,
  type EnvironmentOptions,
  flushUpdates,
  readStoredData,
  replaceRunningCore,
} from './environment';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

export async function pressLink(name: string | RegExp) {
  fireEvent.press(screen.getByRole('link', { name }));
  await flushUpdates();
}

export function pressRadio(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

/** Opens `route` in the real app. By default an owner with a dog is signed in and connected. */
export async function renderApp(route = '/', options: EnvironmentOptions = {}) {
  const environment = await createEnvironment(options);

  async function launchApp(initialUrl: string) {
    const container = createContainer(environment.services);
    replaceRunningCore(container);
    renderRouter('src/app', {
      initialUrl,
      wrapper: ({ children }) => <ContainerContext value={container}>{children}</ContainerContext>,
    });
    await flushUpdates();
    await environment.socket.acceptConnection();
    await flushUpdates();
    return container;
  }

  /** Kills the app and launches it on the same storage. Resolves to the new container. */
  async function restartApp(initialUrl = route) {
    await readStoredData();
    screen.unmount();
    return launchApp(initialUrl);
  }

  return { ...environment, container: await launchApp(route), restartApp };
}
