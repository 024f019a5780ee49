import nodemailer from 'nodemailer';
import { outage } from '../problem.js';

/** @typedef {ReturnType<typeof createMailer>} Mailer */

const TIMEOUT_MS = 8000;

/** @param {import('../settings/read.js').Settings} settings */
export function createMailer({ mail, production }) {
  const url = new URL(mail.url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(TIMEOUT_MS));
  }
  if (production) url.searchParams.set('requireTLS', 'true');
  const transport = nodemailer.createTransport(url.href, { from: mail.from });
  return {
    /** @param {{ to: string, subject: string, text: string }} message */
    async send(message) {
      await transport.sendMail(message).catch(outage('MAIL_UNAVAILABLE'));
    },
  };
}
