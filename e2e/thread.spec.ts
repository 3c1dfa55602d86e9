import { button, expect, shown, test } from './fixtures';
import {
  assign,
  attachPhoto,
  expectThumbnail,
  loseNextAnswer,
  offlineBanner,
  replies,
  replyBox,
  tab,
} from './task-helpers';

const uploaded = (page) => expect(button(page, /^Remove site\.jpg/)).toBeVisible();

test('acceptance 4: a reply with a photo shows in the thread and alerts the creator', async ({
  agency,
  open,
}) => {
  const { manager, staff } = agency;
  const task = await assign(manager, [staff], 'Site visit');
  const creatorsPage = await open(manager, `/tasks/${task.id}`);
  const page = await open(staff, `/tasks/${task.id}`);
  await attachPhoto(page);
  await replyBox(page).fill('The east wall');
  await uploaded(page);
  await button(page, 'Send').click();

  for (const each of [page, creatorsPage]) {
    await expect(replies(each)).toContainText(['The east wall']);
    await expectThumbnail(replies(each));
  }
  await expect(replyBox(page)).toHaveValue('');
  await expect(button(page, /^Remove site\.jpg/)).toBeHidden();
  expect(await manager.list('/notifications')).toMatchObject([
    { type: 'task_reply', record_id: task.id },
  ]);
});

test('a reply is sent once, however it is tapped or retried', async ({ agency, open }) => {
  const { manager, staff } = agency;
  const task = await assign(manager, [staff], 'Proofs');
  const thread = `/tasks/${task.id}/responses`;
  const page = await open(staff, `/tasks/${task.id}`);
  async function sendUnanswered(body) {
    await loseNextAnswer(page, agency.url + thread);
    await replyBox(page).fill(body);
    await button(page, 'Send').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(offlineBanner(page)).toBeHidden();
  }

  await replyBox(page).fill('Tapped twice');
  await button(page, 'Send').dblclick();
  await expect(replyBox(page)).toHaveValue('');

  await sendUnanswered('Retried after a restart');
  await page.reload();
  await expect(replyBox(page)).toHaveValue('Retried after a restart');
  await button(page, 'Send').click();
  await expect(replyBox(page)).toHaveValue('');

  await sendUnanswered('Arrived');
  await replyBox(page).fill('Rewritten');
  await button(page, 'Send').click();
  await expect(replyBox(page)).toHaveValue('');

  expect((await manager.list(thread)).map(({ body }) => body).reverse()).toEqual([
    'Tapped twice',
    'Retried after a restart',
    'Arrived',
    'Rewritten',
  ]);
  expect(await manager.list('/notifications')).toHaveLength(4);
});

