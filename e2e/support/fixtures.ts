import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';

import type { Coordinates } from '@/data/position';

import { type Account, type AccountOptions, createAccount } from './accounts';
import { configurePreview, createDeviceHandle, type DeviceHandle } from './device';
import { PREVIEW_URL } from './environment';
import { allocateNeighborhood } from './neighborhood';
import type { PreviewOptions } from '../../dev/stand-ins/preview-services';

export interface App {
  page: Page;
  context: BrowserContext;
  device: DeviceHandle;
}

export interface Owner extends Account {
  /** Opens the app at `path`, signed in, in a browser context of its own. */
  openApp(path?: string, options?: PreviewOptions): Promise<App>;
}

interface Fixtures {
  /** The default position of this test's owners, far from those of every other test. */
  neighborhood: Coordinates;
  /** The simulated phone of the built-in `page`, which starts signed out. */
  device: DeviceHandle;
  createOwner(options?: Partial<AccountOptions>): Promise<Owner>;
  prepareContext(context: BrowserContext, options: PreviewOptions): Promise<void>;
}

/** The entries that src/lib/token-storage.ts writes on sign-in. */
function createSignedInStorage(token: string) {
  const localStorage = [
    { name: 'installation', value: 'true' },
    { name: 'session-token', value: token },
  ];
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = base.extend<Fixtures>({
  neighborhood: ({}, provide) => provide(allocateNeighborhood()),

  prepareContext: async ({}, provide) => {
    const pageErrors: Error[] = [];
    await provide(async (context, options) => {
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await configurePreview(context, options);
    });
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  context: async ({ context, neighborhood, prepareContext }, provide) => {
    await prepareContext(context, { device: { position: neighborhood } });
    await provide(context);
  },

  device: ({ page }, provide) => provide(createDeviceHandle(page)),

  createOwner: async ({ browser, neighborhood, prepareContext }, provide) => {
    const contexts: BrowserContext[] = [];

    async function openApp({ token, position }: Account, path = '/', options: PreviewOptions = {}) {
      const context = await browser.newContext({ storageState: createSignedInStorage(token) });
      contexts.push(context);
      await prepareContext(context, { ...options, device: { position, ...options.device } });
      const page = await context.newPage();
      await page.goto(path);
      return { page, context, device: createDeviceHandle(page) };
    }

    await provide(async (options) => {
      const account = await createAccount({
        dogName: 'Biscuit',
        position: neighborhood,
        ...options,
      });
      return { ...account, openApp: (...parameters) => openApp(account, ...parameters) };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
