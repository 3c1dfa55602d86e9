import { button, expect, shown, test } from './fixtures';
import { assign, expectTasks, loseNextAnswer, offlineBanner, tab } from './task-helpers';

const option = (page, name) => page.getByRole('dialog').getByRole('checkbox', { name });

async function pick(page, field, name) {
  await button(page, field).click();
  await option(page, name).click();
}

test('acceptance 5: the Open and Closed tabs show one task each', async ({ agency, open }) => {
  const { staff } = agency;
  await assign(staff, [staff], 'Storyboard');
  const done = await assign(staff, [staff], 'Moodboard');
  await staff.act(`/tasks/${done.id}/close`);

  const page = await open(staff, '/tasks');
  await expectTasks(page, ['Storyboard']);
  await tab(page, 'Closed').click();
  await expectTasks(page, ['Moodboard']);
  await tab(page, 'Open').click();
  await expectTasks(page, ['Storyboard']);
});

test('filters combine, survive a visit to a task and give way to a link', async ({
  agency,
  open,
}) => {
  const { manager, staff } = agency;
  const { id: project_id } = await agency.project([staff]);
  await assign(manager, [staff], 'Late proofs', { project_id, due_date: '2020-01-01' });
  await assign(manager, [manager], 'Late invoice', { project_id, due_date: '2020-01-02' });
  await assign(manager, [staff], 'Late errand', { due_date: '2020-01-03' });
  await assign(manager, [staff], 'Captions', { project_id });

  const page = await open(manager, '/tasks?assignee_id=nonsense');
  await expectTasks(page, ['Late proofs', 'Late invoice', 'Late errand', 'Captions']);
  await pick(page, 'Assignee', staff.name);
  await pick(page, 'Project', 'Campaign');
  await expectTasks(page, ['Late proofs', 'Captions']);
  await pick(page, 'Due', 'Overdue');
  await expectTasks(page, ['Late proofs']);

  await button(page, /^Late proofs/).click();
  await button(page, 'Back').click();
  await tab(page, 'Dashboard').click();
  await tab(page, 'Tasks').click();
  await expectTasks(page, ['Late proofs']);
  await button(page, 'Clear Campaign').click();
  await expectTasks(page, ['Late proofs', 'Late errand']);

  await tab(page, 'Dashboard').click();
  await button(page, 'My open tasks: 1').click();
  await expect(button(page, 'Clear Assigned to me')).toBeVisible();
  await expect(button(page, /^Clear /)).toHaveCount(1);
  await expectTasks(page, ['Late invoice']);
});

test("the dashboard's search finds Arabic however it is spelled", async ({ agency, open }) => {
  const { staff } = agency;
  for (const title of ['مراجعة الإعلان', 'حملة رمضان']) await assign(staff, [staff], title);
  const page = await open(staff);
  await button(page, 'Search tasks').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.getByRole('searchbox').fill('اعلان');
  await expectTasks(page, ['مراجعة الإعلان']);
  await page.getByRole('searchbox').fill('حمله');
  await expectTasks(page, ['حملة رمضان']);
  await button(page, 'Close search').click();
  await expectTasks(page, ['مراجعة الإعلان', 'حملة رمضان']);
});

test('a manager brings someone into the project, saves and adds another', async ({
  agency,
  open,
}) => {
  const { manager, staff, client } = agency;
  const project = await agency.project([client]);
  const page = await open(manager, `/tasks?project_id=${project.id}`);
  await button(page, 'New task').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['This is required.', 'Choose at least one.']);

  await page.getByLabel('Title').fill('Proofs');
  await page.getByRole('switch', { name: 'Share with client' }).click();
  await expect(shown(page, 'its whole thread')).toBeVisible();
  await button(page, 'Assignees').click();
  await expect(option(page, client.name)).toBeVisible();
  await expect(option(page, staff.name)).toBeHidden();
  await page.getByRole('radio', { name: 'Add someone to the project' }).click();
  await option(page, staff.name).click();
  await button(page, 'Add').click();
  await expect(option(page, staff.name)).toBeChecked();
  await button(page, 'Done').click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('radio', { name: 'High' }).click();
  await button(page, 'Save and add another').dblclick();
  await expect(page.getByLabel('Title')).toHaveValue('');

  await page.getByLabel('Title').fill('Invoice');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expectTasks(page, ['Proofs', 'Invoice']);
  const both = { priority: 'high', due_date: expect.any(String), assignees: [{ id: staff.id }] };
  expect(await staff.list('/tasks')).toMatchObject([
    { ...both, title: 'Proofs', client_visible: true },
    { ...both, title: 'Invoice', client_visible: false },
  ]);
});