test('a draft and an upload stay with their task', async ({ agency, open }) => {
  const { manager, staff } = agency;
  const first = await assign(manager, [staff], 'Proofs');
  await assign(manager, [staff], 'Captions');
  const page = await open(staff, `/tasks/${first.id}`);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(`${agency.url}/files`, (route) => held.then(() => route.continue()));

  await replyBox(page).fill('Half a thought');
  await attachPhoto(page);
  await button(page, 'Send').click();
  await expect(shown(page, 'Wait for the attachments')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Alerts').click();
  await button(page, /Captions/).click();
  await expect(replyBox(page)).toHaveValue('');
  await Promise.all([page.waitForResponse(`${agency.url}/files`), release()]);
  await expect(shown(page, 'site.jpg')).toBeHidden();

  await button(page, 'Back').click();
  await button(page, /Proofs/).click();
  await expect(replyBox(page)).toHaveValue('Half a thought');
  await uploaded(page);
  await page.reload();
  await expect(replyBox(page)).toHaveValue('Half a thought');
  await uploaded(page);
});

test('after a restart a photo is still sent once, and one that never uploaded says so', async ({
  agency,
  open,
}) => {
  const task = await assign(agency.manager, [agency.staff], 'Proofs');
  const thread = `/tasks/${task.id}/responses`;
  const page = await open(agency.staff, `/tasks/${task.id}`);
  await attachPhoto(page);
  await uploaded(page);
  await loseNextAnswer(page, agency.url + thread);
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.reload();
  await uploaded(page);
  await button(page, 'Send').click();
  await expect(button(page, /^Remove/)).toBeHidden();
  expect(await agency.manager.list(thread)).toMatchObject([{ files: [{ name: 'site.jpg' }] }]);

  await page.route(`${agency.url}/files`, () => {});
  await attachPhoto(page);
  await expect(button(page, /^Cancel the upload/)).toBeVisible();
  await page.reload();
  await expect(shown(page, 'The app closed before this was uploaded')).toHaveCount(1);
  await expect(button(page, /^Remove/)).toHaveCount(1);
});

for (const locale of ['en', 'ar']) {
  test(`each paragraph follows its own script in the ${locale} interface`, async ({
    agency,
    open,
  }) => {
    const { staff } = agency;
    const task = await assign(staff, [staff], 'Proofs');
    await staff.create(`/tasks/${task.id}/responses`, { body: 'Looks good.\nممتاز.' });
    const page = await open(staff, `/tasks/${task.id}`, { locale });
    const sideOf = (text) =>
      page.getByText(text).evaluate((paragraph) => {
        const range = document.createRange();
        range.selectNodeContents(paragraph);
        const [ink, box] = [range, paragraph].map((each) => each.getBoundingClientRect());
        const side = ink.left - box.left < box.right - ink.right ? 'left' : 'right';
        return [getComputedStyle(paragraph).direction, side];
      });
    expect(await sideOf('Looks good.')).toEqual(['ltr', 'left']);
    expect(await sideOf('ممتاز.')).toEqual(['rtl', 'right']);
  });
}

test('web and mail links open, and everything else stays text', async ({ agency, open }) => {
  const { staff } = agency;
  const task = await assign(staff, [staff], 'Proofs');
  const address = `${agency.url}/health`;
  const body = `See (${address}), hi@example.com, logo.ai, ftp://example.com/a, tel:123 and <b>this</b>`;
  await staff.create(`/tasks/${task.id}/responses`, { body });
  const page = await open(staff, `/tasks/${task.id}`);
  await expect(replies(page)).toContainText(body);
  await expect(replies(page).getByRole('link')).toHaveText([address, 'hi@example.com']);
  const opening = page.context().waitForEvent('page');
  await page.getByRole('link', { name: address }).click();
  await expect(await opening).toHaveURL(address);
});

test('1,000 replies open at the newest, page back and take a new one in one request', async ({
  agency,
  open,
}) => {
  const { manager, staff } = agency;
  const task = await assign(manager, [staff], 'Proofs');
  await agency.sql(
    `insert into task_responses (task_id, author_id, body, created_at)
     select $1, $2, 'Note ' || n, now() - (1001 - n) * interval '1 minute' from generate_series(1, 1000) n`,
    [task.id, manager.id],
  );
  const page = await open(staff, `/tasks/${task.id}`);
  await expect(page.getByText('Note 1000')).toBeInViewport();

  const thread = page.getByTestId('thread');
  await expect(async () => {
    await thread.evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('Note 1', { exact: true })).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await expect.poll(() => replies(page).count()).toBeLessThan(100);

  const olderPages = [];
  page.on('request', (request) => request.url().includes('cursor=') && olderPages.push(request));
  await manager.create(`/tasks/${task.id}/responses`, { body: 'Meanwhile' });
  await replyBox(page).fill('The latest');
  await button(page, 'Send').click();
  await expect(replies(page).filter({ hasText: 'The latest' })).toBeInViewport();
  await expect(replies(page).filter({ hasText: 'Meanwhile' })).toBeInViewport();
  expect(olderPages).toEqual([]);
});

test('a client whose task is no longer shared loses it at once', async ({ agency, open }) => {
  const { manager, client } = agency;
  const { id: project_id } = await agency.project([client]);
  const task = await assign(manager, [manager], 'Proofs', { project_id, client_visible: true });
  const page = await open(client, '/tasks');
  await button(page, /^Proofs/).click();
  await expect(replyBox(page)).toBeVisible();
  await expect(button(page, /^(Edit|Close) task/)).toHaveCount(0);

  await manager.edit(`/tasks/${task.id}`, { version: task.version, client_visible: false });
  await expect(shown(page, 'you no longer have access')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Tasks that the agency shares with you')).toBeVisible();
});

test('the thread says when a task is left with no assignee', async ({ agency, open }) => {
  const { manager, staff } = agency;
  const project = await agency.project([staff]);
  const task = await assign(manager, [staff], 'Proofs', { project_id: project.id });
  await manager.edit(`/projects/${project.id}`, { version: 1, member_ids: [] });
  const page = await open(manager, `/tasks/${task.id}`);
  await expect(shown(page, 'Dana left the task with no assignee')).toBeVisible();
});
