import type { BrowserContext, Page } from '@playwright/test';

import type { Coordinates } from '@/data/position';

import { API_URL } from './environment';
import type { PreviewOptions } from '../../dev/stand-ins/preview-services';

/** The API address is set at run time, because Metro caches an inlined EXPO_PUBLIC_API_URL. */
export async function configurePreview(context: BrowserContext, options: PreviewOptions) {
  await context.addInitScript(
    (previewOptions) => {
      window.wagalongOptions = previewOptions;
    },
    { apiUrl: API_URL, ...options },
  );
}

/** Controls the simulated phone of a page that has loaded the preview. */
export function createDeviceHandle(page: Page) {
  return {
    getState: () => page.evaluate(() => window.wagalongDevice.getState()),
    getNotifications: () => page.evaluate(() => window.wagalongDevice.getState().notifications),
    getShares: () => page.evaluate(() => window.wagalongDevice.getState().shares),
    isTracking: () => page.evaluate(() => window.wagalongDevice.isTracking()),
    setBackgroundPosition: (position: Coordinates) =>
      page.evaluate((value) => window.wagalongDevice.setBackgroundPosition(value), position),
    tapNotification: (index?: number) =>
      page.evaluate((value) => window.wagalongDevice.tapNotification(value), index),
    /** Answers the open date picker with `date`, as `YYYY-MM-DD`. */
    async pickDate(date: string) {
      await page.getByLabel('Date', { exact: true }).fill(date);
      await page.getByRole('button', { name: 'Done' }).click();
    },
  };
}

export type DeviceHandle = ReturnType<typeof createDeviceHandle>;
