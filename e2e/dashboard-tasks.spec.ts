import {
  assign,
  circle,
  count,
  dashboard,
  expectGroups,
  holdBack,
  LONG_AGO,
  row,
  setClock,
} from './dashboard-page';
import { button, expect, shown, test } from './fixtures';

const longPress = (target) => target.click({ delay: 900 });

test('a task closes and comes back before the server answers', async ({ agency, open }) => {
  const { manager, staff } = agency;
  const { id } = await assign(manager, staff, 'Proofs', { due_date: LONG_AGO });
  await assign(manager, staff, 'Captions');
  const page = await open(staff);
  const release = await holdBack(page, '**/tasks/*/close');

  await circle(page, 'Proofs').click();
  await expectGroups(page, { 'No date': 1 });
  await expect(count(page, 'My open tasks', 1)).toBeVisible();
  await expect(count(page, 'Overdue', 0)).toBeVisible();

  await button(page, 'Undo').click();
  await expectGroups(page, { Overdue: 1, 'No date': 1 });
  await expect(count(page, 'My open tasks', 2)).toBeVisible();

  release();
  const events = async () =>
    (await staff.list(`/tasks/${id}/responses`)).map(({ event }) => event.type);
  await expect.poll(events).toEqual(['reopened', 'closed']);
  await expectGroups(page, { Overdue: 1, 'No date': 1 });
});

test('a refused close puts the task back and says why', async ({ agency, open }) => {
  const { manager, staff } = agency;
  const project = await agency.project([staff]);
  const { id, version } = await assign(manager, staff, 'Proofs', { project_id: project.id });
  const page = await open(staff);
  await expect(circle(page, 'Proofs')).toBeVisible();
  const releaseClose = await holdBack(page, '**/tasks/*/close');
  const releaseReload = await holdBack(page, '**/dashboard?*');

  await circle(page, 'Proofs').click();
  await expect(count(page, 'My open tasks', 0)).toBeVisible();
  await manager.edit(`/tasks/${id}`, { assignee_ids: [manager.id], version });
  releaseClose();
  await expect(shown(page, /^Only its assignees and its creator/)).toBeVisible();
  await expect(circle(page, 'Proofs')).toBeVisible();
  await expect(count(page, 'My open tasks', 1)).toBeVisible();

  releaseReload();
  await expect(count(page, 'My open tasks', 0)).toBeVisible();
});

test('a double tap closes one task, and not the one that moves under the finger', async ({
  agency,
  open,
}) => {
  const { staff } = agency;
  for (const title of ['First', 'Second']) await assign(staff, staff, title);
  const page = await open(staff);
  await expect(circle(page, 'Second')).toBeVisible();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  const circles = dashboard(page).getByRole('checkbox');

  await circles.first().dispatchEvent('click');
  await page.clock.runFor(150);
  await expect(circles).toHaveCount(1);
  await circles.first().dispatchEvent('click');
  await page.clock.resume();

  await expect.poll(() => staff.list('/tasks?status=closed')).toMatchObject([{ title: 'First' }]);
  await expectGroups(page, { 'No date': 1 });
});

test('a long press moves the due date, for those who may edit', async ({ agency, open }) => {
  const { manager, staff } = agency;
  const { id } = await assign(staff, staff, 'Proofs', { due_date: LONG_AGO });
  await assign(manager, staff, 'Captions');
  const dueDate = async () => (await staff.read(`/tasks/${id}`)).due_date;
  const page = await open(staff);
  await setClock(page, '2030-03-10T09:00');

  await longPress(row(page, 'Proofs'));
  await button(page, /^Tomorrow/).click();
  await expectGroups(page, { 'Next 7 days': 1, 'No date': 1 });
  await expect.poll(dueDate).toBe('2030-03-11');
  await button(page, 'Undo').click();
  await expectGroups(page, { Overdue: 1, 'No date': 1 });
  await expect.poll(dueDate).toBe(LONG_AGO);

  await longPress(row(page, 'Proofs'));
  await page.getByLabel('Pick a date').fill('2030-04-01');
  await expectGroups(page, { Later: 1, 'No date': 1 });
  await expect.poll(dueDate).toBe('2030-04-01');

  await longPress(row(page, 'Captions'));
  await expect(button(page, 'Close task')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a task takes two taps and its title, and can go on in the full form', async ({
  agency,
  open,
}) => {
  const { staff } = agency;
  const page = await open(staff);
  await setClock(page, '2030-03-10T09:00');
  await button(page, 'New task').click();
  await expect(page.getByLabel('Title')).toBeFocused();
  await page.keyboard.type('Call the printer');
  await button(page, 'Add task').click();
  await expectGroups(page, { Today: 1 });
  expect(await staff.list('/tasks?mine=true')).toMatchObject([
    { title: 'Call the printer', due_date: '2030-03-10' },
  ]);

  await button(page, 'New task').click();
  await page.getByLabel('Title').fill('Brief 50% & more #2');
  await page.getByRole('radio', { name: 'No date' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await button(page, 'New task').click();
  await button(page, 'More details').click();
  await button(page, 'Save').click();
  await expectGroups(page, { Today: 1, 'No date': 1 });
  await expect(circle(page, 'Brief 50% & more #2')).toBeVisible();
});

test('a header counts all of its group, and scrolling reaches the last task', async ({
  agency,
  open,
}) => {
  const { staff } = agency;
  const late = (_, index) => assign(staff, staff, `Late ${index}`, { due_date: LONG_AGO });
  await Promise.all(Array.from({ length: 45 }, late));
  await assign(staff, staff, 'The last one');
  const page = await open(staff);
  await expectGroups(page, { Overdue: 45 });

  await expect(async () => {
    await dashboard(page).evaluate((list) => list.scrollBy(0, 600));
    await expect(circle(page, 'The last one')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await expect(dashboard(page).getByRole('heading', { name: 'Overdue 45' })).toBeInViewport();
  await circle(page, 'The last one').click();
  await expectGroups(page, { Overdue: 45 });
});

test('out of sight it takes no keys and loads nothing, and comes back where it was', async ({
  agency,
  open,
}) => {
  const { staff } = agency;
  for (let index = 0; index < 45; index++) await assign(staff, staff, `Task ${index}.`);
  const page = await open(staff);
  await expectGroups(page, { 'No date': 45 });
  await expect(circle(page, 'Task 19.')).toBeAttached();
  await dashboard(page).evaluate((list) => list.scrollBy(0, 100));
  const listed = [];
  page.on('request', (request) => request.url().includes('/tasks?') && listed.push(request.url()));

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(dashboard(page)).toBeHidden();
  await assign(agency.manager, staff, 'Meanwhile', { due_date: LONG_AGO });
  await expect(page.getByRole('tab', { name: /Alerts.*1/ })).toBeVisible();
  expect(listed).toEqual([]);

  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(circle(page, 'Meanwhile')).toBeVisible();
  expect(await dashboard(page).evaluate((list) => list.scrollTop)).toBe(100);
});
