import { button, expect, shown, test } from './fixtures';
import {
  assign,
  attachPhoto,
  expectTasks,
  offlineBanner,
  replies,
  replyBox,
  tab,
} from './task-helpers';

const blocked = 'You are offline, so this was not sent.';

const stored = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** The app's own files still load, as on a phone, but nothing reaches the API. */
async function apiSwitch(page) {
  const api = { reachable: true };
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => (api.reachable ? route.continue() : route.abort()),
  );
  await page.routeWebSocket('**/events', (socket) =>
    api.reachable ? socket.connectToServer() : socket.close(),
  );
  return api;
}

async function signOut(page) {
  await tab(page, 'More').click();
  await button(page, /^Settings/).click();
  await button(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Send me a code')).toBeVisible();
}

async function signIn(page, { email }) {
  await page.getByLabel('Email').fill(email);
  await button(page, 'Send me a code').click();
  await page.getByRole('textbox', { name: 'Code' }).fill('123456');
  await button(page, 'Sign in').click();
}

test('acceptance 12: offline, cached tasks show under the banner and a reply is blocked', async ({
  agency,
  open,
}) => {
  const { manager, staff } = agency;
  await assign(manager, [staff], 'Proofs');
  const page = await open(staff, '/tasks');
  await expectTasks(page, ['Proofs']);
  await tab(page, 'More').click();

  await page.context().setOffline(true);
  await tab(page, 'Tasks').click();
  await expect(offlineBanner(page)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Close Proofs' }).click();
  await expect(shown(page, blocked)).toBeVisible();
  await button(page, /^Proofs/).click();
  await replyBox(page).fill('From the desert');
  await button(page, 'Send').click();
  await expect(page.getByRole('main').getByText(blocked)).toBeVisible();
  await expect(replyBox(page)).toHaveValue('From the desert');
  await attachPhoto(page);
  await expect(shown(page, 'site.jpg')).toBeVisible();

  await page.context().setOffline(false);
  await expect(offlineBanner(page)).toBeHidden();
  await expect(button(page, 'Remove site.jpg')).toBeVisible();
  await button(page, 'Send').click();
  await expect(replies(page)).toContainText(['From the desert']);
  expect(await staff.list('/tasks')).toMatchObject([{ status: 'open', reply_count: 1 }]);
});

test('what was loaded outlasts a restart without the API, and catches up by itself', async ({
  agency,
  open,
}) => {
  const { manager, staff } = agency;
  const task = await assign(staff, [staff], 'Proofs');
  await manager.create(`/tasks/${task.id}/responses`, { body: 'Three sizes' });
  const page = await open(staff);
  await expectTasks(page, ['Proofs']);
  await tab(page, 'Tasks').click();
  await expect(tab(page, 'Open')).toBeVisible();
  await button(page, /^Proofs/).click();
  await expect.poll(() => stored(page)).toContain('Three sizes');

  const api = await apiSwitch(page);
  api.reachable = false;
  await page.goto(`${agency.url}/app`);
  await manager.create(`/tasks/${task.id}/responses`, { body: 'Make it four' });
  await expect(offlineBanner(page)).toBeVisible();
  await expect(button(page, 'My open tasks: 1')).toBeVisible();
  await expect(shown(page, 'this has not been loaded yet')).toBeHidden();
  await tab(page, 'Tasks').click();
  await tab(page, 'Closed').click();
  await expect(shown(page, 'this has not been loaded yet')).toBeVisible();
  await tab(page, 'Open').click();
  await button(page, /^Proofs/).click();
  await expect(replies(page)).toContainText(['Three sizes']);
  await button(page, 'Edit task').click();
  await page.getByLabel('Title').fill('Final proofs');
  await button(page, 'Save').click();
  await expect(shown(page, blocked)).toBeVisible();

  api.reachable = true;
  await expect(offlineBanner(page)).toBeHidden();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Final proofs' })).toBeVisible();
  await expect(replies(page)).toContainText(['Make it four', 'Three sizes']);
});

test('the next person gets no cache, draft, upload or late answer of the last', async ({
  agency,
  open,
}) => {
  const { manager, staff } = agency;
  const common = await assign(manager, [staff], 'Proofs');
  const secret = await assign(manager, [manager], 'Salary review');
  await manager.act(`/tasks/${secret.id}/close`);
  await assign(manager, [manager], 'Salary table');
  const page = await open(manager, `/tasks/${common.id}`);
  await replyBox(page).fill('Salary thoughts');
  await attachPhoto(page);
  await button(page, 'Back').click();
  await expect.poll(() => stored(page)).toMatch(/Salary table/);

  const late = [];
  await page.route(
    /\/tasks\?.*status=closed/,
    async (route) => late.push({ route, response: await route.fetch() }),
    { times: 1 },
  );
  await tab(page, 'Tasks').click();
  await tab(page, 'Closed').click();
  await expect.poll(() => late.length).toBe(1);
  await signOut(page);
  await expect.poll(() => stored(page)).not.toContain('Salary');

  await signIn(page, staff);
  await tab(page, 'Tasks').click();
  await tab(page, 'Closed').click();
  await expect(shown(page, 'Tasks appear here once they are closed.')).toBeVisible();
  await late[0].route.fulfill({ response: late[0].response });
  await tab(page, 'Open').click();
  await button(page, /^Proofs/).click();
  await expect(replyBox(page)).toHaveValue('');
  await expect.poll(() => stored(page)).toContain('thread');
  expect((await page.content()) + (await stored(page))).not.toMatch(/Salary|site\.jpg/);
});

test('a session that the server ends takes its cache with it', async ({ agency, open }) => {
  const { admin, staff } = agency;
  await assign(staff, [staff], 'Proofs');
  const page = await open(staff, '/tasks');
  await expect.poll(() => stored(page)).toContain('Proofs');
  await admin.edit(`/users/${staff.id}`, { active: false });
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('Proofs');
});
