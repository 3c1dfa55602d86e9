import jsQR from 'jsqr';
import sharp from 'sharp';
import { createLink, whileDown, whileUnconfigured } from '../backend/test/payments';
import { button, expect, shown, test } from './fixtures';
import { saveUnanswered } from './unanswered';

async function scan(page) {
  const picture = sharp(await page.screenshot()).ensureAlpha();
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

async function fillForm(page, amount = '12.500') {
  await page.getByLabel('Amount').fill(amount);
  await page.getByLabel('Description').fill('Logo design');
  await page.getByLabel('Customer name').fill('Salem');
}

test('acceptance 7: a link without a number shows its QR code, and is sent once it has one', async ({
  agency,
  open,
}) => {
  const page = await open(agency.manager, '/payment-links', {
    theme: 'dark',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'New payment link').first().click();
  await fillForm(page);
  await button(page, 'Create link').click();

  const sheet = page.getByRole('dialog', { name: 'Share the link' });
  await expect(button(sheet, 'Send SMS')).toBeDisabled();
  const [link] = await agency.manager.list('/payment-links');
  expect(link).toMatchObject({ amount: '12.500', customer_mobile: null });
  await expect.poll(() => scan(page)).toBe(link.url);
  await button(sheet, 'Copy link').click();
  await expect(button(sheet, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link.url);

  const number = sheet.getByLabel('Mobile number');
  await expect(number).toHaveValue('+965 ');
  await number.press('End');
  await number.pressSequentially('٥٠٠١٢٣٤٥');
  await expect(number).toHaveValue('+965 5001 2345');
  await button(sheet, 'Send SMS').click();
  await expect(sheet).toContainText('SMS sent to +965 5001 2345');
  expect((await agency.guest.read('/demo/outbox')).sms).toEqual([
    { to: '+96550012345', text: expect.stringContaining(link.url) },
  ]);

  await button(sheet, 'Close').click();
  await button(page, 'Back').click();
  await expect(button(page, /KWD 12.500/)).toContainText('Active');
});

test('acceptance 8: a paid link shows its method, and its creator is alerted', async ({
  agency,
  open,
}) => {
  const project = await agency.project([agency.client]);
  const link = await createLink(agency.manager, { project_id: project.id });
  const managersPage = await open(agency.manager, `/payment-links/${link.id}`);
  await expect(shown(managersPage, 'Active')).toBeVisible();

  const clientsPage = await open(agency.client, '/payment-links');
  const opening = clientsPage.context().waitForEvent('page');
  await button(clientsPage, 'Pay').click();
  const checkout = await opening;
  await expect(shown(checkout, 'Test checkout')).toBeVisible();
  await button(checkout, 'Decline the payment').click();
  await expect(shown(checkout, 'The payment was declined')).toBeVisible();
  await button(checkout, 'Pay with KNET').click();
  await expect(checkout.getByRole('heading', { name: 'Payment received' })).toBeVisible();

  await expect(button(clientsPage, /KWD 12.500/)).toContainText(/KNET.*Paid/);
  await expect(shown(managersPage, /^Paid$/)).toBeVisible();
  await expect(shown(managersPage, /^KNET$/)).toBeVisible();
  await expect(button(managersPage, 'Cancel link')).toBeHidden();
  await managersPage.goto(`${agency.url}/app/alerts`);
  await expect(button(managersPage, /Payment received from.*12.500/)).toHaveCount(1);
});

test('bad input and outages lose nothing, and the creator can cancel', async ({ agency, open }) => {
  const page = await open(agency.manager, '/payment-links/new');
  await fillForm(page, '0.050');
  await page.getByLabel('Mobile number').fill('+965 2224 5678');
  await page.getByLabel('Expires after').fill('31');
  await button(page, 'Create link').click();
  await expect(page.getByRole('alert')).toContainText([/0.100 to 5,000.000/, /mobile/, /1 to 30/]);

  await fillForm(page);
  await page.getByLabel('Mobile number').fill('+965 \u202a+965 5001-2345\u202c');
  await page.getByLabel('Expires after').fill('٣');
  await whileDown(agency, 'ottu', async () => {
    await button(page, 'Create link').click();
    await expect(shown(page, 'could not create the link')).toBeVisible();
  });
  await button(page, 'Create link').click();
  await whileDown(agency, 'kannel', async () => {
    await button(page, 'Send SMS').click();
    await expect(shown(page, 'The SMS could not be sent')).toBeVisible();
  });

  await button(page.getByRole('dialog'), 'Close').click();
  await button(page, 'Cancel link').click();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, 'Cancelled')).toBeVisible();
  expect(await agency.manager.list('/payment-links')).toMatchObject([
    { status: 'cancelled', customer_mobile: '+96550012345' },
  ]);
});

test('the screens say when no provider or gateway is connected', async ({ agency, open }) => {
  const { id } = await createLink(agency.manager, { customer_mobile: '+96550012345' });
  await whileUnconfigured(agency, 'ottu', async () => {
    const page = await open(agency.manager, '/payment-links');
    await expect(shown(page, 'No payment provider is connected')).toBeVisible();
    await expect(button(page, 'New payment link')).toBeHidden();
  });
  await whileUnconfigured(agency, 'kannel', async () => {
    const page = await open(agency.manager, `/payment-links/${id}?share=1`);
    await expect(shown(page, 'No SMS gateway is connected')).toBeVisible();
    await expect(button(page, 'Send SMS')).toBeDisabled();
  });
});

test('a Share sheet that could not be downloaded says so, and opens on the next try', async ({
  agency,
  open,
}) => {
  const { id } = await createLink(agency.manager);
  const page = await open(agency.manager, `/payment-links/${id}`);
  await page.route('**/ShareSheet-*.js', (route) => route.abort(), { times: 1 });
  await button(page, 'Share').click();
  await expect(shown(page, 'Sharing could not be loaded')).toBeVisible();
  await button(page, 'Share').click();
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
});

test('a link corrected after a lost answer replaces the one that was made', async ({
  agency,
  open,
}) => {
  const page = await open(agency.manager, '/payment-links/new');
  await fillForm(page, '125');
  await saveUnanswered(page, `${agency.url}/payment-links`, 'Create link');
  await page.getByLabel('Amount').fill('12.5');
  await button(page, 'Create link').click();

  await expect(page.getByRole('dialog', { name: 'Share the link' })).toBeVisible();
  const links = await agency.manager.list('/payment-links');
  expect(links).toMatchObject([
    { amount: '12.500', status: 'active' },
    { amount: '125.000', status: 'cancelled' },
  ]);
  await expect.poll(() => scan(page)).toBe(links[0].url);
});

test('a link corrected after a try that never arrived is the only one', async ({
  agency,
  open,
}) => {
  const page = await open(agency.manager, '/payment-links/new');
  await fillForm(page, '125');
  await saveUnanswered(page, `${agency.url}/payment-links`, 'Create link', { arrives: false });
  await page.getByLabel('Amount').fill('12.5');
  await page.getByLabel('Expires after').fill('3');
  await button(page, 'Create link').click();

  await expect(page.getByRole('dialog', { name: 'Share the link' })).toBeVisible();
  expect(await agency.manager.list('/payment-links')).toMatchObject([
    { amount: '12.500', status: 'active' },
  ]);
});
