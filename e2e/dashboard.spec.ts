import AxeBuilder from '@axe-core/playwright';
import { roles } from '@diwan/contract/users';
import { spend } from '../backend/test/expenses';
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

const goHome = (page) => page.getByRole('tab', { name: 'Dashboard' }).click();

const cached = (page, text) =>
  expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);

test('each count opens its own list, with the filter showing', async ({ agency, open }) => {
  const { manager, staff } = agency;
  await assign(manager, manager, 'Job: my late one', { due_date: LONG_AGO });
  await assign(manager, manager, 'Job: my other one');
  await assign(manager, staff, 'Job: their late one', { due_date: LONG_AGO });
  await assign(manager, staff, 'Job: their other one');
  await agency.project([], { name: 'Job: running' });
  await agency.project([], { name: 'Job: planned', status: 'planned' });
  await spend(staff);
  const page = await open(manager);
  const jobs = button(page, /^Job: [^:]+$/);

  const lists = [
    ['Overdue', ['my late'], ['Assigned to me', 'Overdue']],
    ['My open tasks', ['my late', 'my other'], ['Assigned to me']],
    ['All overdue', ['my late', 'their late'], ['Overdue']],
    ['Overdue tasks of Yousef Khaled', ['their late'], ['Yousef Khaled', 'Overdue']],
    ['Open tasks of Yousef Khaled', ['their late', 'their other'], ['Yousef Khaled']],
  ];
  for (const [label, titles, filters] of lists) {
    await count(page, label, titles.length).click();
    await expect(button(page, /^Clear /)).toHaveText(filters);
    await expect(jobs).toHaveText(titles.map((title) => new RegExp(title)));
    await goHome(page);
  }

  await count(page, 'Active projects', 1).click();
  await expect(page.getByRole('radio', { name: 'Active' })).toBeChecked();
  await expect(button(page, /^Job: /)).toHaveText([/running/]);
  await goHome(page);
  await button(page, 'Search tasks').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await goHome(page);
  await count(page, 'Awaiting my approval', 1).click();
  await expect(
    page.getByRole('heading', { name: 'Awaiting my approval', exact: true }),
  ).toBeVisible();
  await expect(button(page, /^Approve: /)).toHaveCount(1);
});

for (const [locale, forwards] of [
  ['en', -1],
  ['ar', 1],
]) {
  test(`the summary turns by swipe and by dot, and a bar opens its project (${locale})`, async ({
    agency,
    open,
  }) => {
    const { manager } = agency;
    const project = await agency.project([], { name: 'Spring fair', budget: '100' });
    await manager.act(
      `/expenses/${(await spend(manager, { project_id: project.id })).id}/approve`,
      {},
    );
    const page = await open(manager, '/', { locale, hasTouch: true });
    const dots = dashboard(page).getByRole('tab');
    const bar = row(page, /Spring fair.*150\.000.*100\.000.*150%/);
    await expect(dots.first()).toHaveAttribute('aria-selected', 'true');
    await expect(bar).not.toBeInViewport();

    const screen = await page.context().newCDPSession(page);
    // By their own clock the touches are 100 ms apart, so the finger rests before it lifts. Chromium
    // carries a fling past the next page or not, depending on how late its first frame is.
    let now = Date.now() - 1000;
    const touch = (type, moved) =>
      screen.send('Input.dispatchTouchEvent', {
        type,
        timestamp: (now += 100) / 1000,
        touchPoints: moved === undefined ? [] : [{ x: 195 + forwards * (moved - 140), y: 150 }],
      });
    await touch('touchStart', 0);
    for (const moved of [40, 100, 160, 220, 280]) await touch('touchMove', moved);
    await touch('touchEnd');
    await expect(dots.nth(1)).toHaveAttribute('aria-selected', 'true');
    await expect(bar).toBeInViewport({ ratio: 1 });

    await dots.last().click();
    await expect(bar).not.toBeInViewport();
    await dots.nth(1).click();
    await expect(bar).toBeInViewport({ ratio: 1 });
    await bar.click();
    await expect(page).toHaveURL(new RegExp(`/projects/${project.id}`));
    await page.goBack();
    await expect(bar).toBeInViewport({ ratio: 1 });
  });
}

test('it paints from the cache while the network is held back', async ({ agency, open }) => {
  const { manager, staff } = agency;
  await assign(manager, staff, 'Proofs');
  const page = await open(staff);
  await cached(page, 'Proofs');
  const release = await holdBack(page, (url) => !url.pathname.startsWith('/app'));
  await assign(manager, staff, 'Captions');

  await page.reload();
  await expect(circle(page, 'Proofs')).toBeVisible();
  await expect(count(page, 'My open tasks', 1)).toBeVisible();
  release();
  await expect(count(page, 'My open tasks', 2)).toBeVisible();
});

