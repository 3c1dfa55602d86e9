import { readFile, writeFile } from 'node:fs/promises';
import { samplePdf, samplePng, upload } from '../backend/test/uploads';
import { button, expect, shown, test } from './fixtures';

const MB = 1024 * 1024;
const pdf = (name, buffer = samplePdf()) => ({ name, mimeType: 'application/pdf', buffer });
const png = (name) => ({ name, mimeType: 'image/png', buffer: samplePng });

const onUpload = (page, handle) =>
  page.route('**/files', (route) =>
    route.request().method() === 'POST' ? handle(route) : route.continue(),
  );

async function pick(page, opener, ...files) {
  await button(page, opener).last().click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Document').click();
  await (await chooser).setFiles(files);
}

/** Whether anything dark has been drawn on a page's canvas. */
const hasInk = (canvas) =>
  canvas.evaluate((element) =>
    element
      .getContext('2d')
      .getImageData(0, 0, element.width, element.height)
      .data.some((level, place, levels) => level < 60 && levels[place | 3] === 255),
  );

test('acceptance 9: a 30 MB file is rejected, and a 2 MB PDF uploads, lists and previews', async ({
  agency,
  open,
}) => {
  const page = await open(agency.staff, '/files');
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await expect(shown(page, 'No files yet.')).toBeVisible();

  // Playwright would take many seconds to pass this much to the page as a buffer.
  const huge = test.info().outputPath('huge.pdf');
  await writeFile(huge, Buffer.alloc(30 * MB));
  await pick(page, 'Upload files', huge);
  await expect(shown(page, 'File too large (max 25 MB)')).toBeVisible();
  expect(requests.filter((request) => request.method() === 'POST')).toEqual([]);
  await button(page, 'Remove huge.pdf').click();

  const lines = ['First', 'Second', 'Third', 'Fourth', 'Fifth', 'Last'];
  await pick(page, 'Upload files', pdf('deck.pdf', samplePdf(lines, 2 * MB)));
  await expect(page.getByTestId('file-grid').getByText('deck.pdf')).toBeVisible();
  await button(page, 'Show as a list').click();
  await page.reload();
  await page.getByTestId('file-list').getByText('deck.pdf').click();

  const pages = page.getByRole('figure');
  await expect(pages).toHaveCount(6);
  for (const place of [0, 5]) {
    await pages.nth(place).scrollIntoViewIfNeeded();
    await expect(pages.nth(place).locator('canvas')).toHaveText(lines[place]);
    expect(await hasInk(pages.nth(place).locator('canvas'))).toBe(true);
  }
  const addresses = requests.map((request) => request.url());
  expect(addresses.filter((url) => url.includes(agency.staff.token))).toEqual([]);
  expect(addresses.filter((url) => !url.includes(agency.url))).toEqual([]);
});

test('a HEIC previews, and what cannot be shown downloads under its own name', async ({
  agency,
  open,
}) => {
  const bytes = await readFile('backend/test/pictures/sideways.heic');
  const broken = Buffer.from('%PDF-1.4 and nothing more');
  await upload(agency.staff, { owner_type: 'none', name: 'site.heic', bytes });
  await upload(agency.staff, { owner_type: 'none', name: 'عرض السعر.pdf', bytes: broken });
  const page = await open(agency.staff, '/files');

  await shown(page, 'site.heic').click();
  await expect(page.getByRole('img', { name: 'site.heic' })).toHaveJSProperty('naturalWidth', 128);
  await page.goBack();

  await shown(page, 'عرض السعر.pdf').click();
  await expect(shown(page, 'This PDF is damaged')).toBeVisible();
  const saving = page.waitForEvent('download');
  await button(page, 'Download').last().click();
  const download = await saving;
  expect(download.suggestedFilename()).toBe('عرض السعر.pdf');
  expect(await readFile(await download.path())).toEqual(broken);
});

test('the project filter narrows the list and says where an upload goes', async ({
  agency,
  open,
}) => {
  const project = await agency.project([agency.staff, agency.client]);
  await upload(agency.staff, { owner_type: 'none', name: 'handbook.png' });
  const page = await open(agency.staff, '/files');
  await button(page, 'All projects').click();
  await page.getByRole('checkbox', { name: project.name }).click();
  await expect(shown(page, 'No files yet.')).toBeVisible();
  await pick(page, 'Upload files', png('one.png'), png('two.png'));
  await expect(page.getByTestId('file-grid').getByText(/png$/)).toHaveCount(2);

  const clients = await open(agency.client, '/files');
  await expect(shown(clients, /png$/)).toHaveCount(2);
  await expect(button(clients, 'Upload files')).toHaveCount(0);
});

test('an upload waits out being offline, and can be cancelled or tried again', async ({
  agency,
  open,
}) => {
  const page = await open(agency.staff, '/files');
  await expect(shown(page, 'No files yet.')).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, 'Showing what was last loaded')).toBeVisible();
  await pick(page, 'Upload files', png('kept.png'), png('dropped.png'));
  await expect(shown(page, 'This will upload when you are back online')).toHaveCount(2);
  await button(page, 'Cancel the upload of dropped.png').click();

  await onUpload(page, (route) => route.abort());
  await page.context().setOffline(false);
  await expect(shown(page, 'The upload was interrupted')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Upload kept.png again').click();
  await expect(page.getByTestId('file-grid').getByText('kept.png')).toBeVisible();
  expect(await agency.staff.list('/files')).toMatchObject([{ name: 'kept.png' }]);
});

test('a form is not saved without an attachment that is still on its way', async ({
  agency,
  open,
}) => {
  const page = await open(agency.staff, '/expenses/new');
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await onUpload(page, (route) => held.then(() => route.continue()));
  await page.getByLabel(/^Amount/).fill('12.5');
  await page.getByLabel('Category').fill('Printing');
  await pick(page, 'Attach files', png('receipt.png'), pdf('page.pdf', Buffer.from('<html>')));
  await button(page, 'Save').click();
  await expect(shown(page, 'Wait for the attachments')).toBeVisible();

  release();
  await expect(shown(page, 'This type of file is not allowed')).toBeVisible();
  await button(page, 'Remove page.pdf').click();
  await expect(button(page, 'Remove receipt.png')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, /^Saved$/)).toBeVisible();
  expect(await agency.staff.list('/files')).toMatchObject([
    { name: 'receipt.png', owner_type: 'expense' },
  ]);
});
