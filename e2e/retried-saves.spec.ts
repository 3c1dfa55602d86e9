import { button, expect, shown, test } from './fixtures';
import { saveUnanswered } from './unanswered';

test('an asset corrected after a lost answer is saved once, as last typed', async ({
  agency,
  open,
}) => {
  const page = await open(agency.manager, '/assets/new');
  const typed = { Name: 'Camera', Category: 'Cameras', 'Serial or tag': 'CAM-1', Cost: '125' };
  for (const [label, text] of Object.entries(typed)) await page.getByLabel(label).fill(text);
  await saveUnanswered(page, `${agency.url}/assets`);
  await page.getByLabel('Cost').fill('12.5');
  await button(page, 'Save').click();
  await expect(shown(page, /^Saved$/)).toBeVisible();
  expect(await agency.manager.list('/assets')).toMatchObject([{ cost: '12.500' }]);
});

test('after a lost answer a meeting is corrected, and a changed item says what was saved', async ({
  agency,
  open,
}) => {
  const { manager } = agency;
  const page = await open(manager, '/meetings/new');
  await page.getByLabel('Title').fill('Launch');
  await saveUnanswered(page, `${agency.url}/meetings`);
  await page.getByLabel('Title').fill('Launch review');
  await page.getByLabel('Guest email addresses').fill('Huda <Huda@example.org>');
  await button(page, 'Save').click();

  await button(page, 'Add item').click();
  const meetings = await manager.list('/meetings');
  expect(meetings).toMatchObject([{ title: 'Launch review' }]);
  const path = `/meetings/${meetings[0].id}`;
  const item = page.getByRole('textbox', { name: 'Item' });
  await item.fill('Book the hall');
  await saveUnanswered(page, `${agency.url}${path}/items`);
  await item.fill('Book the studio');
  await button(page, 'Save').click();
  await expect(shown(page, 'Your earlier try was saved after all')).toBeVisible();
  await expect(item).toHaveValue('Book the studio');
  await button(page, 'Save').click();
  await expect
    .poll(() => manager.read(path))
    .toMatchObject({
      guest_emails: ['huda@example.org'],
      items: [{ text: 'Book the hall' }, { text: 'Book the studio' }],
    });
});
