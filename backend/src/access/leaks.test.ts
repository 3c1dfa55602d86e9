import fc from 'fast-check';
import { expect, it } from 'vitest';
import { randomAgency } from '../../test/random-agency';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

const paths = {
  project: '/projects',
  task: '/tasks',
  meeting: '/meetings',
  expense: '/expenses',
  asset: '/assets',
  payment_link: '/payment-links',
  file: '/files',
};
const beneath = { task: ['/responses'], meeting: ['/minutes'], file: ['/content', '/thumbnail'] };

/** Reads all that a person can reach, checks it against the model, and answers with it as text. */
async function crawl(person, records, sees) {
  const visible = (kind) => records.filter((record) => record.kind === kind && sees(record));
  const known = new Set(records.map(({ id }) => id));
  const answers = [];

  for (const [kind, path] of Object.entries(paths)) {
    const items = await person.list(path);
    const listed = items.map(({ id }) => id).filter((id) => known.has(id));
    expect(listed.sort(), path).toEqual(
      visible(kind)
        .map(({ id }) => id)
        .sort(),
    );
    answers.push(items);
  }
  for (const record of records) {
    for (const part of ['', ...(beneath[record.kind] ?? [])]) {
      const { status, body } = await person.get(`${paths[record.kind]}/${record.id}${part}`);
      expect(status, record.kind + part).toBe(sees(record) ? 200 : 404);
      if (!Buffer.isBuffer(body)) answers.push(body);
    }
    if (record.kind !== 'task' && record.kind !== 'project') continue;
    answers.push(await person.list(`${paths[record.kind]}?q=${record.secret}`));
    if (record.kind === 'project' && sees(record)) {
      const { task_counts } = await person.read(`/projects/${record.id}`);
      expect(task_counts.open).toBe(
        visible('task').filter(({ project }) => project === record).length,
      );
    }
  }

  const dashboard = await person.read('/dashboard');
  const approvals = await person.list('/approvals');
  const alerts = await person.list('/notifications');
  expect(dashboard.counts.active_projects).toBe(visible('project').length);
  expect(dashboard.counts.awaiting_approval).toBe(approvals.length);
  expect((await person.read('/notifications')).unread).toBe(alerts.length);
  return JSON.stringify([answers, dashboard, approvals, alerts, await person.list('/users')]);
}

it('shows nothing hidden in any answer, count, alert, live event or file', async () => {
  const property = fc.asyncProperty(fc.infiniteStream(fc.noBias(fc.nat())), async (numbers) => {
    const { people, records, sees, steps } = await randomAgency(agency, numbers);
    const listeners = await Promise.all(people.map((person) => person.listen()));
    const everSeen = people.map(() => new Set());
    for (const step of steps) {
      await step();
      people.forEach((person, place) =>
        records.filter((each) => sees(person, each)).forEach((each) => everSeen[place].add(each)),
      );
    }

    for (const [place, person] of people.entries()) {
      const read = await crawl(person, records, (record) => sees(person, record));
      const heard = JSON.stringify(listeners[place].events);
      listeners[place].close();
      for (const record of records.filter((each) => !sees(person, each))) {
        expect(read, `a hidden ${record.kind}`).not.toContain(record.secret);
        if (everSeen[place].has(record)) continue;
        expect(heard, `a hidden ${record.kind}, live`).not.toContain(record.id);
        expect(heard, `a hidden ${record.kind}, live`).not.toContain(record.secret);
      }
      if (person.role === 'client')
        expect(read).not.toMatch(/"(budget|spent|remaining|pending|customer_mobile|email|role)":/);
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 6, endOnFailure: true });
}, 300_000);
