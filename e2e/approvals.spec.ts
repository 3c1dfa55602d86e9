import { propose, spend } from '../backend/test/expenses';
import { button, expect, shown, test } from './fixtures';

const approve = (page, what) => button(page, new RegExp(`^Approve: .*${what}`));
const reject = (page, what) => button(page, new RegExp(`^Reject: .*${what}`));
const statusOf = async (agency, { id }) => (await agency.manager.read(`/expenses/${id}`)).status;

/** Holds the page's next matching request until the returned function is called. */
async function hold(page, path) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(path, (route) => released.then(() => route.continue()), { times: 1 });
  return release;
}

/** Opens a screen and waits until its live connection is up. */
async function openLive(open, person, path) {
  const page = await open(person, path);
  const ready = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await page.reload();
  await ready;
  return page;
}

/** Opens a screen that hears of nobody else's changes. */
async function openDeaf(open, person, path) {
  const page = await open(person, path);
  await page.routeWebSocket('**/events', () => {});
  await page.reload();
  await page.waitForLoadState('networkidle');
  return page;
}

test('one tap approves before the server answers, and Undo brings the row back', async ({
  agency,
  open,
}) => {
  const { id: project_id } = await agency.project([agency.staff], { budget: '200' });
  const printing = await spend(agency.staff, { project_id });
  await spend(agency.staff, { project_id, category: 'Courier', amount: '80' });
  const page = await open(agency.manager, '/inbox');
  await expect(button(page, /^KWD 80.000 · Courier/)).toContainText('Yousef · Campaign');
  await expect(shown(page, 'Leaves 120.000')).toBeVisible();

  const release = await hold(page, '**/approve');
  await approve(page, 'Printing').click();
  await expect(approve(page, 'Printing')).toBeHidden();
  release();
  await expect(shown(page, 'Over budget by 30.000')).toBeVisible();
  expect(await statusOf(agency, printing)).toBe('approved');

  await button(page, 'Undo').click();
  await expect(shown(page, 'The expense is pending again')).toBeVisible();
  await expect(button(page, /^KWD/)).toHaveText([/Printing/, /Courier/]);
  await approve(page, 'Printing').click();
  await expect(shown(page, 'Expense approved')).toBeVisible();
});

test('a double tap does not approve the row that moves up', async ({ agency, open }) => {
  await spend(agency.staff);
  const next = await spend(agency.staff, { category: 'Courier' });
  const page = await open(agency.manager, '/inbox');
  const { x, y } = await approve(page, 'Printing').boundingBox();
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);
  for (const tap of [1, 2]) {
    await page.mouse.click(x + 20, y + 20, { clickCount: tap });
    await page.clock.runFor(150);
    await expect(approve(page, 'Printing')).toBeHidden();
  }
  await page.clock.resume();
  await expect(shown(page, 'Expense approved')).toBeVisible();
  await expect(approve(page, 'Courier')).toBeVisible();
  expect(await statusOf(agency, next)).toBe('pending');
});

test('an approval on the dashboard shows in the detail, with no buttons', async ({
  agency,
  open,
}) => {
  await spend(agency.staff);
  const page = await open(agency.manager, '/');
  await button(page, /^KWD 150.000/).click();
  await button(page, 'Open the expense').click();
  await expect(button(page, 'Approve')).toBeVisible();
  await button(page, 'Back').click();

  const release = await hold(page, '**/approve');
  await approve(page, 'Printing').click();
  await expect(button(page, /Awaiting my approval/)).toContainText('0');
  release();
  await expect(shown(page, 'Expense approved')).toBeVisible();
  await page.goForward();
  await expect(shown(page, /^Dana Adel · /)).toBeVisible();
  await expect(shown(page, /^Approved$/)).toBeVisible();
  await expect(button(page, /^(Approve|Reject)$/)).toHaveCount(0);
});

