import { button, expect, shown, test } from './fixtures';

const alertsTab = (page) => page.getByRole('tab', { name: /^Alerts/ });

const assign = ({ manager, staff }, title) =>
  manager.create('/tasks', { title, assignee_ids: [staff.id] });

test('acceptance 3: an assigned task alerts the assignee at once, and a tap opens it', async ({
  agency,
  open,
}) => {
  const { manager, staff } = agency;
  const staffPage = await open(staff, '/alerts');
  await expect(shown(staffPage, 'No alerts yet.')).toBeVisible();

  const managerPage = await open(manager, '/tasks');
  await button(managerPage, 'New task').click();
  await managerPage.getByLabel('Title').fill('Send billboard proofs');
  await button(managerPage, 'Assignees').click();
  await managerPage.getByRole('checkbox', { name: staff.name }).click();
  await button(managerPage, 'Done').click();
  await button(managerPage, 'Save').click();

  // The wait is shorter than the poll's 30 s, so only the live connection can bring it.
  const toast = staffPage.getByRole('alert');
  await expect(toast).toContainText(`${manager.name} assigned you: Send billboard proofs`);
  await button(toast, 'Open').click();
  await expect(staffPage.getByRole('heading', { name: 'Send billboard proofs' })).toBeVisible();
  await expect.poll(() => staff.read('/notifications')).toMatchObject({ unread: 0 });
});

test('the feed marks what is unread, and each alert opens its own record', async ({
  agency,
  open,
}) => {
  for (const title of ['Brief', 'Proofs', 'Invoice']) await assign(agency, title);
  const page = await open(agency.staff, '/alerts');
  await expect(alertsTab(page)).toHaveAccessibleName('Alerts, 3 unread');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await button(page, /^Unread.*Proofs/).click();
  await expect(page.getByRole('heading', { name: 'Proofs' })).toBeVisible();
  await assign(agency, 'Poster');
  await button(page.getByRole('alert'), 'Open').click();
  await expect(page.getByRole('heading', { name: 'Poster' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Proofs' })).toBeVisible();
  await button(page, 'Back').click();

  await expect(alertsTab(page)).toHaveAccessibleName('Alerts, 2 unread');
  await expect(button(page, /^Unread/)).toHaveText([/Invoice/, /Brief/]);
  await button(page, 'Mark all as read').click();
  await expect(button(page, /^Unread/)).toHaveCount(0);
  await expect(alertsTab(page)).toHaveAccessibleName('Alerts');
  await expect.poll(() => agency.staff.read('/notifications')).toMatchObject({ unread: 0 });
});

test('without the live connection, the poll brings each alert once', async ({ agency, open }) => {
  await assign(agency, 'Brief');
  const page = await open(agency.staff, '/more');
  await page.goto(`${agency.url}/health`);
  await page.clock.install();
  await page.routeWebSocket('**/events', (socket) => socket.close());
  // The first poll only notes what is already in the feed. Here nothing else asks for that address.
  await Promise.all([
    page.waitForResponse(/\/notifications$/),
    page.goto(`${agency.url}/app/more`),
  ]);
  await alertsTab(page).click();
  await expect(button(page, /^Unread.*Brief/)).toBeVisible();

  await assign(agency, 'Proofs');
  await page.clock.fastForward(30_000);
  await expect(page.getByRole('alert')).toContainText('Proofs');
  await expect(button(page, /^Unread.*Proofs/)).toBeVisible();

  const polled = page.waitForResponse(/\/notifications$/);
  await page.clock.fastForward(30_000);
  await (await polled).finished();
  await alertsTab(page).click();
  expect(await page.getByRole('alert').count()).toBe(0);
});

test('an English alert that opens with an Arabic name reads from the left', async ({
  agency,
  open,
}) => {
  const { staff } = agency;
  await assign({ manager: await agency.hire('manager', 'هيا بدر'), staff }, 'Proofs');
  const page = await open(staff, '/alerts');
  await expect(shown(page, 'assigned you: Proofs')).toHaveCSS('direction', 'ltr');
});
