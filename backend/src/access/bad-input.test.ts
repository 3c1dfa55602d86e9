import { limits } from '@diwan/contract/limits';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { callIn, publishedRoutes, routeTable, sceneWith } from '../../test/route-table';
import { sharedAgency } from '../../test/shared-agency';
import { uploadForm } from '../../test/uploads';

const agency = sharedAgency();
let scene, published;
let tried = 0;

beforeAll(async () => {
  scene = await sceneWith(agency, [agency.staff, agency.client]);
  published = await publishedRoutes(agency);
});
afterAll(() => console.log(`${tried} bad inputs tried`));

/** No field of any route accepts these. */
const neverValid = ['a\0b', 'x'.repeat(limits.longText + 1), { a: 1 }, [{ a: 1 }], 1e300];

const awkward = [
  '',
  ' ',
  '\u200f',
  '\ud800',
  'ﷺ'.repeat(100),
  `'); drop table users; --`,
  '%_\\',
  '<b>x</b>',
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '2027-01-06T25:00:00Z',
  '2027-01-06T10:00:00+23:59',
  '999999999.999',
  '1000000000',
  '-0',
  '1e9',
  'NaN',
  '٠',
  '00000000-0000-0000-0000-000000000000',
  null,
  true,
  0,
  -1,
  1.5,
  2 ** 31,
  [],
  [null],
  ['a\0b'],
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), { seed: 7, numRuns: 6 }),
];

const brokenCursors = [
  'nonsense',
  ...[
    null,
    {},
    [],
    ...['x', '\0', '9'.repeat(40), ''].flatMap((key) =>
      [2, 3, 4, 5].map((length) => Array(length).fill(key)),
    ),
  ].map((keys) => Buffer.from(JSON.stringify(keys)).toString('base64url')),
];

function judge({ status, body }, field, mustRefuse, sent) {
  tried++;
  const what = `${field} = ${JSON.stringify(sent).slice(0, 60)} gave ${status} ${JSON.stringify(body).slice(0, 160)}`;
  expect.soft(status, what).toBeLessThan(500);
  if (mustRefuse) expect.soft(status, what).toBe(422);
  if (status !== 422) return;
  expect.soft(Object.values(body.fields ?? {}).join(), what).toMatch(/\p{Script=Arabic}/u);
  if (mustRefuse) expect.soft(body.fields, what).toHaveProperty(field);
}

const arabic = { 'accept-language': 'ar' };
const encoded = (value) =>
  new URLSearchParams({ value: typeof value === 'string' ? value : JSON.stringify(value) })
    .toString()
    .slice(6);

async function sendRaw(caller, method, path, body, type = 'application/json') {
  tried++;
  const headers = { authorization: `Bearer ${caller.token}`, 'content-type': type };
  const response = await fetch(agency.url + path, { method, body, headers });
  return { status: response.status, ...(await response.json()) };
}

const callerOf = (route) => (routeTable[route].gives[1] < 400 ? agency.manager : agency.admin);
const routes = Object.keys(routeTable).filter((route) => !routeTable[route].endsSession);

it.each(routes)('%s refuses bad input by name, and never fails on it', async (route) => {
  const { parameters = [], requestBody } = published[route];
  const caller = callerOf(route);
  const valid = await callIn(scene, route);
  const { method, pattern, path } = valid;

  for (const { name } of parameters.filter((parameter) => parameter.in === 'query')) {
    const refused = name === 'cursor' ? brokenCursors : neverValid.slice(0, 2);
    for (const value of [...refused, ...awkward]) {
      const answer = await caller.call(
        method,
        `${path}?${name}=${encoded(value)}`,
        valid.body,
        arabic,
      );
      // A cursor of any text is a place in a list that is sorted by text.
      judge(answer, name, refused.includes(value) && answer.status !== 200, value);
    }
  }

  for (const name of Object.keys(
    requestBody?.content['application/json'].schema.properties ?? {},
  )) {
    let call = await callIn(scene, route);
    for (const value of [...neverValid, ...awkward]) {
      const answer = await caller.call(method, call.path, { ...call.body, [name]: value }, arabic);
      judge(answer, name, neverValid.includes(value), value);
      if (answer.status < 300) call = await callIn(scene, route);
    }
  }

  for (const id of path === pattern ? [] : ['1', 'a%00b', '%ff', 'x'.repeat(300)]) {
    tried++;
    expect
      .soft([404, 422], `id ${id}`)
      .toContain((await caller.call(method, pattern.replace(':id', id), valid.body)).status);
  }

  if (!requestBody) return;
  const oversize = JSON.stringify({ ...valid.body, padding: 'x'.repeat(limits.jsonBytes) });
  expect
    .soft(await sendRaw(caller, method, path, oversize))
    .toMatchObject({ status: 413, code: 'too_large' });
  for (const [body, type] of [
    ['{"a":'],
    ['[]'],
    ['7'],
    ['{"__proto__":{}}'],
    ['a=1', 'text/plain'],
    ['<a/>', 'text/xml'],
  ]) {
    expect
      .soft(await sendRaw(caller, method, path, body, type), body)
      .toMatchObject({ status: 422, code: 'invalid' });
  }
});

it('refuses a bad field of an upload by name', async () => {
  for (const name of ['id', 'owner_type', 'owner_id', 'project_id']) {
    for (const value of [
      ...neverValid.slice(0, 2),
      ...awkward.filter((each) => typeof each === 'string'),
    ]) {
      const answer = await agency.manager.post(
        '/files',
        uploadForm({ owner_type: 'none', [name]: value }),
        arabic,
      );
      judge(answer, name, neverValid.includes(value), value);
    }
  }
  for (const [body, type] of [
    ['{}'],
    ['--x\r\nbroken', 'multipart/form-data; boundary=x'],
    ['', 'multipart/form-data'],
  ]) {
    expect
      .soft(await sendRaw(agency.manager, 'POST', '/files', body, type), body)
      .toMatchObject({ status: 422 });
  }
});
