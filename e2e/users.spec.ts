import { button, expect, shown, test } from './fixtures';
import { saveUnanswered } from './unanswered';

test('an admin invites a person, changes their role and deactivates them', async ({
  agency,
  open,
}) => {
  const page = await open(agency.admin, '/users');
  await button(page, 'Invite someone').click();
  await page.getByLabel('Email').fill('Manager@example.com');
  await page.getByLabel('Name').fill('Huda Sami');
  await button(page, 'Send invitation').click();
  await expect(shown(page, 'This address has already been invited.')).toBeVisible();

  await page.getByLabel('Email').fill('huda@example.com');
  await button(page, 'Send invitation').click();
  await button(page, /Huda Sami/).click();
  const hudasPage = await open(await agency.guest.signIn('huda@example.com'), '/more');

  await page.getByRole('radio', { name: 'Manager' }).click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await button(page, 'Save').click();
  await button(page, 'Deactivate').click();
  await expect(button(page, /Huda Sami/)).toContainText('Deactivated');
  await expect(button(hudasPage, 'Send me a code')).toBeVisible();
  expect(await agency.admin.list('/users?q=huda')).toMatchObject([
    { role: 'manager', active: false },
  ]);
});

test('leaving a changed form asks first', async ({ agency, open }) => {
  const page = await open(agency.admin, '/users');
  await button(page, 'Invite someone').click();
  await page.getByLabel('Name').fill('Huda');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Name')).toHaveValue('Huda');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Users' })).toBeVisible();
});

test('an invitation retried after a lost answer is corrected, unless its address changed', async ({
  agency,
  open,
}) => {
  const page = await open(agency.admin, '/users/new');
  const invited = (q) => agency.admin.list(`/users?q=${q}`);
  await page.getByLabel('Email').fill('huda@example.com');
  await page.getByLabel('Name').fill('Huda');
  await saveUnanswered(page, `${agency.url}/users`, 'Send invitation');
  await page.getByLabel('Name').fill('Huda Sami');
  await button(page, 'Save and add another').click();
  await expect(page.getByLabel('Name')).toHaveValue('');
  expect(await invited('huda')).toMatchObject([{ name: 'Huda Sami' }]);

  await page.getByLabel('Email').fill('zeina@example.con');
  await page.getByLabel('Name').fill('Zeina');
  await saveUnanswered(page, `${agency.url}/users`, 'Send invitation');
  await page.getByLabel('Email').fill('zeina@example.com');
  await button(page, 'Send invitation').click();
  await expect(shown(page, 'Your earlier try was saved after all')).toBeVisible();
  expect(await invited('zeina')).toMatchObject([{ email: 'zeina@example.con' }]);
  await button(page, 'Send invitation').click();
  await expect.poll(() => invited('zeina@example.com')).toHaveLength(1);
});

test('renaming a person undoes nothing that another admin changed', async ({ agency, open }) => {
  const { admin, staff } = agency;
  const page = await open(admin, '/users');
  await button(page, new RegExp(staff.name)).click();
  await page.getByLabel('Name').fill('Huda Sami');
  await admin.edit(`/users/${staff.id}`, { role: 'client', active: false });
  await button(page, 'Save').click();
  await expect(shown(page, /^Saved$/)).toBeVisible();
  expect(await admin.read(`/users/${staff.id}`)).toMatchObject({
    name: 'Huda Sami',
    role: 'client',
    active: false,
  });
});
