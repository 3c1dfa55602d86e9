import { randomUUID } from 'node:crypto';
import { spend } from './expenses';
import { addItem, organize } from './meetings';
import { createLink, linkFields, signedCallback } from './payments';
import { upload, uploadForm } from './uploads';

const assetFields = () => ({
  name: 'Camera',
  category: 'Equipment',
  tag: randomUUID(),
  purchase_date: '2026-03-01',
  cost: '900.000',
  condition: 'good',
});

/**
 * Makers of fresh records, all the manager's own, in a project with these members. The members are
 * also the assignees of its shared task and the participants of its meeting.
 */
export async function sceneWith(agency, members) {
  const { manager, admin } = agency;
  const project_id = (await agency.project(members)).id;
  const taskFields = {
    title: 'Proofs',
    project_id,
    client_visible: true,
    assignee_ids: members.map(({ id }) => id),
  };
  const then = (make, verb, kind) => async () =>
    manager.act(`/${kind}/${(await make()).id}/${verb}`);
  const task = () => manager.create('/tasks', taskFields);
  const meeting = () => organize(manager, members, { project_id });
  const item = async () => addItem(manager, await meeting());
  const expense = () => spend(manager, { project_id });
  return {
    project_id,
    taskFields,
    task,
    meeting,
    item,
    expense,
    project: () => agency.project(members),
    closedTask: then(task, 'close', 'tasks'),
    decidedItem: then(item, 'approve', 'items'),
    decidedExpense: then(expense, 'approve', 'expenses'),
    asset: () => manager.create('/assets', assetFields()),
    link: () => createLink(manager, { project_id }),
    file: async () => (await upload(manager, { owner_type: 'project', owner_id: project_id })).body,
    person: () =>
      admin.create('/users', { email: `${randomUUID()}@example.com`, name: 'Huda', role: 'staff' }),
    async alert() {
      await task();
      return (await members[0].read('/notifications')).items[0];
    },
  };
}

const all = (status) => [status, status, status, status];
const everyone = all(200);
const managers = (status, staff = 403, client = 403) => [status, status, staff, client];
const employees = (status, client = 403) => [status, status, status, client];

const inProject =
  (fields) =>
  ({ project_id }) => ({ ...fields, project_id });
const edit =
  (fields) =>
  (_scene, { version }) => ({ ...fields, version });

/**
 * A valid call of every route, and what an admin, a manager, staff and a client get for it.
 * `on` names the scene's record that fills `:id`. In a scene that they are not members of, staff
 * and clients get `outsiders`, which for a record is 404 unless it says otherwise.
 */
