import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { organize } from '../../test/meetings';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

const idsOf = (records) => records.map(({ id }) => id).sort();
const draft = { title: 'Kick-off', held_at: '2027-01-05T07:00:00Z', participant_ids: [] };

it('seats the organizer, and makes one meeting of a repeated create', async () => {
  const { staff, manager, client } = agency;
  const body = { ...draft, id: randomUUID(), participant_ids: [manager.id] };
  const [first, second] = await Promise.all([1, 2].map(() => staff.create('/meetings', body)));
  expect(second).toEqual(first);
  expect(first).toMatchObject({ status: 'draft', sent_at: null, organizer_id: staff.id });
  expect(idsOf(first.participants)).toEqual(idsOf([staff, manager]));
  expect((await client.post('/meetings', draft)).status).toBe(403);
});

it('keeps the time in UTC, whatever its offset', async () => {
  const meeting = await organize(agency.staff, [], { held_at: '2027-01-05T23:30:00+23:00' });
  expect(meeting.held_at).toBe('2027-01-05T00:30:00.000Z');
});

it('shows a meeting to managers, its participants and its project’s staff only', async () => {
  const { admin, manager, staff, client } = agency;
  const [invited, stranger, absentClient] = await Promise.all(
    ['staff', 'staff', 'client'].map((role) => agency.hire(role)),
  );
  const project = await agency.project([staff, client, absentClient]);
  const meeting = await organize(manager, [invited, client], { project_id: project.id });
  const item = await manager.create(`/meetings/${meeting.id}/items`, { text: 'Print' });
  const paths = [`/meetings/${meeting.id}`, `/meetings/${meeting.id}/minutes`, `/items/${item.id}`];

  async function expectAccess(person, sees) {
    for (const path of paths) expect((await person.get(path)).status).toBe(sees ? 200 : 404);
    expect(idsOf(await person.list('/meetings')).includes(meeting.id)).toBe(sees);
  }
  for (const person of [admin, staff, invited, client]) await expectAccess(person, true);
  for (const person of [stranger, absentClient]) await expectAccess(person, false);
  expect((await invited.read(paths[0])).project).toBeNull();

  await manager.edit(`/projects/${project.id}`, { version: 1, member_ids: [manager.id] });
  for (const person of [staff, client]) await expectAccess(person, false);
});

it('tells a client names, and no address', async () => {
  const { manager, staff, client } = agency;
  const { id } = await organize(manager, [staff, client], { guest_emails: ['press@example.org'] });
  await manager.act(`/meetings/${id}/finalize`);
  const seen = await client.read(`/meetings/${id}`);
  expect(seen.participants).toContainEqual({ id: staff.id, name: staff.name });
  expect(JSON.stringify([seen, await client.list('/meetings')])).not.toContain('@');
  expect((await staff.read(`/meetings/${id}`)).guest_emails).toEqual(['press@example.org']);
});

it('refuses participants who are unknown, deactivated, or clients outside the project', async () => {
  const { admin, manager, staff, client } = agency;
  const leaver = await agency.hire('staff');
  await admin.edit(`/users/${leaver.id}`, { active: false });
  const project = await agency.project();
  for (const id of [randomUUID(), leaver.id, client.id]) {
    const body = { ...draft, project_id: project.id, participant_ids: [id] };
    expect((await manager.post('/meetings', body)).body.fields).toHaveProperty('participant_ids');
  }
  expect((await staff.post('/meetings', { ...draft, project_id: project.id })).status).toBe(404);

  const { id } = await organize(manager, [client]);
  const moved = await manager.patch(`/meetings/${id}`, { project_id: project.id });
  expect(moved.body.fields.participant_ids).toContain(client.name);
});

it('lets the organizer and managers edit, and leaves unnamed fields alone', async () => {
  const { admin, manager, staff } = agency;
  const [colleague, leaver] = [await agency.hire('staff'), await agency.hire('staff')];
  const guest_emails = ['press@example.org'];
  const meeting = await organize(staff, [colleague, leaver], { guest_emails });
  const path = `/meetings/${meeting.id}`;
  await admin.edit(`/users/${leaver.id}`, { active: false });

  expect((await colleague.patch(path, { title: 'Mine' })).status).toBe(403);
  const renamed = await staff.edit(path, { title: 'Second look' });
  expect(renamed).toMatchObject({ title: 'Second look', held_at: meeting.held_at, guest_emails });
  expect(idsOf(renamed.participants)).toEqual(idsOf(meeting.participants));

  const live = await colleague.listen();
  const smaller = await manager.edit(path, { participant_ids: [leaver.id] });
  expect(idsOf(smaller.participants)).toEqual(idsOf([staff, leaver]));
  await live.hear({ kind: 'meeting', id: meeting.id });
  live.close();
  expect((await colleague.get(path)).status).toBe(404);
});

it('counts a participant’s address once, and refuses more than 200 people', async () => {
  const { manager, staff } = agency;
  const meeting = await organize(manager, [staff], { guest_emails: [' STAFF@example.com'] });
  expect(meeting.guest_emails).toEqual([]);
  const guest_emails = Array.from({ length: 200 }, (_, n) => `guest${n}@example.org`);
  const crowded = await manager.post('/meetings', { ...draft, guest_emails });
  expect(crowded.body.fields.guest_emails).toContain('at most 200');
});

it('pages a project’s meetings, latest first', async () => {
  const { manager } = agency;
  const { id: project_id } = await agency.project();
  for (const day of ['02', '03', '01']) {
    await organize(manager, [], { project_id, title: day, held_at: `2027-02-${day}T09:00:00Z` });
  }
  const listed = await manager.list(`/meetings?project_id=${project_id}`, 2);
  expect(listed.map(({ title }) => title)).toEqual(['03', '02', '01']);
});
