import { button, expect, shown, test } from './fixtures';
import { assign } from './task-helpers';

/** About what an open keyboard leaves of a small phone. */
const short = { viewport: { width: 320, height: 360 } };

test('a refused save brings its first fault into view, typed or picked', async ({
  agency,
  open,
}) => {
  const page = await open(agency.manager, '/tasks/new', short);
  await page.getByLabel('Title').fill('Proofs');
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose at least one.')).toBeInViewport();

  await page.goto(`${agency.url}/app/projects/new`);
  await page.getByLabel('Start date').fill('2030-03-10');
  await page.getByLabel('End date').fill('2030-03-09');
  await page.getByLabel('Budget').fill('10');
  await button(page, 'Save').click();
  await expect(shown(page, 'This is required.')).toBeInViewport();
  await page.getByLabel('Name').fill('Mall opening');
  await button(page, 'Save').click();
  await expect(shown(page, 'The end date cannot be before')).toBeInViewport();
});

test('a link to a form opens it only for someone who may save it', async ({ agency, open }) => {
  const { manager, staff } = agency;
  const { id: project_id } = await agency.project([staff]);
  const day = '2030-01-01';
  const task = await assign(manager, [staff], 'Proofs', { project_id });
  const meeting = await manager.create('/meetings', {
    title: 'Review',
    participant_ids: [],
    held_at: `${day}T09:00:00Z`,
    project_id,
  });
  const expense = await manager.create('/expenses', {
    amount: '1',
    category: 'Taxi',
    spent_on: day,
    project_id,
  });
  const asset = await manager.create('/assets', {
    name: 'Camera',
    category: 'Cameras',
    tag: 'C1',
    purchase_date: day,
    cost: '1',
    condition: 'new',
  });
  const page = await open(staff);
  for (const path of [
    `projects/${project_id}/edit`,
    `tasks/${task.id}/edit`,
    `meetings/${meeting.id}/edit`,
    `meetings/${meeting.id}/item`,
    `expenses/${expense.id}/edit`,
    `assets/${asset.id}/edit`,
  ]) {
    await page.goto(`${agency.url}/app/${path}`);
    await expect(shown(page, 'There is no such page.'), path).toBeVisible();
  }
});

test('a form keeps what was typed when its record is locked meanwhile', async ({
  agency,
  open,
}) => {
  const { manager, staff } = agency;
  const { id } = await staff.create('/expenses', {
    amount: '1',
    category: 'Taxi',
    spent_on: '2030-01-01',
  });
  const page = await open(staff, `/expenses/${id}/edit`);
  await page.getByLabel('Notes').fill('To the airport');
  const reloaded = page.waitForResponse(
    async (answer) =>
      answer.url().endsWith(`/expenses/${id}`) && (await answer.json()).status === 'approved',
  );
  await manager.act(`/expenses/${id}/approve`);
  await reloaded;
  await button(page, 'Save').click();
  await expect(
    page
      .getByRole('alert')
      .filter({ hasText: /approved|changed/i })
      .first(),
  ).toBeVisible();
  await expect(page.getByLabel('Notes')).toHaveValue('To the airport');
});

test('a picker tells an empty list from a failed search, and its field counts the chosen', async ({
  agency,
  open,
}) => {
  const { manager, staff } = agency;
  const page = await open(manager, '/tasks/new');
  await button(page, 'Project').click();
  await expect(shown(page, 'No projects yet.')).toBeVisible();
  await page.getByRole('searchbox').fill('mall');
  await expect(shown(page, 'Nothing matches.')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Assignees').click();
  for (const { name } of [manager, staff]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
  await expect(button(page, 'Assignees')).toContainText('2 chosen');
});

test('an earlier toast gives way to a sheet and to a failure', async ({ agency, open }) => {
  const page = await open(agency.manager, '/tasks/new');
  async function saveAnother() {
    await page.getByLabel('Title').fill('Proofs');
    await button(page, 'Save and add another').click();
  }
  await button(page, 'Assignees').click();
  await page.getByRole('checkbox', { name: agency.staff.name }).click();
  await button(page, 'Done').click();
  // With the page's timers held, no toast leaves by itself.
  await page.evaluate(() => {
    const { setTimeout: later } = window;
    window.setTimeout = (work, ms, ...rest) => (ms === 4000 ? 0 : later(work, ms, ...rest));
  });

  await saveAnother();
  await expect(shown(page, 'Saved')).toBeVisible();
  await button(page, 'Project').click();
  await expect(shown(page, 'Saved')).toBeHidden();
  await button(page, 'Done').click();

  await saveAnother();
  await expect(shown(page, 'Saved')).toBeVisible();
  await page.context().setOffline(true);
  await saveAnother();
  await expect(shown(page, 'You are offline, so this was not sent.')).toBeVisible();
  await expect(shown(page, 'Saved')).toBeHidden();
});
