import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { signatureOf } from '../src/gateways/ottu-signature';

export const linkFields = { amount: '12.500', description: 'Logo design', customer_name: 'سالم' };

export const createLink = (creator, fields = {}) =>
  creator.create('/payment-links', { ...linkFields, ...fields });

/** The webhook that Ottu sends for a KNET payment of this link. */
export function signedCallback(link, changes = {}, key = 'stand-in') {
  const fields = {
    amount: link.amount,
    currency_code: 'KWD',
    gateway_account: 'knet',
    order_no: link.id,
    result: 'success',
    state: 'paid',
    ...changes,
  };
  return { ...fields, session_id: link.provider_ref, signature: signatureOf(fields, key) };
}

/**
 * Runs `work` with a relay between the server and its `ottu` or `kannel` stand-in. `meddle` gets
 * each call and a function that passes it on, and returns the response, or nothing to drop the line.
 */
export async function withRelay(agency, gateway, meddle, work) {
  const settings = agency.server.services.settings[gateway];
  const standIn = settings.url;
  const relay = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = (await text(request)) || undefined;
    const passed = { authorization: headers.authorization, 'content-type': 'application/json' };
    const answer = await meddle({ method, url, body }, () =>
      fetch(standIn + url, { method, body, headers: passed }),
    );
    if (answer) response.writeHead(answer.status).end(await answer.text());
    else response.destroy();
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  settings.url = `http://127.0.0.1:${relay.address().port}`;
  try {
    return await work();
  } finally {
    settings.url = standIn;
    relay.close();
  }
}

export const whileDown = (agency, gateway, work) =>
  withRelay(agency, gateway, () => new Response('Bad Gateway', { status: 502 }), work);

/** Runs `work` on a server that has no settings for this gateway. */
export async function whileUnconfigured(agency, gateway, work) {
  const { settings } = agency.server.services;
  const configured = settings[gateway];
  settings[gateway] = undefined;
  try {
    return await work();
  } finally {
    settings[gateway] = configured;
  }
}
