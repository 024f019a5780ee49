import nodemailer from 'nodemailer';
import { outage } from '../platform/problem.js';

/**
 * @typedef {ReturnType<typeof createMailer>} Mailer
 * @typedef {{ to: string, subject: string, text: string }} Message
 */

const TIMEOUT_MS = 8000;

/**
 * @param {import('../platform/settings/read.js').Settings} settings
 * @param {import('pino').Logger} log
 */
export function createMailer({ mail, production }, log) {
  const url = new URL(mail.url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(TIMEOUT_MS));
  }
  if (production) url.searchParams.set('requireTLS', 'true');
  const transport = nodemailer.createTransport(url.href, { from: mail.from });
  const mailDown = outage('MAIL_UNAVAILABLE');
  return {
    /** @param {Message} message */
    async send(message) {
      await transport.sendMail(message).catch(mailDown);
    },

    /**
     * For mail that is retried until it goes: an address that is refused for good ends the retries.
     * @param {Message} message
     */
    async sendUnlessRefused(message) {
      await transport.sendMail(message).catch((error) => {
        const isFinal =
          error.responseCode >= 500 && (error.command === 'RCPT TO' || error.command === 'DATA');
        if (!isFinal) mailDown(error);
        log.warn({ code: error.responseCode }, 'mail refused for good');
      });
    },
  };
}
