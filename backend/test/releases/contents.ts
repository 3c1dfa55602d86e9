import { hash } from 'node:crypto';

const lists = [
  '/users',
  '/projects',
  '/tasks',
  '/meetings',
  '/expenses',
  '/assets',
  '/payment-links',
  '/files',
  '/notifications',
];

/** All that an admin can read, without what is worked out from the rules or the clock. */
export async function contentsOf(admin) {
  const contents = {};
  for (const path of lists) contents[path] = await admin.list(`${path}?today=2027-01-01`);
  // An alert is worded when it is read; only what follows its colon was stored.
  for (const alert of contents['/notifications']) alert.title = alert.title.replace(/^.*?: /, '');
  for (const { id } of contents['/tasks'])
    contents[`thread ${id}`] = await admin.list(`/tasks/${id}/responses`);
  for (const { id } of contents['/meetings'])
    contents[`meeting ${id}`] = await admin.read(`/meetings/${id}`);
  for (const { id } of contents['/files'])
    contents[`file ${id}`] = hash('sha256', await admin.read(`/files/${id}/content`));
  return JSON.parse(JSON.stringify(contents, (key, value) => (key === 'can' ? undefined : value)));
}