test('a save retried after a lost answer makes one task, as last typed', async ({
  agency,
  open,
}) => {
  const { manager, staff } = agency;
  const page = await open(manager, '/tasks/new');
  await page.getByLabel('Title').fill('Proofs');
  await pick(page, 'Assignees', staff.name);
  await button(page, 'Done').click();
  await loseNextAnswer(page, `${agency.url}/tasks`);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByLabel('Title').fill('Final proofs');
  await expect(offlineBanner(page)).toBeHidden();
  await button(page, 'Save').click();
  await expect(shown(page, /^Saved$/)).toBeVisible();
  expect(await manager.list('/tasks')).toMatchObject([{ title: 'Final proofs' }]);
  expect(await staff.list('/notifications')).toHaveLength(1);
});

test('an edit that comes second says so, keeps both edits and saves again', async ({
  agency,
  open,
}) => {
  const { admin, manager, staff } = agency;
  const task = await assign(manager, [manager], 'Proofs');
  const page = await open(manager, `/tasks/${task.id}`);
  await button(page, 'Edit task').click();
  await page.getByLabel('Title').fill('My title');
  await pick(page, 'Assignees', staff.name);
  await button(page, 'Done').click();

  const refreshed = page.waitForResponse(`${agency.url}/tasks/${task.id}`);
  await admin.edit(`/tasks/${task.id}`, {
    version: task.version,
    title: 'Their title',
    description: 'Their brief',
    assignee_ids: [manager.id, admin.id],
  });
  await refreshed;
  await button(page, 'Save').click();
  await expect(shown(page, 'first and changed: Title, Description, Assignees')).toBeVisible();
  await expect(shown(page, 'They saved: Their title')).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('My title');
  await expect(page.getByLabel('Description')).toHaveValue('Their brief');

  const [request] = await Promise.all([
    page.waitForRequest((each) => each.method() === 'PATCH'),
    button(page, 'Save').click(),
  ]);
  expect(request.postDataJSON()).toEqual({
    version: 2,
    title: 'My title',
    assignee_ids: expect.arrayContaining([manager.id, admin.id, staff.id]),
  });
  await expect(page.getByRole('heading', { name: 'My title' })).toBeVisible();
  await expect(shown(page, 'Their brief')).toBeVisible();
});

test('a task with a deactivated assignee is edited, moved and reassigned', async ({
  agency,
  open,
}) => {
  const { admin, manager, staff, client } = agency;
  const leaver = await agency.hire('staff', 'Huda Sami');
  const { id: project_id } = await agency.project([leaver, client]);
  await agency.project([staff], { name: 'Rebrand' });
  const task = await assign(manager, [leaver], 'Proofs', { project_id, client_visible: true });
  await admin.edit(`/users/${leaver.id}`, { active: false });

  const page = await open(manager, `/tasks/${task.id}`);
  await expect(shown(page, 'Huda (deactivated)')).toBeVisible();
  await button(page, 'Edit task').click();
  await page.getByLabel('Title').fill('Final proofs');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Final proofs' })).toBeVisible();

  await button(page, 'Edit task').click();
  await pick(page, /^Project/, 'Rebrand');
  await expect(page.getByRole('switch')).not.toBeChecked();
  await expect(shown(page, 'Moving a task turns sharing off')).toBeVisible();
  await button(page, 'Clear Huda Sami (deactivated)').click();
  await pick(page, 'Assignees', staff.name);
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(shown(page, /assigned the task to/)).toBeVisible();
  expect(await staff.read(`/tasks/${task.id}`)).toMatchObject({
    project: { name: 'Rebrand' },
    client_visible: false,
    assignees: [{ id: staff.id }],
  });
});

test('a task whose only assignee left the project is still edited', async ({ agency, open }) => {
  const { manager, staff } = agency;
  const { id: project_id, version } = await agency.project([staff]);
  const task = await assign(manager, [staff], 'Proofs', { project_id });
  await manager.edit(`/projects/${project_id}`, { member_ids: [manager.id], version });

  const page = await open(manager, `/tasks/${task.id}`);
  await button(page, 'Edit task').click();
  await page.getByLabel('Title').fill('Final proofs');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Final proofs' })).toBeVisible();
  expect(await manager.read(`/tasks/${task.id}`)).toMatchObject({ assignees: [] });
});
