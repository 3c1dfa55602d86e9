import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  /** Mail is plain text only, so nothing that a user wrote can become markup. */
  text: string;
  attachments?: { filename: string; content: Buffer }[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Nodemailer's own limits are minutes long, and one silent server would hold up the whole queue.
const timeouts = { connectionTimeout: 10_000, greetingTimeout: 15_000, socketTimeout: 60_000 };

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...timeouts }, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}

const unknownMailbox = /^(501|55[013])(?![ -]5\.7\.)/;

/**
 * The server says that this address cannot be reached, so trying again is useless. A refusal on
 * policy (5.7.x), such as "relaying denied", is about the sender and may be put right.
 */
export const isRefusedAddress = (error: unknown): boolean =>
  error instanceof Error &&
  Reflect.get(error, 'command') === 'RCPT TO' &&
  unknownMailbox.test(String(Reflect.get(error, 'response')));
