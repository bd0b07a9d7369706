import type { Page } from '@playwright/test';

/** Finds a member by its quick-message button, which only a Pack row has. */
export function getPackMember(page: Page, dogName: string) {
  return page.getByRole('button', { name: `Message ${dogName}` });
}
