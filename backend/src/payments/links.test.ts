import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import {
  createLink,
  linkFields,
  whileDown,
  whileUnconfigured,
  withRelay,
} from '../../test/payments';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

const checkouts = (description) =>
  agency.sql(`select * from ottu_stand_in where request->>'product_type' = $1 order by state`, [
    description,
  ]);
const listed = async (id) =>
  (await agency.manager.list('/payment-links')).filter((link) => link.id === id);

it('creates a link from values as people type them, for 7 days unless told', async () => {
  const days = ({ expires_at, created_at }) =>
    Math.round((Date.parse(expires_at) - Date.parse(created_at)) / 86_400_000);
  const link = await createLink(agency.manager, {
    amount: '١٢٫٥',
    customer_mobile: '\u202a+٩٦٥ ٥٠٠١ ٢٣٤٥\u202c',
    expires_in_days: '٣٠',
  });
  expect(link).toMatchObject({
    amount: '12.500',
    customer_mobile: '+96550012345',
    status: 'active',
  });
  expect([days(link), days(await createLink(agency.manager))]).toEqual([30, 7]);
});

it.each([
  ['amount', '0.099', 'Enter an amount from 0.100 to 5,000.000.'],
  ['amount', '5000.001', 'Enter an amount from 0.100 to 5,000.000.'],
  ['expires_in_days', 0, 'Enter a number of days from 1 to 30.'],
  ['expires_in_days', 31, 'Enter a number of days from 1 to 30.'],
  ['expires_in_days', 1.5, 'Enter a number of days from 1 to 30.'],
  ['customer_mobile', '+96522245678', 'Enter a mobile number, such as +965 5001 2345.'],
])('refuses %s %s under its field', async (field, value, message) => {
  const { status, body } = await agency.manager.post('/payment-links', {
    ...linkFields,
    [field]: value,
  });
  expect([status, body.fields]).toEqual([422, { [field]: message }]);
});

it("fits the longest text into the provider's limits, and shows it as text", async () => {
  const description = `<script>alert(1)</script>${'🎬'.repeat(20)}`.padEnd(200, 'x');
  const link = await createLink(agency.manager, { description, customer_name: 'س'.repeat(200) });
  expect(link.description).toBe(description);
  const page = await (await fetch(link.url)).text();
  expect(page).toContain('&lt;script&gt;alert(1)');
  expect(page).not.toContain('<script');
});

it("shows a client their projects' links without the number, and staff none", async () => {
  const { manager, admin, staff, client } = agency;
  const project = await agency.project([staff, client]);
  const link = await createLink(manager, {
    project_id: project.id,
    description: 'Shared',
    customer_mobile: '+96550012345',
  });
  const other = await createLink(manager, { project_id: (await agency.project()).id });

  const seen = await client.list('/payment-links');
  expect(seen).toMatchObject([{ id: link.id, can: { pay: true, share: false, cancel: false } }]);
  const reachable = [
    seen,
    await client.read(`/payment-links/${link.id}`),
    await checkouts('Shared'),
  ];
  expect(JSON.stringify(reachable)).not.toMatch(/customer_mobile|50012345/);
  expect(await staff.list('/payment-links')).toEqual([]);

  const answers = await Promise.all([
    client.get(`/payment-links/${other.id}`),
    staff.get(`/payment-links/${link.id}`),
    staff.post(`/payment-links/${link.id}/cancel`),
    staff.post('/payment-links', linkFields),
    client.post('/payment-links', linkFields),
    client.post(`/payment-links/${link.id}/sms`),
    client.post(`/payment-links/${link.id}/cancel`),
    admin.post(`/payment-links/${link.id}/cancel`),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 403, 403, 403, 403, 403]);
});

it('stores nothing while the provider is down, and one link on the retries', async () => {
  const fields = { ...linkFields, id: randomUUID(), description: 'Down' };
  const failed = await whileDown(agency, 'ottu', () =>
    agency.manager.post('/payment-links', fields),
  );
  expect([failed.status, failed.body.code]).toEqual([502, 'provider_failed']);
  expect(await listed(fields.id)).toEqual([]);

  const link = await createLink(agency.manager, fields);
  expect(await createLink(agency.manager, fields)).toEqual(link);
  expect(await checkouts('Down')).toHaveLength(1);
});

it("gives one payable link when the provider's first answer was lost", async () => {
  const fields = { ...linkFields, id: randomUUID(), description: 'Lost' };
  const loseAnswer = async (_call, pass) => void (await pass());
  const failed = await withRelay(agency, 'ottu', loseAnswer, () =>
    agency.manager.post('/payment-links', fields),
  );
  expect(failed.status).toBe(502);

  const link = await createLink(agency.manager, fields);
  await agency.guest.act(`/demo/payment-links/${link.id}/pay`, { method: 'card' });
  expect(await listed(fields.id)).toMatchObject([{ url: link.url, status: 'paid' }]);
});

it('cancels the spare checkout when a retry overtakes a slow first try', async () => {
  const fields = { id: randomUUID(), description: 'Slow' };
  let retry;
  async function holdFirstAnswer(_call, pass) {
    const answer = await pass();
    if (!retry) await (retry = createLink(agency.manager, fields));
    return answer;
  }
  const first = await withRelay(agency, 'ottu', holdFirstAnswer, async () => {
    const link = await createLink(agency.manager, fields);
    await vi.waitFor(
      async () => expect((await checkouts('Slow'))[0].state).toBe('canceled'),
      20_000,
    );
    return link;
  });
  expect(first).toEqual(await retry);
  expect((await checkouts('Slow'))[1]).toMatchObject({
    state: 'created',
    session_id: first.provider_ref,
  });
});

it('says when no provider is configured', async () => {
  await whileUnconfigured(agency, 'ottu', async () => {
    expect(await agency.manager.read('/payment-setup')).toEqual({ provider: false, sms: true });
    const { status, body } = await agency.manager.post('/payment-links', linkFields);
    expect([status, body.code]).toEqual([409, 'not_configured']);
  });
});
