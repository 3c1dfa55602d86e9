import { circle, count, dashboard, expectGroups } from './dashboard-page';
import { button, expect, shown, test } from './fixtures';

async function signIn(page, agency, email) {
  await page.getByLabel('Email').fill(email);
  await button(page, 'Send me a code').click();
  let code;
  await expect(async () => {
    const { mails } = await agency.guest.read('/demo/outbox');
    const texts = mails.filter(({ to }) => to === email).map(({ text }) => text);
    [code] = /\b\d{6}\b/.exec(texts.join('\n'));
  }).toPass();
  await page.getByLabel('Code', { exact: true }).fill(code);
  await button(page, 'Sign in').click();
}

test('acceptance 1: a newly invited person signs in to zeros and prompts', async ({
  agency,
  open,
}) => {
  const email = 'huda@example.com';
  await agency.admin.create('/users', { email, name: 'Huda Sami', role: 'staff' });
  await agency.project([agency.staff]);
  const page = await open();
  await signIn(page, agency, email);

  await expect(page.getByRole('heading', { name: /^Good \w+, Huda$/ })).toBeVisible();
  for (const label of ['My open tasks', 'Overdue', 'Active projects', 'Awaiting my approval']) {
    await expect(count(page, label, 0)).toBeVisible();
  }
  await expect(shown(page, /^No tasks yet/)).toBeVisible();
  await expect(button(page, 'Add a task')).toBeVisible();
  await dashboard(page).getByRole('tab', { name: 'Budget and spent' }).click();
  await expect(shown(page, 'Budgets appear here once you are on a project.')).toBeInViewport();
});

test('a manager creates a project and assigns a task, and its assignee closes it', async ({
  agency,
  open,
}) => {
  const manager = await open();
  async function pick(field, name) {
    await button(manager, field).click();
    await manager.getByRole('dialog').getByRole('checkbox', { name }).click();
  }
  await signIn(manager, agency, agency.manager.email);
  await manager.getByRole('tab', { name: 'Projects' }).click();
  await button(manager, 'Create the first project').click();
  await manager.getByLabel('Name', { exact: true }).fill('Spring fair');
  await manager.getByRole('textbox', { name: 'Budget' }).fill('1000');
  await pick('Team members', 'Yousef Khaled');
  await button(manager, 'Done').click();
  await button(manager, 'Save').click();

  await manager.getByRole('tab', { name: 'Tasks' }).click();
  await button(manager, 'New task').first().click();
  await manager.getByLabel('Title').fill('Book the hall');
  await pick('Assignees', 'Yousef Khaled');
  await button(manager, 'Done').click();
  await button(manager, 'Save').click();
  await expect(button(manager, /^Book the hall/)).toBeVisible();

  const staff = await open();
  await signIn(staff, agency, agency.staff.email);
  await expectGroups(staff, { 'No date': 1 });
  await expect(count(staff, 'Active projects', 1)).toBeVisible();
  await expect(button(staff, /^Book the hall/)).toContainText('Spring fair');
  await circle(staff, 'Book the hall').click();

  await expect(shown(staff, 'Nothing is pending. You are all caught up.')).toBeVisible();
  await expect(button(manager, /^Book the hall/)).toBeHidden();
  expect(await agency.manager.list('/tasks')).toMatchObject([{ status: 'closed' }]);
});
