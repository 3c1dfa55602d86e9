import { button, expect, shown, test } from './fixtures';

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
