import { once } from 'node:events';
import { expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

const assign = (person, fields) =>
  agency.manager.create('/tasks', { title: 'Proofs', assignee_ids: [person.id], ...fields });

/** Everything heard about these records, once a later change has come through as well. */
async function heardAbout(live, person, ...records) {
  await live.hear({ type: 'changed', id: (await agency.project([person])).id });
  return live.events.filter((event) =>
    records.some(({ id }) => JSON.stringify(event).includes(id)),
  );
}

it.each(['{"token":"unknown"}', '{"token":5}', 'hello'])('closes after %s', async (greeting) => {
  const socket = new WebSocket(`${agency.url.replace('http', 'ws')}/events`);
  const heard = [];
  socket.on('message', (message) => heard.push(message));
  await once(socket, 'open');
  socket.send(greeting);
  const [code] = await once(socket, 'close');
  expect([code, heard]).toEqual([4401, []]);
});

it('brings an alert and the change to each of a person’s devices, in their language', async () => {
  const person = await agency.hire('staff');
  await person.edit('/me', { locale: 'ar' });
  const devices = [await person.listen(), await (await person.signIn(person.email)).listen()];
  const task = await assign(person);

  const { body: feed } = await person.get('/notifications', { 'accept-language': 'ar' });
  for (const live of devices) {
    expect(live.events[0]).toEqual({ type: 'ready' });
    expect(await live.hear({ type: 'alert' })).toEqual({
      type: 'alert',
      notification: feed.items[0],
    });
    expect(await live.hear({ id: task.id })).toEqual({
      type: 'changed',
      kind: 'task',
      id: task.id,
    });
  }
  await person.act('/notifications/read-all');
  await devices[1].hear({ type: 'changed', kind: 'notification' });
});

it('says nothing of hidden records', async () => {
  const { staff } = agency;
  const [client, outsider] = [await agency.hire('client'), await agency.hire('staff')];
  const project = await agency.project([staff, client]);
  const [clientHears, outsiderHears] = [await client.listen(), await outsider.listen()];
  const internal = await assign(staff, { project_id: project.id });
  const expense = await staff.create('/expenses', {
    amount: '5',
    category: 'Taxi',
    spent_on: '2030-01-01',
    project_id: project.id,
  });
  const shared = await assign(staff, { project_id: project.id, client_visible: true });

  await clientHears.hear({ type: 'changed', id: shared.id });
  expect(await heardAbout(clientHears, client, internal, expense)).toEqual([]);
  expect(await heardAbout(outsiderHears, outsider, project, internal, expense, shared)).toEqual([]);
});

it('tells someone once of a record that they have just stopped seeing', async () => {
  const { manager } = agency;
  const leaver = await agency.hire('staff');
  const created = await manager.listen();
  const project = await agency.project([leaver]);
  await created.hear({ id: project.id });
  const live = await leaver.listen();
  await manager.edit(`/projects/${project.id}`, { member_ids: [], version: 1 });
  await live.hear({ type: 'changed', kind: 'project', id: project.id });
  await manager.edit(`/projects/${project.id}`, { name: 'Renamed', version: 2 });
  expect(await heardAbout(live, leaver, project)).toHaveLength(1);
});

it('says nothing of a change that was refused halfway', async () => {
  const { manager, staff } = agency;
  const before = await staff.listen();
  const project = await agency.project([staff]);
  await before.hear({ id: project.id });

  const live = await staff.listen();
  const changes = { member_ids: [crypto.randomUUID()], version: 1 };
  expect((await manager.patch(`/projects/${project.id}`, changes)).status).toBe(422);
  expect(await heardAbout(live, staff, project)).toEqual([]);
});

it('closes for the device that signs out, and for no other', async () => {
  const phone = await agency.hire('staff');
  const laptop = await phone.signIn(phone.email);
  const [onPhone, onLaptop] = [await phone.listen(), await laptop.listen()];
  await phone.post('/auth/sign-out');
  expect(await onPhone.closed).toBe(4401);

  const task = await assign(laptop);
  expect((await onLaptop.hear({ type: 'alert' })).notification.record_id).toBe(task.id);
});
