import { button, expect, shown, test } from './fixtures';
import { saveUnanswered } from './unanswered';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

async function pick(page, field, ...names) {
  await button(page, field).click();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
}

const addTask = ({ manager }, project, assignees, fields) =>
  manager.create('/tasks', {
    title: 'Proofs',
    project_id: project.id,
    assignee_ids: assignees.map(({ id }) => id),
    ...fields,
  });

test('a manager creates a project with every field, and adds a task from its tab', async ({
  agency,
  open,
}) => {
  const { manager, staff, client } = agency;
  const page = await open(manager, '/projects');
  await button(page, 'Create the first project').click();
  await page.getByLabel('Name').fill('Mall opening');
  await page.getByLabel('Budget').fill('5,000');
  await page.getByLabel('Start date').fill('2030-03-10');
  await page.getByLabel('End date').fill('2030-03-09');
  await button(page, 'Save').click();
  await expect(shown(page, '5,000 could mean 5.000 or 5000.')).toBeVisible();

  await page.getByLabel('Budget').fill('٤٢٠٠٫٥');
  await expect(shown(page, '5,000 could mean')).toBeHidden();
  await button(page, 'Save').click();
  await expect(shown(page, 'The end date cannot be before the start date.')).toBeVisible();
  await page.getByLabel('End date', { exact: true }).fill('2030-04-01');
  await page.getByRole('radio', { name: 'Planned' }).click();
  await pick(page, 'Team members', staff.name);
  await pick(page, 'Client members', client.name);
  await button(page, 'Save').click();

  await expect(page.getByLabel('Remaining: KWD 4,200.500')).toBeVisible();
  await expect(shown(page, '10 Mar 2030 – 1 Apr 2030')).toBeVisible();
  expect(await client.list('/projects')).toMatchObject([{ status: 'planned' }]);
  expect(await staff.list('/projects')).toMatchObject([{ name: 'Mall opening' }]);

  await tab(page, 'Tasks').click();
  await button(page, 'Add a task').click();
  await expect(button(page, /Project.*Mall opening/)).toBeVisible();
});

test('the list shows spending and counts, filters by status and searches', async ({
  agency,
  open,
}) => {
  const { manager, staff } = agency;
  const spend = async (project, amount) => {
    const fields = { amount, category: 'Print', spent_on: '2020-01-01', project_id: project.id };
    await manager.act(`/expenses/${(await manager.create('/expenses', fields)).id}/approve`);
  };
  const over = await agency.project([staff], { name: 'حملة الإعلان' });
  await spend(over, '1000.001');
  await spend(await agency.project([], { name: 'Pitch', budget: '0' }), '1');
  await agency.project([], { name: 'Expo booth', status: 'planned' });
  await addTask(agency, over, [staff], { title: 'Late proofs', due_date: '2020-01-01' });
  await addTask(agency, over, [staff], { title: 'Undated brief' });

  const page = await open(manager, '/projects?status=planned');
  await expect(button(page, /Expo booth/)).toContainText('No tasks yet');
  await expect(button(page, /Pitch/)).toBeHidden();
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(button(page, /Pitch/)).toContainText('Over budget');
  await expect(button(page, /Pitch/)).not.toContainText('%');

  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('اعلان');
  await expect(button(page, /Pitch/)).toBeHidden();
  const card = button(page, /حملة الإعلان/);
  await expect(card).toContainText('2 open · 1 overdue');
  await expect(card.getByText('100%')).toHaveCSS('color', 'rgb(186, 26, 26)');

  await card.click();
  await button(page, 'Overdue: 1').click();
  await expect(shown(page, 'Late proofs')).toBeVisible();
  await expect(shown(page, 'Undated brief')).toBeHidden();
});

test('removing members and ending a project say what becomes of open tasks', async ({
  agency,
  open,
}) => {
  const { manager, staff } = agency;
  const huda = await agency.hire('staff', 'Huda Sami');
  const project = await agency.project([staff, huda]);
  for (const assignees of [[staff, huda], [huda], [manager]]) {
    await addTask(agency, project, assignees);
  }
  const stored = () => manager.read(`/projects/${project.id}`);
  const page = await open(manager, `/projects/${project.id}`);
  const question = page.getByRole('alertdialog');

  await button(page, 'Edit project').click();
  for (const { name } of [staff, huda, manager]) await button(page, `Clear ${name}`).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'The person who created the project stays a member.')).toBeVisible();
  await pick(page, 'Team members', manager.name);
  await button(page, 'Save').click();
  await expect(question).toContainText('They will be taken off 2 open tasks.');
  await button(page, 'Cancel').click();
  expect((await stored()).members).toHaveLength(3);
  await button(page, 'Save').click();
  await button(page, 'Remove').click();

  await button(page, 'Change status: Active').click();
  await page.getByRole('checkbox', { name: 'Completed' }).click();
  await expect(question).toContainText('It has 3 open tasks, which will stay open.');
  await button(page, 'Complete project').click();
  await expect(button(page, 'Change status: Completed')).toBeVisible();
  await expect.poll(stored).toMatchObject({ status: 'completed', members: [{ id: manager.id }] });
});

