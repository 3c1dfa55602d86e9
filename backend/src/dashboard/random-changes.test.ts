import { addDays } from '@diwan/contract/dates';
import { verdicts } from '@diwan/contract/decisions';
import { fromFils } from '@diwan/contract/money';
import { projectStatuses } from '@diwan/contract/projects';
import { roles } from '@diwan/contract/users';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addItem, organize } from '../../test/meetings';
import { sharedAgency } from '../../test/shared-agency';
import { expectTilesToEqualLists } from '../../test/tiles';

const agency = sharedAgency();
const today = '2030-03-10';
const employees = ['admin', 'manager', 'staff'];

const choices = fc.record({
  actor: fc.constantFrom(...employees),
  people: fc.subarray([...roles], { minLength: 1 }),
  record: fc.nat(1000),
  due_date: fc.constantFrom(null, ...[-9, -1, 0, 1, 7, 8].map((days) => addDays(today, days))),
  amount: fc.bigInt(1n, 900_999n).map(fromFils),
  status: fc.constantFrom(...projectStatuses),
  verdict: fc.constantFrom('approve', ...verdicts),
  flag: fc.boolean(),
});

const idsOf = (people) => people.map((role) => agency[role].id);

async function pick(person, path, { record }) {
  const found = await person.list(path);
  return found[record % found.length];
}

async function edit(path, choice, fields) {
  const found = await pick(agency.manager, path, choice);
  return (
    found && agency.manager.patch(`${path}/${found.id}`, { ...fields, version: found.version })
  );
}

// Many of these are refused, as they would be in life; the figures must hold either way.
const changes = {
  addProject: ({ people, amount }) =>
    agency.manager.post('/projects', { name: 'Fair', budget: amount, member_ids: idsOf(people) }),
  setProjectStatus: (choice) => edit('/projects', choice, { status: choice.status }),
  setMembers: (choice) => edit('/projects', choice, { member_ids: idsOf(choice.people) }),
  async addTask(choice) {
    const actor = agency[choice.actor];
    const project = await pick(actor, '/projects', choice);
    return actor.post('/tasks', {
      title: 'Task',
      project_id: project?.id,
      assignee_ids: project?.members.slice(-2).map(({ id }) => id) ?? [actor.id],
      due_date: choice.due_date,
      client_visible: choice.flag,
    });
  },
  reschedule: (choice) => edit('/tasks', choice, { due_date: choice.due_date }),
  reassign: (choice) => edit('/tasks', choice, { assignee_ids: idsOf(choice.people) }),
  share: (choice) => edit('/tasks', choice, { client_visible: choice.flag }),
  async closeOrReopen(choice) {
    const task = await pick(agency[choice.actor], '/tasks?mine=true', choice);
    const action = task?.status === 'open' ? 'close' : 'reopen';
    return task && agency[choice.actor].post(`/tasks/${task.id}/${action}`);
  },
  async addExpense(choice) {
    const { actor, amount } = choice;
    const project_id = (await pick(agency[actor], '/projects', choice))?.id;
    return agency[actor].post('/expenses', {
      amount,
      category: 'Ink',
      spent_on: today,
      project_id,
    });
  },
  editExpense: (choice) => edit('/expenses', choice, { amount: choice.amount }),
  async decideExpense(choice) {
    const expense = await pick(agency.manager, '/expenses', choice);
    return expense && agency.manager.post(`/expenses/${expense.id}/${choice.verdict}`, {});
  },
  async addMeetingItem({ actor, people }) {
    const participants = people.map((role) => agency[role]);
    await addItem(agency[actor], await organize(agency[actor], participants));
    return { status: 201 };
  },
  async decideItem(choice) {
    const person = agency[choice.people.at(-1)];
    const item = await pick(person, '/approvals?kind=meeting_item', choice);
    return item && person.post(`/items/${item.id}/${choice.verdict}`, {});
  },
};

it('keeps counts equal to lists, and spent equal to approved expenses, for every role', async () => {
  const succeeded = new Set();
  const change = fc.tuple(fc.constantFrom(...Object.keys(changes), 'addTask', 'addTask'), choices);
  await agency.project([agency.staff, agency.client]);

  // Each run builds on the last, so a failing one cannot be shrunk.
  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 15, maxLength: 15 }), async (batch) => {
      for (const [name, choice] of batch) {
        const { status = 404 } = (await changes[name](choice)) ?? {};
        expect(status).toBeLessThan(500);
        if (status < 300) succeeded.add(name);
      }
      await Promise.all(roles.map((role) => expectTilesToEqualLists(agency[role], today)));
    }),
    { seed: 965, numRuns: 10, endOnFailure: true, unbiased: true },
  );
  expect([...succeeded].sort()).toEqual(Object.keys(changes).sort());
}, 240_000);
