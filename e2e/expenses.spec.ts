import { spend } from '../backend/test/expenses';
import { button, expect, shown, test } from './fixtures';
import { saveUnanswered } from './unanswered';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const figure = (page, name) => page.getByRole('group', { name });

test('acceptance 2: approving one of two expenses leaves 850.000, live for a second person', async ({
  agency,
  open,
}) => {
  const page = await open(agency.manager, '/projects/new');
  await field(page, 'Name').fill('Ramadan campaign');
  await field(page, 'Budget').fill('1,000.000');
  await button(page, 'Save').click();
  await expect(figure(page, 'Remaining: KWD 1,000.000')).toBeVisible();
  const [project] = await agency.admin.list('/projects');
  const beside = await open(agency.admin, `/projects/${project.id}`);
  await expect(figure(beside, 'Remaining: KWD 1,000.000')).toBeVisible();

  await page.getByRole('tab', { name: 'Expenses' }).click();
  await button(page, 'Record an expense').first().click();
  await field(page, 'Amount').fill('150');
  await field(page, 'Category').fill('Printing');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Amount')).toHaveValue('');
  await field(page, 'Amount').fill('150.000');
  await field(page, 'Category').fill('Radio');
  await button(page, 'Save').click();
  await expect(figure(beside, 'Pending: 300.000')).toBeVisible();

  await button(page, /^Printing/).click();
  await expect(shown(page, 'Approving leaves KWD 850.000 of the budget.')).toBeVisible();
  await button(page, 'Approve').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Overview' }).click();
  for (const each of [page, beside]) {
    await expect(figure(each, /^Spent.*: 150\.000$/)).toBeVisible();
    await expect(figure(each, 'Remaining: KWD 850.000')).toBeVisible();
  }
});

test('an amount is read in any digits, and a receipt goes with the expense', async ({
  agency,
  open,
}) => {
  const page = await open(agency.staff, '/expenses');
  await expect(shown(page, 'No expenses have been recorded yet.')).toBeVisible();
  await button(page, 'Record an expense').first().click();
  await field(page, 'Amount').fill('12.3456');
  await button(page, 'Save').click();
  await expect(shown(page, 'Use at most 3 decimals.')).toBeVisible();

  await field(page, 'Amount').fill('١٢٫٥٠٠');
  await field(page, 'Category').fill('Courier');
  await field(page, 'Vendor').fill('Pearl Express');
  await field(page, 'Notes').fill('Proofs to the client');
  await button(page, 'Attach files').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Document').click(),
  ]);
  const uploaded = page.waitForResponse((response) => response.url().endsWith('/files'));
  await chooser.setFiles('frontend/assets/icon.png');
  await uploaded;
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(button(page, /^Courier/)).toContainText('KWD 12.500');

  const managers = await open(agency.manager, '/inbox');
  await button(managers, /^KWD 12.500/).click();
  await expect(managers.getByRole('dialog')).toContainText(/Pearl Express.*Proofs to the client/);
  await button(managers, /icon\.png/).click();
  await expect(managers.getByRole('heading', { name: 'icon.png' })).toBeVisible();
});

test('a rejected expense says who and why, and is corrected', async ({ agency, open }) => {
  const { id } = await spend(agency.staff);
  await spend(agency.staff, { category: 'Radio' });
  await agency.manager.act(`/expenses/${id}/reject`, { reason: 'The invoice says 105' });
  const page = await open(agency.staff, '/expenses');
  await page.getByRole('radio', { name: 'Rejected' }).click();
  await expect(button(page, /KWD 150.000/)).toHaveText([/^Printing/]);
  await button(page, /^Printing/).click();
  await expect(shown(page, /^Dana Adel · /)).toBeVisible();
  await expect(shown(page, 'The invoice says 105')).toBeVisible();
  await expect(button(page, 'Reset')).toHaveCount(0);

  await button(page, 'Correct and resubmit').click();
  await field(page, 'Amount').fill('105');
  await button(page, 'Save and resubmit').click();
  await expect(shown(page, 'KWD 105.000')).toBeVisible();
  await expect(shown(page, /^Pending$/)).toBeVisible();
  await expect(shown(page, 'The invoice says 105')).toBeHidden();
});

test('a manager resets an approved expense, and an edit that lost a race keeps both changes', async ({
  agency,
  open,
}) => {
  const { manager, staff } = agency;
  const path = `/expenses/${(await spend(staff)).id}`;
  await manager.act(`${path}/approve`);
  const page = await open(manager, path);
  await button(page, 'Reset').click();
  await expect(button(page, 'Edit')).toHaveCount(0);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Reset' }).click();
  await expect(shown(page, 'The expense is pending again')).toBeVisible();

  await button(page, 'Edit').click();
  await field(page, 'Vendor').fill('Dhow');
  await staff.edit(path, { version: (await staff.read(path)).version, amount: '175' });
  await button(page, 'Save').click();
  await expect(shown(page, /Someone else changed this first/)).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('175.000');
  await button(page, 'Save').click();
  await expect(shown(page, 'KWD 175.000')).toBeVisible();
  expect(await staff.read(path)).toMatchObject({ amount: '175.000', vendor: 'Dhow' });
});

test('an expense corrected after a lost answer is saved once, as last typed', async ({
  agency,
  open,
}) => {
  const page = await open(agency.staff, '/expenses/new');
  await field(page, 'Amount').fill('125');
  await field(page, 'Category').fill('Courier');
  await saveUnanswered(page, `${agency.url}/expenses`);
  await field(page, 'Amount').fill('12.5');
  await button(page, 'Save').click();
  await expect(shown(page, /^Saved$/)).toBeVisible();
  expect(await agency.staff.list('/expenses')).toMatchObject([{ amount: '12.500' }]);
});
