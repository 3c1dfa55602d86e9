import { samplePng } from '../backend/test/uploads';
import { button, expect, shown, test } from './fixtures';

test('a manager records and edits an asset, and staff read it', async ({ agency, open }) => {
  const { manager, staff } = agency;
  await manager.create('/assets', {
    name: 'Old camera',
    category: 'Cameras',
    tag: 'CAM-1',
    purchase_date: '2020-01-01',
    cost: '0',
    condition: 'disposed',
  });
  const staffsPage = await open(staff, '/assets');
  const page = await open(manager, '/assets');
  await button(page, 'New asset').click();
  const typed = {
    Name: 'Cinema camera',
    Category: 'Cameras',
    'Serial or tag': 'cam-1',
    'Purchase date': '2025-11-30',
    Cost: '١٬٨٥٠٫٥',
    Location: 'Studio',
  };
  for (const [label, text] of Object.entries(typed)) await page.getByLabel(label).fill(text);
  await button(page, 'Holder').click();
  await page.getByRole('checkbox', { name: staff.name }).click();
  await button(page, 'Attach files').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Document').click();
  await (await chooser).setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer: samplePng });
  await expect(button(page, 'Remove receipt.png')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Another asset already has this serial or tag.')).toBeVisible();
  await page.getByLabel('Serial or tag').fill('CAM-2');
  await button(page, 'Save').click();

  await button(page, /Cinema camera/).click();
  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Broken' }).click();
  await button(page, 'Save').click();

  await expect(button(staffsPage, 'New asset')).toBeHidden();
  await button(staffsPage, /Cinema camera/).click();
  await expect(button(staffsPage, 'Open receipt.png')).toBeVisible();
  for (const text of ['Broken', 'CAM-2', '30 Nov 2025', 'KWD 1,850.500', staff.name, 'Studio']) {
    await expect(shown(staffsPage, text)).toBeVisible();
  }
  await expect(button(staffsPage, 'Edit')).toBeHidden();
});
