import { randomUUID } from 'node:crypto';
import { roles } from '@diwan/contract/users';
import { beforeAll, expect, it } from 'vitest';
import { Caller } from '../../test/caller';
import { callIn, publishedRoutes, routeTable, sceneWith } from '../../test/route-table';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();
let ours, theirs, deactivated, everything;

beforeAll(async () => {
  ours = await sceneWith(agency, [agency.staff, agency.client]);
  theirs = await sceneWith(agency, [await agency.hire('staff'), await agency.hire('client')]);
  deactivated = await agency.hire('admin');
  await agency.admin.edit(`/users/${deactivated.id}`, { active: false });

  const tables = await agency.sql(`select tablename from pg_tables where schemaname = 'public'`);
  // Jobs and the clock change these columns by themselves.
  const row = `(to_jsonb(t) - '{last_used_at,delivery,check_at,ended_at}'::text[])::text`;
  everything = tables
    .map(
      ({ tablename }) => `(select sum(hashtext(${row})) from ${tablename} t)::text as ${tablename}`,
    )
    .join();
});

async function stored() {
  const [tables] = await agency.sql(`select ${everything}`);
  return { ...tables, sms: (await agency.guest.read('/demo/outbox')).sms.length };
}

async function check(route, scene, who, caller, expected) {
  const { method, pattern, path, body } = await callIn(scene, route);
  const person =
    routeTable[route].endsSession && roles.includes(who)
      ? new Caller(agency.url, await agency.guest.act('/demo/sign-in', { role: who }))
      : caller;
  const before = await stored();
  const answer = await person.call(method, path, body);
  expect.soft(answer.status, who).toBe(expected);
  if (expected >= 400 || method === 'GET') expect.soft(await stored(), who).toEqual(before);
  if (expected === 404 && path !== pattern) {
    const missing = await person.call(method, pattern.replace(':id', randomUUID()), body);
    expect.soft(answer.body, `${who}: hidden reads as missing`).toEqual(missing.body);
  }
}

it('has a row for every route', async () => {
  expect(Object.keys(routeTable).sort()).toEqual(Object.keys(await publishedRoutes(agency)).sort());
});

it.each(Object.keys(routeTable))('%s answers each role as the table says', async (route) => {
  const { gives, open, on, outsiders = on && [404, 404] } = routeTable[route];
  for (const [place, role] of roles.entries()) {
    await check(route, ours, role, agency[role], gives[place]);
  }
  for (const [place, role] of outsiders ? ['staff', 'client'].entries() : []) {
    await check(route, theirs, `outside ${role}`, agency[role], outsiders[place]);
  }
  await check(route, ours, 'signed out', agency.guest, open ? gives[0] : 401);
  await check(route, ours, 'deactivated', deactivated, open ? gives[0] : 401);
});