test('a stale save says so, keeps what was typed and undoes nobody’s change', async ({
  agency,
  open,
}) => {
  const { admin, manager, staff, client } = agency;
  const huda = await agency.hire('staff', 'Huda Sami');
  const path = `/projects/${(await agency.project([staff])).id}`;
  const page = await open(manager, path);
  await button(page, 'Edit project').click();
  await page.getByLabel('Name').fill('Winter campaign');
  await pick(page, 'Client members', client.name);
  await admin.edit(path, { budget: '2000', member_ids: [huda.id], version: 1 });

  await button(page, 'Save').click();
  await expect(shown(page, 'Someone else saved this project first.')).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('Winter campaign');
  await expect(page.getByRole('textbox', { name: 'Budget' })).toHaveValue('2000.000');
  await expect(button(page, `Clear ${client.name}`)).toBeVisible();

  const sending = page.waitForRequest((request) => request.method() === 'PATCH');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Winter campaign' })).toBeVisible();
  expect((await sending).postDataJSON()).toEqual({
    name: 'Winter campaign',
    member_ids: expect.any(Array),
    version: 2,
  });
  const { members } = await admin.read(path);
  expect(members.map(({ id }) => id).sort()).toEqual([manager.id, huda.id, client.id].sort());
});

test('acceptance 10: a client has no expenses or assets, and only their projects', async ({
  agency,
  open,
}) => {
  const { manager, staff, client } = agency;
  const theirs = await agency.project([client, staff], { name: 'Coffee rebrand' });
  await agency.project([staff], { name: 'Bank report' });
  await addTask(agency, theirs, [staff], { client_visible: true });
  for (const title of ['Costs', 'Sketches', 'Notes']) {
    await addTask(agency, theirs, [staff], { title });
  }

  const page = await open();
  await page.getByLabel('Email').fill(client.email);
  await button(page, 'Send me a code').click();
  await page.getByRole('textbox', { name: 'Code' }).fill('123456');
  await button(page, 'Sign in').click();
  await tab(page, 'More').click();
  await expect(button(page, 'Meetings')).toBeVisible();
  await expect(shown(page, /Expenses|Assets/)).toHaveCount(0);

  await tab(page, 'Projects').click();
  const card = button(page, /Coffee rebrand.*open/);
  await expect(card).toContainText('1 open');
  await expect(shown(page, /Bank report|%/)).toHaveCount(0);
  await expect(button(page, 'New project')).toHaveCount(0);

  await card.click();
  await expect(button(page, 'Open tasks: 1')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(['Overview', 'Tasks', 'Meetings', 'Files']);
  await expect(shown(page, /KWD|Budget|1,000/)).toHaveCount(0);
  await expect(button(page, /Edit project|Change status/)).toHaveCount(0);

  await manager.edit(`/projects/${theirs.id}`, { member_ids: [staff.id], version: 1 });
  await expect(shown(page, 'Coffee rebrand')).toHaveCount(0);
});

test('a project corrected after a lost answer is saved once, as last typed', async ({
  agency,
  open,
}) => {
  const { manager, client } = agency;
  const page = await open(manager, '/projects/new');
  await page.getByLabel('Name').fill('Expo');
  await page.getByRole('textbox', { name: 'Budget' }).fill('100');
  await saveUnanswered(page, `${agency.url}/projects?*`);
  await page.getByLabel('Name').fill('Expo booth');
  await pick(page, 'Client members', client.name);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Expo booth' })).toBeVisible();
  expect(await manager.list('/projects')).toHaveLength(1);
  expect(await client.list('/projects')).toMatchObject([{ name: 'Expo booth' }]);
});

for (const [state, change] of Object.entries({
  demoted: { role: 'staff' },
  deactivated: { active: false },
})) {
  test(`a creator who was ${state} can be removed`, async ({ agency, open }) => {
    const { admin, manager, staff } = agency;
    const path = `/projects/${(await agency.project([staff])).id}`;
    await admin.edit(`/users/${manager.id}`, change);
    const page = await open(admin, path);
    await button(page, 'Edit project').click();
    await button(page, new RegExp(`^Clear ${manager.name}`)).click();
    await button(page, 'Save').click();
    await button(page, 'Remove').click();
    await expect(shown(page, /^Saved$/)).toBeVisible();
    expect((await admin.read(path)).members).toMatchObject([{ id: staff.id }]);
  });
}

test("a search survives a visit to a project, and gives way to the dashboard's link", async ({
  agency,
  open,
}) => {
  await agency.project([], { name: 'Pitch', status: 'active' });
  await agency.project([], { name: 'Expo booth', status: 'active' });
  const page = await open(agency.manager, '/projects?status=active');
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('expo');
  await expect(button(page, /Pitch/)).toBeHidden();
  await button(page, /Expo booth/).click();
  await button(page, 'Back').click();
  await expect(page.getByRole('searchbox')).toHaveValue('expo');

  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await button(page, 'Active projects: 2').click();
  await expect(button(page, /Pitch/)).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeHidden();
});
