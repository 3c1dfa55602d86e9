import { mailServer } from '../backend/test/mail-server';
import { addItem, organize } from '../backend/test/meetings';
import { pdfPages } from '../backend/test/pdf-text';
import { samplePng } from '../backend/test/uploads';
import { test as base, button, expect, shown } from './fixtures';

/** Each test's own mail server, which is down until the test starts it. */
let smtp;

const test = base.extend({
  environment: async ({ environment }, provide) => {
    smtp = await mailServer();
    await provide({ ...environment, DEMO_SMTP_URL: smtp.url, LOG_LEVEL: 'silent' });
    await smtp.stop();
  },
});

const finalizeButton = (page) => button(page, 'Finalize & send minutes');

async function sendMinutes(page) {
  await finalizeButton(page).click();
  await button(page, 'Send').click();
  await expect(shown(page, /^Sent$/)).toBeVisible();
}

async function expectMinutes(addresses, text) {
  const recipients = () => smtp.minutes().flatMap((mail) => mail.recipients);
  await expect.poll(() => recipients().sort(), { timeout: 90_000 }).toEqual(addresses.sort());
  for (const { attachments } of smtp.minutes()) {
    expect((await pdfPages(attachments[0].content))[0]).toContain(text);
  }
}

test('acceptance 6: minutes go out once the pending item is approved, to every participant', async ({
  agency: { manager, staff, client },
  open,
}) => {
  await smtp.start();
  const page = await open(manager, '/meetings');
  await button(page, 'New meeting').first().click();
  await page.getByLabel('Title').fill('Launch review');
  await page.getByLabel('Date').fill('2027-02-14');
  await page.getByLabel('Time').fill('09:30');
  await button(page, 'Participants').click();
  for (const { name } of [staff, client]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
  await page.getByLabel('Guest email addresses').fill('Huda <Huda@example.org>; press@example');
  await button(page, 'Save').click();
  await expect(shown(page, '“press@example” is not an email address.')).toBeVisible();
  await page.getByLabel('Guest email addresses').fill('Huda <Huda@example.org>');
  await button(page, 'Save').click();

  await button(page, 'Add item').click();
  await page.getByRole('textbox', { name: 'Item' }).fill('Move the launch by one week');
  await button(page, 'Owner').click();
  await page.getByRole('checkbox', { name: staff.name }).click();
  await button(page, 'Save').click();
  await expect(shown(page, `Owner: ${staff.name}`)).toBeVisible();
  await expect(finalizeButton(page)).toBeDisabled();
  await expect(shown(page, 'Approve or reject the pending item first.')).toBeVisible();

  await button(page, 'Approve').click();
  await sendMinutes(page);
  const everyone = [manager.email, staff.email, client.email, 'huda@example.org'];
  await expectMinutes(everyone, 'Move the launch by one week');
  expect(await manager.list('/meetings')).toMatchObject([
    { status: 'sent', held_at: '2027-02-14T06:30:00.000Z' },
  ]);
  await expect(shown(page, /Not sent/)).toBeHidden();

  await button(page, 'View minutes').click();
  await expect(page.getByRole('heading', { name: 'minutes-2027-02-14.pdf' })).toBeVisible();
  await expect(page.getByRole('figure').locator('canvas')).toContainText('Move the launch');
});

test('acceptance 6: minutes reach everyone when the mail server was down at first', async ({
  agency: { manager, client },
  open,
}) => {
  const meeting = await organize(manager, [client], { guest_emails: ['press@example.org'] });
  const item = await addItem(manager, meeting);
  const page = await open(manager, `/meetings/${meeting.id}`);
  const clientsPage = await open(client, `/meetings/${meeting.id}`);
  await button(clientsPage, 'Approve').click();
  await clientsPage.getByRole('alertdialog').getByRole('button', { name: 'Approve' }).click();
  await expect(finalizeButton(clientsPage)).toBeHidden();

  await sendMinutes(page);
  const unsent = shown(page, `Not sent yet to ${client.name}, ${manager.name}, press@example.org.`);
  await expect(unsent).toBeVisible();
  await expect(button(clientsPage, 'View minutes')).toBeVisible();
  await expect(shown(clientsPage, /@/)).toBeHidden();

  await smtp.start();
  await expectMinutes([manager.email, client.email, 'press@example.org'], item.text);
  await expect(shown(page, /Not sent/)).toBeHidden();
});

test('minutes whose mail failed for good are sent again', async ({ agency, open }) => {
  const { manager } = agency;
  const meeting = await organize(manager);
  await manager.act(`/meetings/${meeting.id}/finalize`);
  await agency.sql("update meeting_participants set delivery = 'failed'");
  const page = await open(manager, `/meetings/${meeting.id}`);
  await expect(shown(page, `Not sent to ${manager.name}`)).toBeVisible();

  await smtp.start();
  await button(page, 'Send the minutes again').click();
  await expectMinutes([manager.email], meeting.title);
  await expect(shown(page, /Not sent|Send the minutes again/)).toHaveCount(0);
});

test('an edit adds an attachment and keeps what someone else changed meanwhile', async ({
  agency: { manager, staff },
  open,
}) => {
  const { id } = await organize(staff, [manager]);
  const page = await open(staff, `/meetings/${id}`);
  await button(page, 'Edit').click();
  await page.getByLabel('Title').fill('Second look');
  await manager.edit(`/meetings/${id}`, { guest_emails: ['press@example.org'] });
  await button(page, 'Attach files').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Document').click();
  await (await chooser).setFiles({ name: 'board.png', mimeType: 'image/png', buffer: samplePng });
  await expect(button(page, 'Remove board.png')).toBeVisible();
  await button(page, 'Save').click();

  await expect(button(page, 'Open board.png')).toBeVisible();
  await expect(shown(page, 'Second look')).toBeVisible();
  await expect(shown(page, 'press@example.org')).toBeVisible();
});
