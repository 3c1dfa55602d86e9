import { expect, onTestFinished, test } from 'vitest';
import { startCluster } from '../test/cluster';
import { running } from '../test/process';
import { eventually, openMailbox, productionSettingsFor } from '../test/production';

/** Keeps requests in flight, so that the database goes away in the middle of some. */
function keepWriting(admin) {
  const answers = [];
  let wanted = true;
  const writers = Array.from({ length: 4 }, async () => {
    for (let sent = 0; wanted && sent < 2000; sent++) {
      answers.push(await admin.post('/tasks', { title: 'Busy', assignee_ids: [admin.id] }));
    }
  });
  return { answers, stop: () => ((wanted = false), Promise.all(writers)) };
}

test.for(['fast', 'immediate'])(
  'while PostgreSQL is down (%s stop) requests get 503, and then all resumes by itself',
  { timeout: 180_000 },
  async (mode) => {
    const cluster = await startCluster();
    onTestFinished(cluster.remove);
    const mailbox = await openMailbox();
    const diwan = await running('serve', await productionSettingsFor(mailbox, cluster.url));
    const admin = await mailbox.signIn(diwan.url);
    const before = await admin.listen();

    const { answers, stop } = keepWriting(admin);
    await eventually(() => expect(answers.length).toBeGreaterThan(10));
    await cluster.stop(mode);
    const outage = [await admin.get('/health'), await admin.get('/dashboard')];
    // The job queue's workers must meet the outage too.
    await eventually(() => expect(diwan.output).toContain('Job queue'));
    await stop();
    await cluster.start();

    for (const answer of outage) {
      expect(answer).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    }
    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([201, 503]));
    // The app reconnects and reloads on this code; it is not signed out.
    expect(await before.closed).toBe(1012);
    const kept = (await admin.list('/tasks')).map(({ id }) => id);
    const acknowledged = answers.filter(({ status }) => status === 201).map(({ body }) => body.id);
    expect(kept).toEqual(expect.arrayContaining(acknowledged));

    const after = await admin.listen();
    const { id } = await admin.create('/projects', { name: 'Afterwards', budget: '1' });
    expect(await after.hear({ type: 'changed', id })).toMatchObject({ kind: 'project' });
    await admin.create('/users', { email: 'new@example.com', name: 'New', role: 'staff' });
    await eventually(() => expect(mailbox.mails.at(-1).to).toBe('new@example.com'));
    expect(await diwan.send('SIGTERM')).toBe(0);
  },
);
