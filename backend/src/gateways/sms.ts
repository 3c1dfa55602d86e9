import type { KannelSettings } from '../core/settings';
import { callGateway, refusedBy } from './calls';

export interface Sms {
  /** In E.164. */
  to: string;
  text: string;
}

export interface SmsGateway {
  /** Resolves once the gateway has queued the message; otherwise throws `GatewayFailure`. */
  send(sms: Sms): Promise<void>;
}

export const kannelPath = '/cgi-bin/sendsms';

/** The part of ASCII that the 7-bit SMS alphabet has. Other text must go as UCS-2. */
const sevenBit = /^[\n -_a-~]*$/;

export function kannel({ url, username, password, sender }: KannelSettings): SmsGateway {
  return {
    async send({ to, text }) {
      const coding = sevenBit.test(text) ? '0' : '2';
      const fields = { username, password, from: sender, to, text, charset: 'UTF-8', coding };
      const query = new URLSearchParams(fields).toString();
      const answer = await callGateway('Kannel', `${url}${kannelPath}?${query}`, {});
      if (answer.status !== 202) throw refusedBy('Kannel', answer);
    },
  };
}
