import { expect, test } from 'vitest';
import { sharedAgency } from '../../test/shared-agency';
import { upload } from '../../test/uploads';

const agency = sharedAgency();

const put = async (person, owner_type, owner_id, name) => {
  const { status, body } = await upload(person, { owner_type, owner_id, name });
  expect(status, body.message).toBe(201);
  return body;
};
const tryPut = async (person, owner_type, owner_id) =>
  (await upload(person, { owner_type, owner_id })).status;

/** A project with a shared and an internal task, and one record of every other kind. */
async function campaign() {
  const { manager } = agency;
  const [staff, client, outsider] = await Promise.all(
    ['staff', 'client', 'staff'].map((role) => agency.hire(role)),
  );
  const project = await agency.project([staff, client]);
  const inProject = { project_id: project.id };
  const [shared, internal] = await Promise.all(
    [true, false].map((client_visible) =>
      manager.create('/tasks', {
        ...inProject,
        title: 'Proofs',
        assignee_ids: [staff.id],
        client_visible,
      }),
    ),
  );
  const reply = (person, task, file_ids) =>
    person.create(`/tasks/${task.id}/responses`, { body: 'Here', file_ids });
  const expense = await staff.create('/expenses', {
    ...inProject,
    amount: '5.000',
    category: 'Print',
    spent_on: '2026-01-05',
  });
  const meeting = await manager.create('/meetings', {
    title: 'Review',
    held_at: '2026-01-05T09:00:00Z',
    participant_ids: [staff.id, client.id],
  });
  const asset = await manager.create('/assets', {
    name: 'Camera',
    category: 'Gear',
    tag: project.id,
    purchase_date: '2026-01-05',
    cost: '1.000',
    condition: 'good',
  });
  return { staff, client, outsider, project, shared, internal, reply, expense, meeting, asset };
}

/** Which of the files a person gets, checking that every route agrees with the list. */
async function seenBy(person, stored) {
  const listed = (await person.list('/files', 3)).map(({ id }) => id);
  for (const { id } of stored) {
    for (const route of ['', '/content', '/thumbnail', '/picture']) {
      expect((await person.get(`/files/${id}${route}`)).status).toBe(
        listed.includes(id) ? 200 : 404,
      );
    }
  }
  return stored.filter(({ id }) => listed.includes(id)).map(({ name }) => name);
}

test('a file is seen exactly as its owner record is', async () => {
  const { manager } = agency;
  const { staff, client, outsider, project, reply, ...records } = await campaign();
  const stored = [
    await put(staff, 'project', project.id, 'project'),
    await put(client, 'task_response', (await reply(client, records.shared)).id, 'shared'),
    await put(staff, 'meeting', records.meeting.id, 'meeting'),
    await put(staff, 'task_response', (await reply(staff, records.internal)).id, 'internal'),
    await put(staff, 'expense', records.expense.id, 'expense'),
    await put(manager, 'asset', records.asset.id, 'asset'),
    await put(staff, 'none', undefined, 'library'),
  ];
  const all = stored.map(({ name }) => name);
  expect(await seenBy(manager, stored)).toEqual(all);
  expect(await seenBy(staff, stored)).toEqual(all);
  expect(await seenBy(client, stored)).toEqual(['project', 'shared', 'meeting']);
  expect(await seenBy(outsider, stored)).toEqual(['asset', 'library']);
  const inProject = await staff.list(`/files?project_id=${project.id}`);
  expect(inProject.map(({ name }) => name)).toEqual(['expense', 'internal', 'shared', 'project']);

  await manager.edit(`/projects/${project.id}`, { version: project.version, member_ids: [] });
  expect(await seenBy(staff, stored)).toEqual(['meeting', 'expense', 'asset', 'library']);
  expect(await seenBy(client, stored)).toEqual(['meeting']);
});

test('only those who may add to a record upload onto it', async () => {
  const { staff, client, outsider, project, shared, reply, expense, meeting, asset } =
    await campaign();
  const colleagues = await reply(staff, shared);
  for (const owner of ['none', 'expense', 'asset', 'meeting']) {
    expect(await tryPut(client, owner)).toBe(403);
  }
  expect(await tryPut(client, 'project', project.id)).toBe(403);
  expect(await tryPut(client, 'meeting', meeting.id)).toBe(403);
  expect(await tryPut(client, 'task_response', colleagues.id)).toBe(403);
  expect(await tryPut(client, 'expense', expense.id)).toBe(404);
  expect(await tryPut(outsider, 'project', project.id)).toBe(404);
  expect(await tryPut(staff, 'asset', asset.id)).toBe(403);
  expect(await tryPut(agency.guest, 'none')).toBe(401);

  await agency.manager.act(`/expenses/${expense.id}/approve`, { version: expense.version });
  expect(await tryPut(staff, 'expense', expense.id)).toBe(403);
});

test('a file takes its project from its owner record, whatever the upload says', async () => {
  const { staff, project, expense } = await campaign();
  const elsewhere = await agency.project([staff]);
  const projectOf = async (file) =>
    (await upload(staff, { project_id: elsewhere.id, ...file })).body.project_id;
  expect(await projectOf({ owner_type: 'expense', owner_id: expense.id })).toBe(project.id);
  expect(await projectOf({ owner_type: 'none' })).toBeNull();
  expect(await projectOf({ owner_type: 'project' })).toBe(elsewhere.id);
});

test('an attachment is private and unlisted until its uploader’s record claims it', async () => {
  const { staff, client, project, shared, reply } = await campaign();
  const file = await put(client, 'task_response');
  expect((await client.get(`/files/${file.id}/content`)).status).toBe(200);
  expect((await client.list('/files')).map(({ id }) => id)).not.toContain(file.id);
  expect(await seenBy(agency.manager, [file])).toEqual([]);
  const taken = await staff.post(`/tasks/${shared.id}/responses`, { file_ids: [file.id] });
  expect(Object.keys(taken.body.fields)).toEqual(['file_ids']);

  const { files } = await reply(client, shared, [file.id]);
  expect(files).toMatchObject([{ id: file.id, project_id: project.id }]);
  expect(await seenBy(staff, [file])).toEqual([file.name]);
});

test('a record takes ten files, also when more arrive at once', async () => {
  const { staff, expense } = await campaign();
  const statuses = await Promise.all(
    Array.from({ length: 13 }, () => tryPut(staff, 'expense', expense.id)),
  );
  expect(statuses.sort()).toEqual([...Array(10).fill(201), 422, 422, 422]);
  expect((await staff.read(`/expenses/${expense.id}`)).files).toHaveLength(10);
});

test('a new file is announced to those who see it, and to nobody else', async () => {
  const { staff, client, project } = await campaign();
  const live = await client.listen();
  await put(staff, 'none');
  const { id } = await put(staff, 'project', project.id);
  await live.hear({ kind: 'file', id });
  expect(live.events.filter(({ kind }) => kind === 'file')).toHaveLength(1);
  live.close();
});
