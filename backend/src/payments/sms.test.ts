import { expect, it } from 'vitest';
import { createLink, whileDown, whileUnconfigured } from '../../test/payments';
import { sharedAgency } from '../../test/shared-agency';

const agency = sharedAgency();

const withNumber = { customer_mobile: '+96550012345' };
const send = ({ id }, body, headers) =>
  agency.manager.post(`/payment-links/${id}/sms`, body, headers);
const delivered = async ({ url }) =>
  (await agency.guest.read('/demo/outbox')).sms.filter(({ text }) => text.endsWith(`\n${url}`));

it("needs a number, saves it, and writes in the sender's language", async () => {
  const link = await createLink(agency.manager, { description: 'شعار & هوية + 100%' });
  expect((await send(link)).body.fields).toEqual({
    customer_mobile: 'Enter a mobile number first.',
  });

  expect((await send(link, { customer_mobile: '٥٠٠١ ٢٣٤٥' })).body).toMatchObject(withNumber);
  await send(link, {}, { 'accept-language': 'ar' });
  expect(await delivered(link)).toEqual([
    { to: '+96550012345', text: `Payment request: KWD 12.500\nشعار & هوية + 100%\n${link.url}` },
    { to: '+96550012345', text: `طلب دفع بمبلغ 12.500 د.ك\nشعار & هوية + 100%\n${link.url}` },
  ]);
});

it('sends five messages for a link at most, and does not count a failed one', async () => {
  const link = await createLink(agency.manager, withNumber);
  const failed = await whileDown(agency, 'kannel', () => send(link));
  expect([failed.status, failed.body.code]).toEqual([502, 'provider_failed']);

  const answers = await Promise.all(Array.from({ length: 7 }, () => send(link)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429]);
  expect(await delivered(link)).toHaveLength(5);
});

it('sends nothing without a gateway, or for a link that is no longer active', async () => {
  const link = await createLink(agency.manager, withNumber);
  const unconfigured = await whileUnconfigured(agency, 'kannel', () => send(link));
  expect(unconfigured.body.code).toBe('not_configured');
  await agency.manager.act(`/payment-links/${link.id}/cancel`);
  expect((await send(link)).body.code).toBe('wrong_state');
  expect(await delivered(link)).toEqual([]);
});
