import { expect, it } from 'vitest';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

/** A new project with these tasks, made in this order, and a way to list its titles. */
async function projectWith(tasks) {
  const { manager, staff, client } = agency;
  const { id: project_id } = await agency.project([staff, client]);
  const ids = {};
  for (const [title, fields] of Object.entries(tasks)) {
    const task = { title, project_id, assignee_ids: [manager.id], ...fields };
    ids[title] = (await manager.create('/tasks', task)).id;
  }
  async function titles(query, { as = manager, limit } = {}) {
    const list = (filters) => as.list(`/tasks?${new URLSearchParams(filters)}`, limit);
    const found = await list({ project_id, ...query });
    // Without the project, other indexes answer.
    expect((await list(query)).filter((task) => task.project_id === project_id)).toEqual(found);
    return found.map(({ title }) => title);
  }
  return { ids, titles };
}

it('orders open tasks by due date, priority and age, and closed ones newest first', async () => {
  const { ids, titles } = await projectWith({
    undated: { priority: 'low' },
    urgentUndated: { priority: 'high' },
    later: { due_date: '2030-03-02', priority: 'high' },
    low: { due_date: '2030-03-01', priority: 'low' },
    older: { due_date: '2030-03-01' },
    newer: { due_date: '2030-03-01' },
    high: { due_date: '2030-03-01', priority: 'high' },
  });
  const urgency = ['high', 'older', 'newer', 'low', 'later', 'urgentUndated', 'undated'];
  for (const limit of [1, 3, 100]) {
    expect(await titles({ status: 'open' }, { limit })).toEqual(urgency);
    expect(await titles({ status: 'open', mine: true }, { limit })).toEqual(urgency);
  }

  for (const title of ['high', 'undated', 'low']) {
    await agency.manager.act(`/tasks/${ids[title]}/close`);
  }
  const closed = ['low', 'undated', 'high'];
  expect(await titles({ status: 'closed' }, { limit: 1 })).toEqual(closed);
  expect(await titles({ status: 'closed', mine: true }, { limit: 1 })).toEqual(closed);
  expect(await titles({}, { limit: 2 })).toEqual([
    ...urgency.filter((title) => !closed.includes(title)),
    ...closed,
  ]);

  await agency.manager.act(`/tasks/${ids.high}/reopen`);
  expect((await titles({ status: 'open' }))[0]).toBe('high');

  await agency.manager.patch(`/tasks/${ids.newer}`, { priority: 'high', version: 1 });
  expect((await titles({ mine: true }, { limit: 1 }))[0]).toBe('newer');
});

it('combines the filters, for open and closed tasks alike', async () => {
  const { manager, staff, client } = agency;
  const { ids, titles } = await projectWith({
    first: { due_date: '2030-03-01', assignee_ids: [staff.id, manager.id] },
    second: { due_date: '2030-03-02', assignee_ids: [staff.id], client_visible: true },
    third: { due_date: '2030-03-03' },
    undated: { assignee_ids: [staff.id] },
  });
  for (const status of ['open', 'closed']) {
    const found = async (query, as) => (await titles({ status, ...query }, { as })).sort();
    expect(await found({ due_before: '2030-03-02' })).toEqual(['first']);
    expect(await found({ due_from: '2030-03-02' })).toEqual(['second', 'third']);
    expect(await found({ undated: true })).toEqual(['undated']);
    expect(await found({ assignee_id: staff.id, due_from: '2030-03-02' })).toEqual(['second']);
    expect(await found({ mine: true })).toEqual(['first', 'third']);
    expect(await found({ mine: true, assignee_id: staff.id })).toEqual(['first']);
    expect(await found({ assignee_id: staff.id }, client)).toEqual(['second']);
    expect(await found({ mine: true, q: 'IR' }, staff)).toEqual(['first']);
    expect(await found({ mine: true }, client)).toEqual(['second']);
    for (const id of Object.values(ids)) await manager.act(`/tasks/${id}/close`);
  }
  expect(await titles({ status: 'open' })).toEqual([]);
});

it('finds any part of a title, however its Arabic is spelled', async () => {
  const { titles } = await projectWith({
    'مراجعة الإعلان': {},
    'حَمْلَة رمضـــان': {},
    '50% OFF': {},
    '500 flyers_v2': {},
    'ڤيديو عبد الله': {},
    '“Big” sale – final': {},
  });
  for (const [q, title] of [
    ['اعلان', 'مراجعة الإعلان'],
    ['حمله', 'حَمْلَة رمضـــان'],
    ['رمضان', 'حَمْلَة رمضـــان'],
    ['فيديو عبدالله', 'ڤيديو عبد الله'],
    ['"big" sale - final', '“Big” sale – final'],
    ['off', '50% OFF'],
    ['50%', '50% OFF'],
    ['_', '500 flyers_v2'],
    ['V2', '500 flyers_v2'],
    ['إع', 'مراجعة الإعلان'],
    ['% o', '50% OFF'],
  ]) {
    expect(await titles({ q })).toEqual([title]);
  }
});

it('refuses a damaged cursor or filter', async () => {
  for (const query of ['cursor=abc', 'limit=101', 'due_before=soon', 'assignee_id=7']) {
    expect((await agency.manager.get(`/tasks?${query}`)).status).toBe(422);
  }
});
