import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { running } from '../test/process';
import { openMailbox, productionSettingsFor } from '../test/production';
import { freePort } from '../test/resources';
import { samplePdf, upload } from '../test/uploads';

const KILLS = 20;

/** A file's name says what is in it. */
const contentOf = (name) => samplePdf([name], 300_000);

/** Each of these writes touches several tables, or a table and the disk. */
function writesOf(admin, colleague, project, task) {
  async function uploaded(owner) {
    const name = `${randomUUID()}.pdf`;
    const { status, body } = await upload(admin, { ...owner, name, bytes: contentOf(name) });
    expect(status).toBe(201);
    return body;
  }
  const people = [admin.id, colleague.id];
  return {
    projects: () => admin.create('/projects', { name: 'New', budget: '1', member_ids: people }),
    tasks: () => admin.create('/tasks', { title: 'New', assignee_ids: people }),
    files: () => uploaded({ owner_type: 'project', owner_id: project.id }),
    async replies() {
      const { id } = await uploaded({ owner_type: 'task_response' });
      return admin.create(`/tasks/${task.id}/responses`, { body: 'New', file_ids: [id] });
    },
  };
}

test(`${KILLS} kills during writes and uploads lose nothing and leave no half record`, async () => {
  const mailbox = await openMailbox();
  const settings = { ...(await productionSettingsFor(mailbox)), PORT: String(await freePort()) };
  let diwan = await running('serve', settings);
  const admin = await mailbox.signIn(diwan.url);
  await admin.create('/users', { email: 'staff@example.com', name: 'Staff', role: 'staff' });
  const colleague = await mailbox.signIn(diwan.url, 'staff@example.com');
  const project = await admin.create('/projects', { name: 'First', budget: '1' });
  const task = await admin.create('/tasks', { title: 'First', assignee_ids: [admin.id] });
  const writes = Object.entries(writesOf(admin, colleague, project, task));
  const acknowledged = { projects: [], tasks: [], files: [], replies: [] };

  for (let round = 0; round < KILLS; round++) {
    // Each kind of write takes its turn to set off the kill, while the others are in flight.
    const [trigger] = writes[round % writes.length];
    const goal = acknowledged[trigger].length + 1 + (round % 3);
    let killed;
    async function keepWriting([kind, write]) {
      try {
        while (!killed) {
          acknowledged[kind].push((await write()).id);
          if (acknowledged[trigger].length >= goal) killed ??= diwan.send('SIGKILL');
        }
      } catch (error) {
        // Only a lost connection is excused.
        if (!killed || !(error instanceof TypeError)) throw error;
      }
    }
    await Promise.all([...writes, ...writes].map(keepWriting));
    await killed;
    diwan = await running('serve', settings);
  }

  const thread = await admin.list(`/tasks/${task.id}/responses`);
  const found = {
    projects: (await admin.list('/projects')).filter(({ name }) => name === 'New'),
    tasks: (await admin.list('/tasks')).filter(({ title }) => title === 'New'),
    files: await admin.list(`/files?project_id=${project.id}`),
    replies: thread.filter(({ kind }) => kind === 'reply'),
  };
  for (const [kind, ids] of Object.entries(acknowledged)) {
    expect(found[kind].map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
  }

  for (const { id } of found.projects) {
    expect((await admin.read(`/projects/${id}`)).members).toHaveLength(2);
  }
  expect(found.tasks.filter(({ assignees }) => assignees.length !== 2)).toEqual([]);
  const alerts = await colleague.list('/notifications');
  expect(alerts.filter(({ type }) => type === 'task_new')).toHaveLength(found.tasks.length);
  expect(found.replies.filter(({ files }) => files.length !== 1)).toEqual([]);
  for (const { id, name } of [...found.files, ...found.replies.flatMap(({ files }) => files)]) {
    expect((await admin.read(`/files/${id}/content`)).equals(contentOf(name))).toBe(true);
  }
}, 600_000);
