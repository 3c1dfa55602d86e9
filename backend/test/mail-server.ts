import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { freePort } from './resources';

/** A real SMTP server on loopback. It is down until `start`, and its `url` is known before that. */
export async function mailServer() {
  const port = await freePort();
  const received = [];
  /** The code and text with which it refuses each of these addresses. */
  const refusals = new Map();
  const attempts = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      attempts.push(address);
      const [responseCode, text] = refusals.get(address) ?? [];
      done(responseCode && Object.assign(new Error(text), { responseCode }));
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        received.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        done();
      }, done);
    },
  });
  return {
    url: `smtp://127.0.0.1:${port}`,
    refusals,
    attempts,
    /** The mail that carried minutes, in the order of arrival. */
    minutes: () => received.filter(({ attachments }) => attachments.length > 0),
    start: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
