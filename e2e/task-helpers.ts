import sharp from 'sharp';
import { button, expect } from './fixtures';

export const assign = (creator, assignees, title, fields = {}) =>
  creator.create('/tasks', { title, assignee_ids: assignees.map(({ id }) => id), ...fields });

export const replyBox = (page) => page.getByRole('textbox', { name: 'Write a reply' });

export const replies = (page) => page.getByRole('article');

export const tab = (page, name) => page.getByRole('tab', { name });

/** The tasks in sight, by the circles that close or reopen them. */
export const expectTasks = (page, titles) =>
  expect
    .poll(
      () =>
        page
          .getByRole('checkbox', { name: /^(Close|Reopen) / })
          .evaluateAll((circles) =>
            circles.map(({ ariaLabel }) => ariaLabel.replace(/^\S+ |[\u2068\u2069]/g, '')),
          ),
      { timeout: 15_000 },
    )
    .toEqual(titles);

export async function attachPhoto(page, [attach, source] = ['Attach files', 'Photo library']) {
  const create = { width: 320, height: 240, channels: 3, background: 'teal' };
  const buffer = await sharp({ create }).jpeg().toBuffer();
  await button(page, attach).click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, source).click(),
  ]);
  await chooser.setFiles({ name: 'site.jpg', mimeType: 'image/jpeg', buffer });
}

export const expectThumbnail = (reply) =>
  expect(reply.locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);

/** The server acts on the next POST to `url`, but its answer never arrives. */
export async function loseNextAnswer(page, url) {
  let lost = false;
  await page.route(url, async (route) => {
    if (lost || route.request().method() !== 'POST') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

export const offlineBanner = (page) => page.getByRole('status').filter({ hasText: 'Offline' });
