import type { Locator } from '@playwright/test';
import { PNG } from 'pngjs';

/** A PNG of a colour gradient, in the form that Playwright's file chooser takes. */
export function generatePhoto({ width = 320, height = 240 } = {}) {
  const png = new PNG({ width, height });
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      png.data.set([(255 * x) / width, 180, (255 * y) / height, 255], 4 * (y * width + x));
    }
  }
  return { name: 'photo.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

/** Presses `button`, and answers the picker that it opens with `photo`. */
export async function pickPhoto(button: Locator, photo = generatePhoto()) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(photo);
}
