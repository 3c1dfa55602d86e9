import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { openAgency } from '../../../test/agency';
import { mailServer } from '../../../test/mail-server';
import { addItem, alertsOf, organize } from '../../../test/meetings';
import { pdfPages } from '../../../test/pdf-text';
import { upload } from '../../../test/uploads';

let agency, smtp;
beforeEach(async () => {
  smtp = await mailServer();
  agency = await openAgency({ DEMO_SMTP_URL: smtp.url, LOG_LEVEL: 'silent' });
});
afterEach(async () => {
  await agency.close();
  await smtp.stop();
});

const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 100 });
const recipients = () =>
  smtp
    .minutes()
    .flatMap((mail) => mail.recipients)
    .sort();
const jobs = (state) =>
  agency.sql(`select id from pgboss.job where name = 'minutes' and state::text = any($1::text[])`, [
    state,
  ]);
const queueIsEmpty = () =>
  eventually(async () => expect(await jobs(['created', 'retry', 'active'])).toEqual([]));
const someoneWaitsForRetry = () =>
  eventually(async () => expect(await jobs(['retry'])).not.toEqual([]));
const unsentOf = async ({ id }) => (await agency.manager.read(`/meetings/${id}`)).unsent;

it('mails and alerts everyone once, in their own language, however often it is finalized', async () => {
  const { manager, staff, client } = agency;
  await smtp.start();
  await staff.edit('/me', { locale: 'ar' });
  const meeting = await organize(manager, [staff, client], { guest_emails: ['press@example.org'] });
  await Promise.all([1, 2, 3].map(() => manager.act(`/meetings/${meeting.id}/finalize`)));
  await queueIsEmpty();

  expect(recipients()).toEqual([client.email, manager.email, 'press@example.org', staff.email]);
  for (const { recipients, subject, text, attachments } of smtp.minutes()) {
    const arabic = recipients[0] === staff.email;
    const [page] = await pdfPages(attachments[0].content);
    expect(subject).toBe(`${arabic ? 'محضر اجتماع' : 'Minutes'}: Weekly review`);
    expect(attachments[0].filename).toBe('minutes-2027-01-05.pdf');
    expect(page.includes('Participants')).toBe(!arabic);
    expect(text + page).not.toContain('@');
  }
  for (const person of [manager, staff, client]) {
    expect(await alertsOf(person, meeting)).toEqual(['minutes']);
  }
  expect(await unsentOf(meeting)).toEqual([]);
});

it('gives up on an unknown mailbox, retries a passing refusal, and holds up no one else', async () => {
  const { manager } = agency;
  await smtp.start();
  smtp.refusals.set('gone@example.org', [550, '5.1.1 No such user']);
  smtp.refusals.set('later@example.org', [550, '5.7.1 Relaying denied']);
  const meeting = await organize(manager, [], { guest_emails: [...smtp.refusals.keys()] });
  await manager.act(`/meetings/${meeting.id}/finalize`);
  await someoneWaitsForRetry();
  await eventually(async () =>
    expect(await unsentOf(meeting)).toMatchObject([
      { email: 'gone@example.org', delivery: 'refused' },
      { email: 'later@example.org', delivery: 'waiting' },
    ]),
  );

  smtp.refusals.clear();
  await queueIsEmpty();
  expect(recipients()).toEqual(['later@example.org', manager.email]);
});

it('waits out a mail server that is down, and then skips those who lost access', async () => {
  const { admin, manager, staff, client } = agency;
  const leaver = await agency.hire('staff');
  const project = await agency.project([client]);
  const fields = { project_id: project.id, guest_emails: [leaver.email] };
  const meeting = await organize(manager, [staff, client], fields);
  await manager.act(`/meetings/${meeting.id}/finalize`);
  await someoneWaitsForRetry();
  expect(await unsentOf(meeting)).toMatchObject(Array(4).fill({ delivery: 'waiting' }));

  for (const { id } of [staff, leaver]) await admin.edit(`/users/${id}`, { active: false });
  await manager.edit(`/projects/${project.id}`, { version: 1, member_ids: [manager.id] });
  await smtp.start();
  await queueIsEmpty();
  expect(recipients()).toEqual([manager.email]);
  expect(await unsentOf(meeting)).toMatchObject(Array(3).fill({ delivery: 'withheld' }));
});

it('drops waiting mail when a reset returns the meeting to draft, and sends the new minutes', async () => {
  const { manager } = agency;
  const meeting = await organize(manager);
  const item = await addItem(manager, meeting);
  await manager.act(`/items/${item.id}/approve`);
  await manager.act(`/meetings/${meeting.id}/finalize`);
  await someoneWaitsForRetry();

  await manager.act(`/items/${item.id}/reset`);
  await manager.act(`/items/${item.id}/reject`);
  await manager.act(`/meetings/${meeting.id}/finalize`);
  await smtp.start();
  await queueIsEmpty();
  expect(recipients()).toEqual([manager.email]);
  expect((await pdfPages(smtp.minutes()[0].attachments[0].content))[0]).toContain('Rejected');
});

it('stops once the retries have run out, and then sends again to those who missed it', async () => {
  const { manager, staff } = agency;
  await smtp.start();
  smtp.refusals.set(staff.email, [451, '4.3.0 Try later']);
  const meeting = await organize(manager, [staff]);
  const finalize = () => manager.act(`/meetings/${meeting.id}/finalize`);
  expect((await finalize()).can.finalize).toBe(false);
  await eventually(async () => {
    await agency.sql(
      `update pgboss.job set retry_count = retry_limit - 1, start_after = now() where name = 'minutes' and state = 'retry'`,
    );
    expect(await unsentOf(meeting)).toMatchObject([{ delivery: 'failed' }]);
  });
  const failed = await manager.read(`/meetings/${meeting.id}`);
  expect(failed.can.finalize).toBe(true);

  smtp.refusals.clear();
  await Promise.all([finalize(), finalize()]);
  await queueIsEmpty();
  expect(recipients()).toEqual([manager.email, staff.email]);
  expect(await alertsOf(staff, meeting)).toEqual(['minutes']);
  expect(await manager.read(`/meetings/${meeting.id}`)).toMatchObject({
    sent_at: failed.sent_at,
    unsent: [],
    can: { finalize: false },
  });
});

it('takes no new file on a sent meeting', async () => {
  const { id } = await organize(agency.manager);
  await agency.manager.act(`/meetings/${id}/finalize`);
  expect((await upload(agency.manager, { owner_type: 'meeting', owner_id: id })).status).toBe(403);
});