test('the refresh control reloads it without a live connection', async ({ agency, open }) => {
  const page = await open(agency.staff);
  await page.routeWebSocket('**/events', () => {});
  const loaded = page.waitForResponse('**/dashboard?*');
  await page.reload();
  await loaded;
  await assign(agency.manager, agency.staff, 'Proofs');
  await button(page, 'Refresh').click();
  await expect(circle(page, 'Proofs')).toBeVisible();
});

test('two people side by side see each other’s changes', async ({ agency, open }) => {
  const { manager, staff } = agency;
  const project = await agency.project([staff]);
  const [managers, staffs] = await Promise.all([open(manager), open(staff)]);
  await expect(count(managers, 'All overdue', 0)).toBeVisible();
  await expect(count(staffs, 'My open tasks', 0)).toBeVisible();

  await assign(manager, staff, 'Proofs', { due_date: LONG_AGO });
  await expect(count(managers, 'Overdue tasks of Yousef Khaled', 1)).toBeVisible();
  await circle(staffs, 'Proofs').click();
  await expect(count(managers, 'All overdue', 0)).toBeVisible();

  for (const amount of ['100', '200', '300'])
    await spend(staff, { amount, project_id: project.id });
  await expect(count(managers, 'Awaiting my approval', 3)).toBeVisible();
  await expect(button(managers, /^Approve: /)).toHaveCount(2);
  await button(managers, /^Approve: KWD 100/).click();
  await expect(button(managers, /^Approve: KWD 300/)).toBeVisible();
  await expect(count(managers, 'Awaiting my approval', 2)).toBeVisible();
  await expect(row(staffs, 'spent KWD 100.000 of KWD 1,000.000, 10%')).toBeVisible();
});

test('in Kuwait at 00:30 yesterday’s task is overdue, and midnight moves today’s', async ({
  agency,
  open,
}) => {
  const { staff } = agency;
  await assign(staff, staff, 'Proofs', { due_date: '2030-03-09' });
  await assign(staff, staff, 'Captions', { due_date: '2030-03-10' });
  const page = await open(staff);
  await setClock(page, '2030-03-10T00:30');
  await expectGroups(page, { Overdue: 1, Today: 1 });
  await expect(count(page, 'Overdue', 1)).toBeVisible();
  await expect(row(page, 'Proofs')).toContainText('Yesterday');

  await page.context().setOffline(true);
  await page.clock.fastForward('23:31:00');
  await expect(shown(page, 'Monday 11 March')).toBeVisible();
  await expectGroups(page, { Overdue: 2 });
  await expect(count(page, 'Overdue', 2)).toBeVisible();

  // A sleeping phone runs no timers; coming back to the front has to do.
  await page.clock.setSystemTime(new Date('2030-03-12T08:00+03:00'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(row(page, 'Proofs')).toContainText('3 days late');
});

test('a client gets what is shared, with no money and no add button', async ({ agency, open }) => {
  const { manager, staff, client } = agency;
  const { id: project_id } = await agency.project([staff, client]);
  await assign(manager, staff, 'Radio script', { project_id, client_visible: true });
  await assign(manager, staff, 'Supplier quotes', { project_id });
  const page = await open(client);

  await expect(count(page, 'Open tasks shared with me', 1)).toBeVisible();
  await expect(row(page, 'Radio script')).toBeVisible();
  await expect(dashboard(page)).not.toContainText(/Supplier|Budget|%/);
  await expect(dashboard(page).getByRole('checkbox')).toHaveCount(0);
  await expect(button(page, 'New task')).toHaveCount(0);
});

test.describe('with the sample agency', () => {
  test.use({ environment: { DEMO_SEED: 'sample' } });

  for (const locale of ['en', 'ar']) {
    test(`an axe scan finds nothing serious for any role or theme (${locale})`, async ({
      agency,
      open,
    }) => {
      test.slow();
      for (const role of roles) {
        const page = await open(agency[role], '/', { locale, theme: 'system' });
        await expect(dashboard(page).getByRole('heading', { name: /\d$/ }).first()).toBeVisible();
        for (const colorScheme of ['dark', 'light']) {
          const ink = () =>
            page
              .getByRole('heading')
              .first()
              .evaluate((title) => getComputedStyle(title).color);
          const before = await ink();
          await page.emulateMedia({ colorScheme });
          await expect.poll(ink).not.toBe(before);
          const { violations } = await new AxeBuilder({ page }).analyze();
          const serious = violations
            .filter(({ impact }) => ['serious', 'critical'].includes(impact))
            .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
          expect(serious, `${role}, ${colorScheme}`).toEqual([]);
        }
        await page.close();
      }
    });
  }
});
