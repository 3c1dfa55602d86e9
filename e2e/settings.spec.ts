import { button, expect, shown, test } from './fixtures';

const choice = (page, name) => page.getByRole('radio', { name });

const DARK_PAGE = 'rgb(23, 29, 30)';

test('acceptance 11: Arabic and dark mode turn the layout, and last past a restart', async ({
  agency,
  open,
}) => {
  const page = await open(agency.staff, '/settings');
  await choice(page, 'Dark').click();
  await choice(page, 'العربية').click();

  async function expectArabicAndDark() {
    const title = page.getByRole('heading', { name: 'الإعدادات' });
    await expect(title).toBeVisible();
    await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_PAGE);
    await expect(title).toHaveCSS('direction', 'rtl');
    const back = await button(page, 'رجوع').boundingBox();
    expect(back.x).toBeGreaterThan((await title.boundingBox()).x);
  }
  await expectArabicAndDark();
  await page.reload();
  await expectArabicAndDark();

  await expect.poll(() => agency.staff.read('/me')).toMatchObject({ locale: 'ar', theme: 'dark' });
  const newDevice = await open();
  await button(newDevice, 'Staff').click();
  await expect(newDevice.getByRole('tab', { name: 'المزيد' })).toBeVisible();
  await expect(newDevice.getByRole('main')).toHaveCSS('background-color', DARK_PAGE);
});

test('Arabic, English, Arabic take one reload each', async ({ agency, open }) => {
  const page = await open(agency.staff, '/settings');
  let reloads = 0;
  page.on('request', (request) => request.isNavigationRequest() && (reloads += 1));
  for (const [language, title, locale] of [
    ['العربية', 'الإعدادات', 'ar'],
    ['English', 'Settings', 'en'],
    ['العربية', 'الإعدادات', 'ar'],
  ]) {
    reloads = 0;
    await choice(page, language).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect.poll(() => agency.staff.read('/me')).toMatchObject({ locale });
    expect(reloads).toBe(1);
  }
});

test('each role has the toggles of the alerts that it can get, and they are saved', async ({
  agency,
  open,
}) => {
  const clientPage = await open(agency.client, '/settings');
  await expect(clientPage.getByRole('switch')).toHaveCount(5);
  await expect(shown(clientPage, /expense|Payments|Users/)).toHaveCount(0);

  const page = await open(agency.admin, '/settings');
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(8);
  for (const name of ['New expenses', 'Meeting minutes', 'Payments received', 'Meeting minutes']) {
    await page.getByRole('switch', { name }).click();
  }
  const muted_types = ['expense_new', 'payment_paid'];
  await expect.poll(() => agency.admin.read('/me')).toMatchObject({ muted_types });
  await page.reload();
  await expect(page.getByRole('switch', { checked: false })).toHaveText([
    'New expenses',
    'Payments received',
  ]);
});

test('every entry of More leads to its screen, for every role', async ({ agency, open }) => {
  const always = ['Meetings', 'Files', 'Settings', 'Demo outbox'];
  const menus = {
    manager: [...always, 'Expenses', 'Assets', 'Payment links'],
    staff: [...always, 'Expenses', 'Assets'],
    client: [...always, 'Payment links'],
  };
  for (const [role, names] of Object.entries(menus)) {
    const page = await open(agency[role], '/more');
    await expect(page.getByRole('main').getByRole('button')).toHaveCount(names.length);
    for (const name of names) {
      await button(page, new RegExp(`^${name}`)).click();
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
      await expect(page.getByLabel('Loading')).toHaveCount(0);
      await expect(button(page, 'Try again')).toHaveCount(0);
      await button(page, 'Back').click();
    }
    await page.close();
  }
});

test('the outbox shows the mail that was sent since the last visit', async ({ agency, open }) => {
  const page = await open(agency.manager, '/more');
  await button(page, /^Demo outbox/).click();
  await expect(shown(page, 'staff@example.com')).toBeVisible();
  await button(page, 'Back').click();
  const { email } = await agency.hire('client');
  await button(page, /^Demo outbox/).click();
  await expect(shown(page, email).first()).toBeVisible();
});
