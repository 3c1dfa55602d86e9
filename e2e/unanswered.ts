import { button, expect } from './fixtures';
import { loseNextAnswer, offlineBanner } from './task-helpers';

/** Saves a form without ever hearing back, and waits until it can be tried again. */
export async function saveUnanswered(page, url, label = 'Save', { arrives = true } = {}) {
  if (arrives) await loseNextAnswer(page, url);
  else await page.route(url, (route) => route.abort(), { times: 1 });
  await button(page, label).click();
  await expect(page.getByRole('alert').filter({ hasNotText: 'Saved' })).toBeVisible();
  await expect(offlineBanner(page)).toBeHidden();
}