test('a participant reads the whole item and confirms, with no Undo', async ({ agency, open }) => {
  const text = `Move the launch. ${'The mall opens late. '.repeat(10)}Tell the press.`;
  const item = await propose(agency.staff, [agency.client], { text });
  const page = await open(agency.client, '/inbox');
  await approve(page, 'Move').click();
  await button(page, 'Cancel').click();

  await button(page, /^Move the launch/).click();
  await expect(page.getByRole('dialog')).toContainText(text);
  await button(page, 'Approve').click();
  await expect(page.getByRole('alertdialog')).toContainText('Only a manager can reverse this.');
  expect((await agency.staff.read(`/items/${item.id}`)).status).toBe('pending');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Approve' }).click();
  await expect(shown(page, 'Item approved')).toBeVisible();
  await expect(button(page, 'Undo')).toHaveCount(0);
  await expect(shown(page, 'Nothing is waiting for your approval.')).toBeVisible();
});

test('the loser of a race is told who decided, and the row leaves', async ({ agency, open }) => {
  const { id } = await spend(agency.staff);
  const page = await openDeaf(open, agency.manager, '/inbox');
  await expect(approve(page, 'Printing')).toBeVisible();
  await agency.admin.act(`/expenses/${id}/reject`);
  await approve(page, 'Printing').click();
  await expect(shown(page, /Already rejected by Noura Saleh: KWD 150.000/)).toBeVisible();
  await expect(approve(page, 'Printing')).toBeHidden();
  await expect(button(page, 'Undo')).toHaveCount(0);
});

test('a decision that arrives live says who, and its row leaves', async ({ agency, open }) => {
  await spend(agency.staff);
  const item = await propose(agency.staff, [agency.client]);
  const page = await openLive(open, agency.manager, '/inbox');
  await page.getByRole('tab', { name: 'Meeting items' }).click();
  await expect(button(page, /^Approve: /)).toHaveCount(1);
  await reject(page, 'Move').click();

  await agency.client.act(`/items/${item.id}/approve`);
  await expect(shown(page, 'Already approved by Fahad Nasser: Move the launch')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'No meeting items are waiting for your approval.')).toBeVisible();
});

test('a refused decision brings the row back with the new amount and the typed reason', async ({
  agency,
  open,
}) => {
  const { id, version } = await spend(agency.staff);
  const page = await openDeaf(open, agency.manager, '/inbox');
  await reject(page, 'Printing').click();
  await page.getByLabel('Reason (optional)').fill('No receipt');
  await agency.staff.edit(`/expenses/${id}`, { version, amount: '900' });
  await button(page, 'Reject').click();
  await expect(shown(page, /Someone else changed this first/)).toBeVisible();

  await reject(page, '900.000').click();
  await expect(page.getByLabel('Reason (optional)')).toHaveValue('No receipt');
  await button(page, 'Reject').click();
  await expect(shown(page, 'Expense rejected')).toBeVisible();
  expect((await agency.staff.read(`/expenses/${id}`)).reason).toBe('No receipt');
});

test('offline, a decision is blocked and its row and reason stay', async ({ agency, open }) => {
  const expense = await spend(agency.staff);
  const page = await open(agency.manager, '/inbox');
  await expect(approve(page, 'Printing')).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await approve(page, 'Printing').click();
  await expect(shown(page, /You are offline, so this was not sent/)).toBeVisible();

  await reject(page, 'Printing').click();
  await page.getByLabel('Reason (optional)').fill('No receipt');
  await button(page, 'Reject').click();
  await expect(page.getByRole('dialog')).toContainText('You are offline');
  await expect(page.getByLabel('Reason (optional)')).toHaveValue('No receipt');
  expect(await statusOf(agency, expense)).toBe('pending');
});

test('the inbox offers its filter only to those who decide expenses', async ({ agency, open }) => {
  for (const [person, tabs] of [
    [agency.manager, 1],
    [agency.staff, 0],
  ]) {
    const page = await open(person, '/inbox');
    await expect(shown(page, 'Nothing is waiting for your approval.').first()).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Expenses' })).toHaveCount(tabs);
  }
});
