import { button, expect, field } from './fixtures';

export const costBar = (page) => page.getByRole('status').filter({ hasText: /a (portion|batch)/ });

export async function enter(page, label, typed) {
  await field(page, label).fill(typed);
  await page.keyboard.press('Enter');
}

/** Saves, and waits for the recipe's page. */
export async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
}
