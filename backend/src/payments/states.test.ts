import { expect, it } from 'vitest';
import { createLink, signedCallback, whileDown, withRelay } from '../../test/payments';
import { sharedAgency } from '../../test/shared-agency';
import { checkDueLinks } from './checks';

const agency = sharedAgency();

const newLink = () => createLink(agency.manager);
const reread = ({ id }) => agency.manager.read(`/payment-links/${id}`);
const cancel = ({ id }) => agency.manager.post(`/payment-links/${id}/cancel`);
const callBack = (body) => agency.guest.post('/payment-callbacks', body);
const pay = ({ id }, method = 'knet') =>
  agency.guest.post(`/demo/payment-links/${id}/pay`, { method });
const alerts = async ({ id }) =>
  (await agency.manager.list('/notifications')).filter(({ record_id }) => record_id === id);
const tryAtCheckout = ({ url }, attempt) =>
  fetch(url, { method: 'POST', body: new URLSearchParams({ attempt }) }).then((page) =>
    page.text(),
  );

const change = ({ id }, columns) =>
  agency.sql(`update payment_links set ${columns} where id = $1 returning *`, [id]);
const stateAtProvider = async ({ provider_ref }) =>
  (await agency.sql('select state from ottu_stand_in where session_id = $1', [provider_ref]))[0]
    .state;
/** Changes the provider's side without a callback. */
const silently = ({ provider_ref }, state, gateway = null) =>
  agency.sql('update ottu_stand_in set state = $2, settled_pg_code = $3 where session_id = $1', [
    provider_ref,
    state,
    gateway,
  ]);

/** Lets the link's next check come due, if it has one, and runs the job. */
async function nextCheck(link) {
  await change(link, `check_at = check_at - interval '2 hours'`);
  await checkDueLinks(agency.server.services);
}

/** The server's own schedule may have claimed the link first, and still be checking it. */
const eventually = (read) => expect.poll(read, { timeout: 20_000 });

it('turns paid once, with one alert, however often the callback comes', async () => {
  const link = await newLink();
  const answers = await Promise.all([1, 2, 3, 4].map(() => callBack(signedCallback(link))));
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  const paid = await reread(link);
  expect(paid).toMatchObject({ status: 'paid', method: 'knet', paid_at: expect.any(String) });

  await callBack(signedCallback(link, { gateway_account: 'credit-card' }));
  await callBack(signedCallback(link, { state: 'attempted', result: 'failed' }));
  expect(await reread(link)).toEqual(paid);
  expect(await alerts(link)).toMatchObject([
    { type: 'payment_paid', title: expect.stringContaining('12.500') },
  ]);
});

it('refuses a forged callback', async () => {
  const [link, other] = [await newLink(), await newLink()];
  const forgeries = [
    signedCallback(link, {}, 'another key'),
    { ...signedCallback(link), signature: undefined },
    { ...signedCallback(link), signature: 'zz' },
    { ...signedCallback(link), amount: { toString: 1 } },
    { ...signedCallback(other), order_no: link.id },
    { ...signedCallback(link, { state: 'attempted', result: 'failed' }), state: 'paid' },
  ];
  for (const forgery of forgeries) expect((await callBack(forgery)).status).toBe(403);
  // The session id is not signed, so it must not choose the link.
  await callBack({ ...signedCallback(other), session_id: link.provider_ref });
  expect((await reread(link)).status).toBe('active');
});

it('refuses a signed callback for another amount, currency or order', async () => {
  const link = await newLink();
  const status = async (changes) => (await callBack(signedCallback(link, changes))).status;
  expect(await status({ amount: '12.499' })).toBe(422);
  expect(await status({ amount: '125.00' })).toBe(422);
  expect(await status({ currency_code: 'SAR' })).toBe(422);
  expect(await status({ order_no: 'unknown' })).toBe(404);
  expect((await reread(link)).status).toBe('active');
  expect(await status({ amount: '12.5' })).toBe(200);
});

