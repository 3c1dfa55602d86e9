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

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(url, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
