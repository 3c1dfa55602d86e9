import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished, vi } from 'vitest';
import { Caller } from './caller';
import { ownDatabase, ownFolder } from './process';

export const eventually = (check) => vi.waitFor(check, { timeout: 40_000, interval: 50 });

/** A real SMTP server on loopback. */
export async function openMailbox() {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth: ({ username }, _session, done) => done(null, { user: username }),
    onData: (stream, _session, done) =>
      simpleParser(stream).then(({ to, subject, text }) => {
        mails.push({ to: to.text, subject, text });
        done();
      }, done),
  }).on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  return {
    mails,
    url: `smtp://diwan:smtp-secret@127.0.0.1:${server.server.address().port}`,
    /** Asks for a code, and answers with the one that arrives. */
    async codeFor(url, email) {
      const before = mails.length;
      await new Caller(url).post('/auth/code', { email });
      const isCode = ({ to, subject }) => to === email && subject.includes('code');
      return eventually(() => mails.slice(before).find(isCode).text.match(/\d{6}/)[0]);
    },
    async signIn(url, email = 'owner@example.com') {
      const code = await this.codeFor(url, email);
      return new Caller(url, await new Caller(url).act('/auth/verify', { email, code }));
    },
  };
}

export const productionSettingsFor = async (mailbox, databaseUrl) => ({
  DATABASE_URL: databaseUrl ?? (await ownDatabase()),
  DATA_DIR: await ownFolder(),
  PUBLIC_URL: 'https://diwan.example.com',
  SMTP_URL: mailbox.url,
  MAIL_FROM: 'Diwan <diwan@example.com>',
  ADMIN_EMAIL: 'owner@example.com',
});
