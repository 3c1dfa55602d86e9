import { button, expect, shown, test } from './fixtures';

const small = { viewport: { width: 320, height: 640 } };

/** The text's first letter lies inside the element that shows it. */
const startShows = (text) =>
  text.evaluate((element) => {
    const letter = document.createRange();
    letter.setStart(element.firstChild, 0);
    letter.setEnd(element.firstChild, 1);
    const [{ left, right }, box] = [letter, element].map((each) => each.getBoundingClientRect());
    return left >= box.left - 1 && right <= box.right + 1;
  });

for (const [locale, name] of [
  ['ar', 'Ramadan campaign for the Gulf Road seafront and the airport'],
  ['en', 'حملة رمضان للواجهة البحرية على شارع الخليج العربي ومبنى المطار'],
]) {
  test(`a row cuts a long name of the other script at its end (${locale})`, async ({
    agency,
    open,
  }) => {
    const { manager } = agency;
    const { id: project_id } = await agency.project([], { name });
    await manager.create('/expenses', {
      amount: '1',
      category: 'Taxi',
      spent_on: '2030-01-01',
      project_id,
    });
    await manager.create('/meetings', {
      title: 'Review',
      participant_ids: [],
      held_at: '2030-01-01T09:00:00Z',
      project_id,
    });
    for (const path of ['/expenses', '/meetings']) {
      const page = await open(manager, path, { locale, ...small });
      expect(await startShows(shown(page, name)), path).toBe(true);
    }
  });

  test(`a project's five tabs fit the smallest phone (${locale})`, async ({ agency, open }) => {
    const { id } = await agency.project();
    const page = await open(agency.manager, `/projects/${id}`, { locale, ...small });
    await expect(page.getByRole('tab').nth(4)).toBeInViewport({ ratio: 0.99 });
  });
}

test("a project's tasks do not repeat its name", async ({ agency, open }) => {
  const { manager } = agency;
  const { id, name } = await agency.project();
  await manager.create('/tasks', { title: 'Proofs', project_id: id, assignee_ids: [manager.id] });
  const page = await open(manager, `/projects/${id}`);
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await expect(page.getByRole('button', { name: /^Proofs/ })).not.toContainText(name);
});

test('a question that quotes the other script keeps its own direction', async ({
  agency,
  open,
}) => {
  const { staff } = agency;
  const { id } = await staff.create('/meetings', {
    title: 'Review',
    held_at: '2030-01-01T09:00:00Z',
    participant_ids: [],
  });
  await staff.create(`/meetings/${id}/items`, { text: 'اعتماد الشعار' });
  const page = await open(staff, `/meetings/${id}`);
  await button(page, 'Approve').click();
  await expect(shown(page, 'Only a manager can reverse this.')).toHaveCSS('direction', 'ltr');
});