it('stays active after a declined try, and thanks the payer only once paid', async () => {
  const link = await newLink();
  expect(await tryAtCheckout(link, 'decline')).toContain('declined');
  expect((await reread(link)).status).toBe('active');
  const early = await agency.guest.get(
    `/payment-return?order_no=${link.id}&session_id=${link.provider_ref}`,
  );
  expect(String(early.body)).toContain('Payment not confirmed');

  expect(await tryAtCheckout(link, 'card')).toContain('We received KWD\u00a012.500');
  expect(await reread(link)).toMatchObject({ status: 'paid', method: 'card' });
});

it('fails only when the provider itself says that the link has ended', async () => {
  const link = await newLink();
  const ended = signedCallback(link, { state: 'failed', result: 'failed' });
  expect((await callBack(ended)).status).toBe(201);
  expect((await reread(link)).status).toBe('active');
  await silently(link, 'failed');
  await callBack(ended);
  expect((await reread(link)).status).toBe('failed');
});

it('finds a payment whose callback was lost', async () => {
  const link = await newLink();
  await nextCheck(link);
  expect((await reread(link)).status).toBe('active');
  await silently(link, 'paid', 'credit-card');
  await nextCheck(link);
  await eventually(() => reread(link)).toMatchObject({ status: 'paid', method: 'card' });
  expect(await alerts(link)).toHaveLength(1);
});

it('expires on the clock, and is cancelled at the provider even after an outage', async () => {
  const link = await newLink();
  await whileDown(agency, 'ottu', async () => {
    await change(link, 'expires_at = now()');
    expect(await reread(link)).toMatchObject({
      status: 'expired',
      can: { share: false, cancel: false },
    });
    expect((await cancel(link)).status).toBe(409);
    await nextCheck(link);
    expect(await stateAtProvider(link)).toBe('created');
  });
  await nextCheck(link);
  await eventually(() => stateAtProvider(link)).toBe('canceled');
  expect((await reread(link)).status).toBe('expired');
});

it('cancels at the provider at once, and a second time harmlessly', async () => {
  const link = await newLink();
  expect((await cancel(link)).body.status).toBe('cancelled');
  expect((await pay(link)).status).toBe(409);
  expect((await cancel(link)).body.status).toBe('cancelled');
});

it('records money that arrives late, by callback or by check', async () => {
  const [expired, cancelled, unreported] = [await newLink(), await newLink(), await newLink()];
  await change(expired, 'expires_at = now()');
  await nextCheck(expired);
  await Promise.all([cancel(cancelled), cancel(unreported)]);

  await callBack(signedCallback(expired));
  await callBack(signedCallback(cancelled));
  await silently(unreported, 'paid', 'knet');
  await nextCheck(unreported);
  for (const link of [expired, cancelled, unreported]) {
    await eventually(() => reread(link)).toMatchObject({ status: 'paid', method: 'knet' });
    expect(await alerts(link)).toHaveLength(1);
  }
});

it('stops checking three days after the provider closed a link', async () => {
  const link = await newLink();
  await cancel(link);
  await change(link, `ended_at = now() - interval '4 days'`);
  await nextCheck(link);
  await eventually(async () => (await change(link, 'id = id'))[0].check_at).toBeNull();
});

it.each([
  ['reported', (link) => pay(link)],
  ['not yet reported', (link) => silently(link, 'paid', 'knet')],
])('lets a %s payment win a race with a cancel', async (_how, takeMoney) => {
  const link = await newLink();
  async function payJustBefore({ body }, pass) {
    if (body?.includes(link.provider_ref)) await takeMoney(link);
    return pass();
  }
  const answer = await withRelay(agency, 'ottu', payJustBefore, () => cancel(link));
  expect([answer.status, answer.body.message]).toEqual([409, 'This link has already been paid.']);
  expect((await reread(link)).status).toBe('paid');
  expect(await alerts(link)).toHaveLength(1);
});
