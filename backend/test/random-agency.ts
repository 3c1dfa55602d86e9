import { randomUUID } from 'node:crypto';
import { spend } from './expenses';
import { addItem, organize } from './meetings';
import { createLink } from './payments';
import { upload } from './uploads';

const idsOf = (people) => people.map(({ id }) => id);

/**
 * An agency made through the API from a stream of random numbers, beside a plain model of it. Each
 * record's texts hold a secret of its own, and `sees` restates the visibility rules independently.
 */
export async function randomAgency(agency, numbers) {
  const { manager } = agency;
  const random = (below) => numbers.next().value % below;
  const any = (list) => list[random(list.length)];
  const some = (list) => list.filter(() => random(2) === 0);
  const people = await Promise.all(
    ['staff', 'staff', 'client', 'client'].map((role) => agency.hire(role)),
  );
  const staff = people.filter(({ role }) => role === 'staff');
  const records = [];
  const ofKind = (kind) => records.filter((record) => record.kind === kind);

  async function add(kind, facts, make) {
    const secret = randomUUID().replaceAll('-', '');
    const record = { ...facts, kind, secret, id: (await make(secret)).id };
    records.push(record);
    return record;
  }

  const addFile = (owner, owner_type, by, owner_id = owner?.id) =>
    add(
      'file',
      { owner },
      async (secret) => (await upload(by, { owner_type, owner_id, name: `${secret}.png` })).body,
    );

  function sees(person, record) {
    const { kind, project, by, involved = [], shared, owner, members } = record;
    const employee = person.role === 'staff';
    const member = project?.members.includes(person) ?? false;
    const takesPart = by === person || involved.includes(person);
    const rules = {
      project: () => members.includes(person),
      task: () => (project ? member && (employee || shared) : employee && takesPart),
      meeting: () => (employee ? takesPart || member : takesPart && (member || !project)),
      expense: () => employee && (by === person || member),
      asset: () => employee,
      payment_link: () => !employee && member,
      file: () => (owner ? sees(person, owner) : employee),
    };
    return Boolean(rules[kind]());
  }

  function place() {
    const project = any([undefined, ...ofKind('project')]);
    const insiders = project?.members ?? staff;
    const by = any([manager, ...insiders.filter(({ role }) => role === 'staff')]);
    return { project, by, insiders, project_id: project?.id };
  }

  const makers = [
    async () => {
      const { project, by, insiders, project_id } = place();
      const shared = Boolean(project) && random(2) === 0;
      const involved = some(insiders.filter(({ role }) => shared || role === 'staff'));
      const fields = {
        project_id,
        client_visible: shared,
        assignee_ids: idsOf([manager, ...involved]),
      };
      const task = await add('task', { project, by, involved, shared }, (title) =>
        by.create('/tasks', { ...fields, title }),
      );
      const reply = await manager.create(`/tasks/${task.id}/responses`, { body: task.secret });
      await addFile(task, 'task_response', manager, reply.id);
    },
    async () => {
      const { project, by, project_id } = place();
      const involved = some(
        people.filter(
          (each) => each.role === 'staff' || !project || project.members.includes(each),
        ),
      );
      const meeting = await add('meeting', { project, by, involved }, (title) =>
        organize(by, involved, { title, project_id }),
      );
      await addItem(by, meeting, { text: meeting.secret });
      await addFile(meeting, 'meeting', by);
    },
    async () => {
      const { project, by, project_id } = place();
      const expense = await add('expense', { project, by }, (category) =>
        spend(by, { category, project_id }),
      );
      await addFile(expense, 'expense', by);
      if (random(2) === 0) await manager.act(`/expenses/${expense.id}/approve`);
    },
    async () => {
      const { project, project_id } = place();
      await add('payment_link', { project }, (description) =>
        createLink(manager, { description, project_id, customer_mobile: '+96550012345' }),
      );
    },
    async () => {
      const fields = { category: 'Kit', purchase_date: '2026-03-01', cost: '1', condition: 'new' };
      await addFile(
        await add('asset', {}, (name) => manager.create('/assets', { ...fields, name, tag: name })),
        'asset',
        manager,
      );
    },
    async () => {
      const { project } = place();
      await addFile(project, project ? 'project' : 'none', manager);
    },
  ];

  async function edit(path, changes) {
    await manager.edit(path, { ...changes, version: (await manager.read(path)).version });
  }

  const changes = [
    async () => {
      const project = any(ofKind('project'));
      const left = project.members.filter(() => random(2) === 0);
      project.members = project.members.filter((each) => !left.includes(each));
      for (const meeting of ofKind('meeting').filter((each) => each.project === project)) {
        meeting.involved = meeting.involved.filter(
          (each) => each.role === 'staff' || !left.includes(each),
        );
      }
      await edit(`/projects/${project.id}`, { member_ids: idsOf(project.members) });
    },
    async () => {
      const task = any(ofKind('task'));
      Object.assign(task, { project: place().project, shared: false, involved: [] });
      await edit(`/tasks/${task.id}`, {
        project_id: task.project?.id ?? null,
        client_visible: false,
        assignee_ids: [manager.id],
      });
    },
    async () => {
      const task = any(ofKind('task'));
      await manager.create(`/tasks/${task.id}/responses`, { body: task.secret });
    },
  ];

  async function addProject() {
    const members = some(people);
    await add('project', { members }, (name) => agency.project(members, { name }));
  }

  const draw = (steps, length) => Array.from({ length }, () => any(steps));
  const steps = [
    addProject,
    addProject,
    addProject,
    ...makers,
    makers[0],
    makers[0],
    ...draw(makers, 10),
    ...draw(changes, 8),
  ];
  return { people, records, sees, steps };
}