export const routeTable = {
  'GET /health': { open: true, gives: everyone },
  'POST /auth/code': {
    open: true,
    gives: all(204),
    body: () => ({ email: `${randomUUID()}@example.com` }),
  },
  'POST /auth/verify': {
    open: true,
    gives: all(401),
    body: () => ({ email: 'nobody@example.com', code: '000000' }),
  },
  'POST /auth/sign-out': { gives: all(204), endsSession: true },
  'GET /me': { gives: everyone },
  'PATCH /me': { gives: everyone, body: () => ({ theme: 'dark' }) },
  'PUT /devices': { gives: everyone, body: () => ({ push_token: randomUUID(), platform: 'ios' }) },

  'GET /users': { gives: everyone },
  'GET /users/:id': { on: 'person', gives: employees(200, 404), outsiders: [200, 404] },
  'POST /users': {
    gives: [201, 403, 403, 403],
    body: () => ({ email: `${randomUUID()}@example.com`, name: 'Huda', role: 'admin' }),
  },
  'PATCH /users/:id': {
    on: 'person',
    gives: [200, 403, 403, 404],
    outsiders: [403, 404],
    body: () => ({ role: 'client' }),
  },

  'GET /dashboard': { gives: everyone },
  'GET /approvals': { gives: everyone },
  'GET /notifications': { gives: everyone },
  'POST /notifications/:id/read': { on: 'alert', gives: [404, 404, 200, 404] },
  'POST /notifications/read-all': { gives: everyone },

  'GET /projects': { gives: everyone },
  'GET /projects/:id': { on: 'project', gives: everyone },
  'POST /projects': { gives: managers(201), body: () => ({ name: 'Expo', budget: '10' }) },
  'PATCH /projects/:id': { on: 'project', gives: managers(200), body: edit({ budget: '20' }) },
  'GET /projects/:id/workload': { on: 'project', gives: managers(200) },
  'POST /projects/:id/members': {
    on: 'project',
    gives: managers(200),
    body: async ({ person }) => ({ user_id: (await person()).id }),
  },

  'GET /tasks': { gives: everyone },
  'GET /tasks/:id': { on: 'task', gives: everyone },
  'POST /tasks': {
    gives: employees(201),
    outsiders: [404, 403],
    body: ({ taskFields }) => taskFields,
  },
  'PATCH /tasks/:id': { on: 'task', gives: managers(200), body: edit({ title: 'Final proofs' }) },
  'POST /tasks/:id/close': { on: 'task', gives: [403, 200, 200, 200] },
  'POST /tasks/:id/reopen': { on: 'closedTask', gives: [403, 200, 200, 200] },
  'GET /tasks/:id/responses': { on: 'task', gives: everyone },
  'POST /tasks/:id/responses': { on: 'task', gives: all(201), body: () => ({ body: 'Seen.' }) },

  'GET /meetings': { gives: everyone },
  'GET /meetings/:id': { on: 'meeting', gives: everyone },
  'POST /meetings': {
    gives: employees(201),
    outsiders: [404, 403],
    body: inProject({ title: 'Review', held_at: '2026-03-01T07:00:00Z', participant_ids: [] }),
  },
  'PATCH /meetings/:id': {
    on: 'meeting',
    gives: managers(200),
    body: () => ({ title: 'Kick-off' }),
  },
  'POST /meetings/:id/items': {
    on: 'meeting',
    gives: [403, 201, 201, 201],
    body: () => ({ text: 'Print it' }),
  },
  'POST /meetings/:id/finalize': { on: 'meeting', gives: [403, 200, 403, 403] },
  'GET /meetings/:id/minutes': { on: 'meeting', gives: everyone },
  'GET /items/:id': { on: 'item', gives: everyone },
  'POST /items/:id/approve': { on: 'item', gives: everyone },
  'POST /items/:id/reject': { on: 'item', gives: everyone },
  'POST /items/:id/reset': { on: 'decidedItem', gives: managers(200) },

  'GET /expenses': { gives: everyone },
  'GET /expenses/:id': { on: 'expense', gives: employees(200, 404) },
  'POST /expenses': {
    gives: employees(201),
    outsiders: [404, 403],
    body: inProject({ amount: '5', category: 'Print', spent_on: '2026-03-01' }),
  },
  'PATCH /expenses/:id': {
    on: 'expense',
    gives: managers(200, 403, 404),
    body: edit({ amount: '6' }),
  },
  'POST /expenses/:id/approve': { on: 'expense', gives: managers(200, 403, 404) },
  'POST /expenses/:id/reject': { on: 'expense', gives: managers(200, 403, 404) },
  'POST /expenses/:id/reset': { on: 'decidedExpense', gives: managers(200, 403, 404) },

  'GET /assets': { gives: everyone },
  'GET /assets/:id': { on: 'asset', gives: employees(200, 404), outsiders: [200, 404] },
  'POST /assets': { gives: managers(201), body: assetFields },
  'PATCH /assets/:id': {
    on: 'asset',
    gives: managers(200, 403, 404),
    outsiders: [403, 404],
    body: () => ({ condition: 'fair' }),
  },

  'GET /payment-setup': { gives: [200, 200, 403, 200] },
  'GET /payment-links': { gives: everyone },
  'GET /payment-links/:id': { on: 'link', gives: [200, 200, 404, 200] },
  'POST /payment-links': { gives: managers(201), body: inProject(linkFields) },
  'POST /payment-links/:id/cancel': { on: 'link', gives: [403, 200, 404, 403] },
  'POST /payment-links/:id/sms': {
    on: 'link',
    gives: managers(200, 404),
    body: () => ({ customer_mobile: '+96550012345' }),
  },
  'POST /payment-callbacks': {
    open: true,
    gives: all(403),
    body: async ({ link }) => signedCallback(await link(), {}, 'another key'),
  },

  'GET /files': { gives: everyone },
  'POST /files': {
    gives: employees(201),
    outsiders: [404, 404],
    body: ({ project_id }) => uploadForm({ owner_type: 'project', owner_id: project_id }),
  },
  'GET /files/:id': { on: 'file', gives: everyone },
  'GET /files/:id/content': { on: 'file', gives: everyone },
  'GET /files/:id/thumbnail': { on: 'file', gives: everyone },
  'GET /files/:id/picture': { on: 'file', gives: everyone },
};

/** The route's valid call in a scene. */
export async function callIn(scene, route) {
  const [method, pattern] = route.split(' ');
  const { on, body } = routeTable[route];
  const record = on && (await scene[on]());
  return {
    method,
    pattern,
    path: pattern.replace(':id', record?.id),
    body: await body?.(scene, record),
  };
}

/** The server's own description of its routes, by the table's names. The demo's are left out. */
export async function publishedRoutes({ guest }) {
  const { paths } = await guest.read('/openapi.json');
  return Object.fromEntries(
    Object.entries(paths)
      .filter(([path]) => !path.startsWith('/demo/'))
      .flatMap(([path, methods]) =>
        Object.entries(methods).map(([method, operation]) => [
          `${method.toUpperCase()} ${path.replace('{id}', ':id')}`,
          operation,
        ]),
      ),
  );
}
